import { createRoot } from "react-dom/client";
import "../../../web/document.css";
import DevelopmentPage from "./DevelopmentPage";

createRoot(document.getElementById("root")).render(<DevelopmentPage />);

import { createRoot } from "react-dom/client";
import DevelopmentPage from "./DevelopmentPage";

createRoot(document.getElementById("root")).render(<DevelopmentPage />);

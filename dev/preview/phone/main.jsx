import { setWasmUrl } from "@lottiefiles/dotlottie-react";
import lottieWasmUrl from "@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm?url";
import { createRoot } from "react-dom/client";
import App from "../../../App";
import createPreview from "./createPreview";

// By default the player downloads its WebAssembly module from a CDN.
setWasmUrl(lottieWasmUrl);

const preview = createPreview();
// The panel, in the parent frame, and the browser tests control the phone through this object.
window.preview = preview;

createRoot(document.getElementById("root")).render(
  <App services={preview.services} store={preview.store} navigationRef={preview.navigationRef} />,
);

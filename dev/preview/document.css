/* A link element cannot refer to a file outside Vite's root. */
@import "../../web/document.css";

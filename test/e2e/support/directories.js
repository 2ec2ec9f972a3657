import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../../..");

// buildPages sets E2E_BUILD_DIRECTORY before the workers start.
export const getWebDirectory = () => path.join(process.env.E2E_BUILD_DIRECTORY, "web");
export const getPreviewDirectory = () => path.join(process.env.E2E_BUILD_DIRECTORY, "preview");

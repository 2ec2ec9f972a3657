import createSerialQueue from "@utils/createSerialQueue";

/** Runs one permission request at a time: Android refuses a request while a prompt is open. */
export const enqueuePermissionRequest = createSerialQueue();

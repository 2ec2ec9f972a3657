/** Returns one line that names each invalid field of a zod `error`. It contains no input value. */
export const describeIssues = (error, rootName) =>
  error.issues.map(({ path, message }) => `${path.join(".") || rootName} ${message}`).join("; ");

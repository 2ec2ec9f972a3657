import { lazy } from "react";

/**
 * Like `React.lazy`, but renders `FailureComponent`, with the same props, if the download fails.
 * The component's `preload()` starts the download early.
 */
const createLazyComponent = (importModule, FailureComponent) => {
  const loadModule = () => importModule().catch(() => ({ default: FailureComponent }));
  let modulePromise = null;
  const preload = () => (modulePromise ??= loadModule());
  return Object.assign(lazy(preload), { preload });
};

export default createLazyComponent;

import createEmitter from "@utils/createEmitter";
import { claimCaptureSession } from "./voice/audioSession";

const DESCRIPTOR_NAMES = { location: "geolocation", microphone: "microphone" };
/** The timeout starts when the user has answered the prompt. The position itself is not used. */
const PROMPT_POSITION_OPTIONS = { maximumAge: Infinity, timeout: 1000 };

const changeEmitter = createEmitter();
const statusPromisesByName = new Map();
/** Safari's Permissions API reports "prompt" even after the user has answered. */
const answersByName = new Map();

const queryStatus = async (name) => {
  try {
    const status = await navigator.permissions.query({ name: DESCRIPTOR_NAMES[name] });
    status.addEventListener("change", () => {
      answersByName.delete(name);
      changeEmitter.emit();
    });
    return status;
  } catch {
    // Safari before 16 has no Permissions API, and Firefox before 132 rejects "microphone".
    return { state: "prompt" };
  }
};

/** Each function opens the browser's prompt, and resolves to false only if access is refused. */
const promptFunctions = {
  location: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        (error) => resolve(error.code !== error.PERMISSION_DENIED),
        PROMPT_POSITION_OPTIONS,
      );
    }),
  async microphone() {
    const releaseSession = claimCaptureSession();
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach((track) => track.stop());
      return true;
    } catch (error) {
      return error.name !== "NotAllowedError";
    } finally {
      releaseSession();
    }
  },
};

/** The `permissions` service. On an insecure origin, browsers refuse both without a prompt. */
const permissions = {
  openSettings: null,
  isInsecureOrigin: !globalThis.isSecureContext,

  async check(name) {
    if (permissions.isInsecureOrigin) return "denied";
    if (!statusPromisesByName.has(name)) statusPromisesByName.set(name, queryStatus(name));
    const { state } = await statusPromisesByName.get(name);
    return state === "prompt" ? (answersByName.get(name) ?? state) : state;
  },

  async request(name) {
    if (permissions.isInsecureOrigin) return "denied";
    const answer = (await promptFunctions[name]()) ? "granted" : "denied";
    answersByName.set(name, answer);
    changeEmitter.emit();
    return answer;
  },

  /** Also fires when the page is focused, since a change in the system's settings has no event. */
  subscribe(listener) {
    const handleFocus = () => listener();
    const unsubscribeFromChanges = changeEmitter.subscribe(listener);
    globalThis.addEventListener("focus", handleFocus);
    return () => {
      unsubscribeFromChanges();
      globalThis.removeEventListener("focus", handleFocus);
    };
  },
};

export default permissions;

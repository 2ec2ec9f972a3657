const EXCLUDED_TARGETS = "input, textarea, select, [contenteditable], [aria-modal=true]";
const TALK_BUTTON = "[aria-keyshortcuts=Space]";

const subscribers = [];
/** The subscriber that received the current key press. */
let heldSubscriber = null;
/** Space keeps its usual function on a control that was focused with the keyboard. */
let keyboardFocusedElement = null;
/** Receives `focusin` again when the window is reactivated, and can then match `:focus-visible`. */
let elementAtWindowBlur = null;

const isTalkTarget = (target) =>
  target.matches(TALK_BUTTON) ||
  (target !== keyboardFocusedElement && !target.closest(EXCLUDED_TARGETS));

const consumeEvent = (event) => {
  event.preventDefault();
  event.stopPropagation();
};

const releaseKey = () => {
  heldSubscriber?.onRelease();
  heldSubscriber = null;
};

const HANDLERS_BY_EVENT_TYPE = {
  focusin({ target }) {
    if (target !== elementAtWindowBlur) {
      keyboardFocusedElement = target.matches(":focus-visible") ? target : null;
    }
    elementAtWindowBlur = null;
  },
  keydown(event) {
    // macOS delivers no keyup for a key that is released while Command is down.
    if (event.metaKey) releaseKey();
    if (event.code !== "Space" || event.altKey || event.ctrlKey || event.metaKey) return;
    if (!heldSubscriber && !isTalkTarget(event.target)) return;
    consumeEvent(event);
    if (heldSubscriber || event.repeat) return;
    heldSubscriber = subscribers.at(-1);
    heldSubscriber.onPress();
  },
  keyup(event) {
    if (event.code !== "Space" || !heldSubscriber) return;
    consumeEvent(event);
    releaseKey();
  },
  blur({ target }) {
    if (target !== window) return;
    elementAtWindowBlur = document.activeElement;
    releaseKey();
  },
};

const updateEventListeners = () => {
  for (const [eventType, handler] of Object.entries(HANDLERS_BY_EVENT_TYPE)) {
    if (subscribers.length > 0) addEventListener(eventType, handler, { capture: true });
    else removeEventListener(eventType, handler, { capture: true });
  }
};

/** The `talkKey` service: Space. Only the newest `{onPress, onRelease}` subscriber is notified. */
const talkKey = {
  subscribe(subscriber) {
    subscribers.push(subscriber);
    updateEventListeners();
    return () => {
      if (heldSubscriber === subscriber) releaseKey();
      subscribers.splice(subscribers.indexOf(subscriber), 1);
      updateEventListeners();
    };
  },
};

export default talkKey;

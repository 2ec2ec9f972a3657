/** The `talkKey` service. A phone has no key for push-to-talk. */
const talkKey = { subscribe: () => () => {} };

export default talkKey;

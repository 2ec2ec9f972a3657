/** Returns the warning for an action that deletes `unsentCount` unsent messages, or null for 0. */
const describeMessageLoss = (unsentCount) =>
  unsentCount > 0
    ? `${unsentCount} unsent ${unsentCount === 1 ? "message" : "messages"} will be lost.`
    : null;

export default describeMessageLoss;

const chatMetrics = Object.freeze({
  avatarSize: 28,
  avatarGap: 8,
  /** The least space between a bubble and the opposite edge. */
  bubbleInset: 52,
  messageGap: 3,
  groupGap: 10,
});

export default chatMetrics;

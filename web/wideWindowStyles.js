import metrics from "@assets/metrics";
import palette from "@assets/palette";

/** A wide window shows a phone-sized view as a card in the center of the page. */
const wideWindowStyles = Object.freeze({
  page: {
    alignItems: "center",
    justifyContent: "center",
    padding: metrics.gutter,
    backgroundColor: palette.secondarySurface,
  },
  card: { overflow: "hidden", borderRadius: 28, backgroundColor: palette.surface },
});

export default wideWindowStyles;

/** The colors of the overview basemap. `water` is darker than the tab bar. */
const mapColors = Object.freeze({
  water: "#92C9E6",
  land: "#E9F0DD",
  border: "#A0A5B4",
  label: "#5D6B76",
  town: "#8D999F",
  attributionSurface: "rgba(255, 255, 255, 0.85)",
});

export default mapColors;

/** The colors of the overview basemap. `water` is darker and greener than the tab bar. */
const mapColors = Object.freeze({
  water: "#8FC3D4",
  land: "#EFF2E6",
  border: "#A3A9B5",
  label: "#66737D",
  town: "#9AA5AB",
  attributionSurface: "rgba(255, 255, 255, 0.85)",
});

export default mapColors;

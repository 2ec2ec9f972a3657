const createTextStyle = (fontSize, lineHeight, fontWeight) => ({
  fontFamily: "Roboto",
  fontSize,
  lineHeight,
  fontWeight,
});

const typography = Object.freeze({
  display: createTextStyle(28, 34, "700"),
  title: createTextStyle(22, 28, "700"),
  heading: createTextStyle(18, 24, "700"),
  button: createTextStyle(16, 22, "700"),
  bodyMedium: createTextStyle(16, 22, "500"),
  body: createTextStyle(16, 22, "400"),
  label: createTextStyle(14, 20, "500"),
  small: createTextStyle(14, 20, "400"),
  captionMedium: createTextStyle(13, 18, "500"),
  caption: createTextStyle(13, 18, "400"),
});

export default typography;

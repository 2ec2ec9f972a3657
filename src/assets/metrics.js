const metrics = Object.freeze({
  gutter: 16,
  radius: 12,
  largeRadius: 20,
  pillRadius: 999,
  buttonHeight: 52,
  minTargetSize: 44,
  talkButtonSize: 96,
  /** The width of forms, lists and sheets on tablets and desktops. */
  maxContentWidth: 480,
  pressedOpacity: 0.65,
  /** A style object for controls that float above the map. */
  shadow: { boxShadow: "0px 2px 10px rgba(20, 24, 29, 0.18)" },
});

export default metrics;

import { MemberStatus } from "@common/protocol";

const palette = Object.freeze({
  primary: "#14181D",
  /** A raised surface on a `primary` background. */
  primaryRaised: "#2A323B",
  secondary: "#BFE0F2",
  secondaryStrong: "#8CC4E6",
  secondarySurface: "#E8F4FB",
  accent: "#FFD23F",
  accentStrong: "#F0B323",
  accentSurface: "#FFF6D6",
  surface: "#FFFFFF",
  surfaceMuted: "#F2F5F7",
  border: "#E3E8EC",
  /** The track of a switch that is off, at 3:1 against `surface`. */
  trackMuted: "#8795A1",
  textMuted: "#566877",
  info: "#1673B1",
  success: "#177A3E",
  successSurface: "#E6F4EB",
  warning: "#8A5A00",
  danger: "#C22B35",
  dangerSurface: "#FCECED",
  backdrop: "rgba(20, 24, 29, 0.45)",
});

export const statusColors = Object.freeze({
  [MemberStatus.ON_THE_WAY]: palette.info,
  [MemberStatus.ARRIVED]: palette.success,
  [MemberStatus.IDLE]: palette.warning,
  [MemberStatus.OFFLINE]: "#5B6B79",
});

export default palette;

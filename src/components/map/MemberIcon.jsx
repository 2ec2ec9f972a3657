import { StyleSheet, View } from "react-native";
import palette from "@assets/palette";
import Avatar from "../Avatar";
import MarkerFrame from "./MarkerFrame";
import markerMetrics from "./markerMetrics";

/** `badgeIcon` tells the status apart without its color. `headingDeg` is null if unknown. */
const MemberIcon = ({ name, color, badgeIcon: BadgeIcon, headingDeg, isFaded, ...frameProps }) => {
  const { ringColor } = frameProps;
  const decorations = (
    <>
      {headingDeg !== null && (
        <View
          testID="heading-arrow"
          style={[styles.heading, { transform: [{ rotate: `${headingDeg}deg` }] }]}
        >
          <View style={[styles.arrow, { borderBottomColor: ringColor }]} />
        </View>
      )}
      {BadgeIcon && (
        <View style={[styles.badge, { backgroundColor: ringColor }]}>
          <BadgeIcon size={10} strokeWidth={3} color={palette.surface} />
        </View>
      )}
    </>
  );

  return (
    <MarkerFrame decorations={decorations} {...frameProps}>
      <Avatar
        name={name}
        color={color}
        size={markerMetrics.avatarSize}
        style={isFaded && styles.faded}
      />
    </MarkerFrame>
  );
};

export default MemberIcon;

const styles = StyleSheet.create({
  heading: { position: "absolute", inset: 0, alignItems: "center" },
  arrow: {
    marginTop: 2,
    borderLeftWidth: 8,
    borderRightWidth: 8,
    borderBottomWidth: 10,
    borderLeftColor: "transparent",
    borderRightColor: "transparent",
  },
  badge: {
    position: "absolute",
    top: 6,
    right: 6,
    width: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: palette.surface,
    borderRadius: 9,
  },
  faded: { opacity: 0.7 },
});

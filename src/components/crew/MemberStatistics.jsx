import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import { selectMemberDistanceM } from "@redux/selectors/crewSelectors";
import { selectFix } from "@redux/slices/locationSlice";
import { selectUserId } from "@redux/slices/sessionSlice";
import { formatAge } from "@utils/formatDuration";
import { formatDistance, formatSpeed } from "@utils/formatMeasurement";
import AppText from "../AppText";
import { NEARBY_DISTANCE_M } from "./captionSelectors";

const MIN_TILE_WIDTH = 80;
/** formatDistance rounds a smaller value to zero. */
const MIN_DISPLAYED_ACCURACY_M = 10;

const capitalize = (text) => text[0].toUpperCase() + text.slice(1);
const describeDistance = (distanceM) =>
  distanceM < NEARBY_DISTANCE_M ? "Nearby" : formatDistance(distanceM);

/** A member's distance, speed and last fix. The user's own sheet has accuracy instead of distance. */
const MemberStatistics = ({ userId, serverTime, isStale }) => {
  const { fontScale } = useWindowDimensions();
  const fix = useSelector((state) => selectFix(state, userId));
  const distanceM = useSelector((state) => selectMemberDistanceM(state, userId));
  const isOwnMember = useSelector((state) => selectUserId(state) === userId);
  const hasCurrentSpeed = fix && fix.speedMps !== null && !isStale;

  const statistics = [
    isOwnMember
      ? ["Accuracy", fix && `±${formatDistance(Math.max(fix.accuracyM, MIN_DISPLAYED_ACCURACY_M))}`]
      : ["Distance", distanceM !== null && describeDistance(distanceM)],
    ["Speed", hasCurrentSpeed && formatSpeed(fix.speedMps)],
    ["Last seen", fix && capitalize(formatAge(serverTime - fix.at))],
  ];

  return (
    <View style={styles.tiles}>
      {statistics.map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value || "unknown"}`}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <AppText
            variant="heading"
            color={value ? palette.primary : palette.textMuted}
            style={styles.value}
          >
            {value || "–"}
          </AppText>
          <AppText variant="caption" color={palette.textMuted}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default MemberStatistics;

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    minHeight: 64,
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    paddingVertical: 8,
    borderRadius: metrics.radius,
    backgroundColor: palette.surfaceMuted,
  },
  value: { textAlign: "center" },
});

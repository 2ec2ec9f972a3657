import { StyleSheet } from "react-native";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import useServerTime from "@hooks/useServerTime";
import formatDayLabel from "@utils/formatDayLabel";

const REFRESH_INTERVAL_MS = 10_000;

const DaySeparator = ({ dayStart }) => {
  const serverTime = useServerTime(REFRESH_INTERVAL_MS);
  return (
    <AppText variant="captionMedium" color={palette.textMuted} style={styles.label}>
      {formatDayLabel(dayStart, serverTime)}
    </AppText>
  );
};

export default DaySeparator;

const styles = StyleSheet.create({
  label: { paddingTop: 6, paddingBottom: 10, textAlign: "center" },
});

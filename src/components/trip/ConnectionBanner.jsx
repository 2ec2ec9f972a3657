import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import useAnnouncement from "@hooks/useAnnouncement";
import {
  reconnectRequested,
  selectIsSocketOffline,
  selectIsSocketReplaced,
} from "@redux/slices/connectionSlice";
import AppText from "../AppText";
import Button from "../Button";

const OFFLINE_TEXT = "No connection. Messages send when you're back.";
const REPLACED_TEXT = "This trip is open in too many places.";

const ConnectionBanner = ({ tripId, isFloating = false }) => {
  const dispatch = useDispatch();
  const isOffline = useSelector((state) => selectIsSocketOffline(state, tripId));
  const isReplaced = useSelector((state) => selectIsSocketReplaced(state, tripId));
  const text = (isReplaced && REPLACED_TEXT) || (isOffline && OFFLINE_TEXT);
  useAnnouncement(text);
  if (!text) return null;

  return (
    <View
      testID="connection-banner"
      role="alert"
      style={[styles.banner, isFloating && styles.floating]}
    >
      <WifiOff size={16} color={palette.surface} />
      <AppText variant="caption" color={palette.surface} style={styles.text}>
        {text}
      </AppText>
      {isReplaced && (
        <Button
          title="Use here"
          variant="secondary"
          size="small"
          onPress={() => dispatch(reconnectRequested({ tripId }))}
        />
      )}
    </View>
  );
};

export default ConnectionBanner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 9,
    backgroundColor: palette.primary,
  },
  floating: { borderRadius: 18, ...metrics.shadow },
  text: { flex: 1 },
});

import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import useAnnouncement from "@hooks/useAnnouncement";
import { ClientErrorCode } from "@utils/clientErrorCodes";
import describeError from "@utils/describeError";
import isRetryableError from "@utils/isRetryableError";
import AppText from "./AppText";
import Button from "./Button";

const ERROR_COLORS = { color: palette.danger, backgroundColor: palette.dangerSurface };
const NOTICE_COLORS = { color: palette.textMuted, backgroundColor: palette.surfaceMuted };

/**
 * Describes a failed request, with Retry if repeating it can succeed. `error` may be null. A screen
 * that works offline passes `offlineText`, which replaces a network error with a neutral notice.
 */
const RequestError = ({ error, onRetry, offlineText, style }) => {
  const isOffline = error?.code === ClientErrorCode.NETWORK_UNAVAILABLE;
  const isNotice = isOffline && Boolean(offlineText);
  const text = isNotice ? offlineText : error && describeError(error);
  useAnnouncement(text);
  if (!error) return null;
  const Icon = isOffline ? WifiOff : CircleAlert;
  const { color, backgroundColor } = isNotice ? NOTICE_COLORS : ERROR_COLORS;

  return (
    <View role="alert" style={[styles.banner, { backgroundColor }, style]}>
      <View style={styles.message}>
        <Icon size={20} color={color} />
        <AppText variant="label" color={color} style={styles.text}>
          {text}
        </AppText>
      </View>
      {onRetry && isRetryableError(error) && (
        <Button title="Retry" variant="text" size="small" onPress={() => onRetry()} />
      )}
    </View>
  );
};

export default RequestError;

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: 14,
    borderRadius: metrics.radius,
  },
  message: {
    minHeight: metrics.buttonHeight,
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    // With large text, Retry no longer fits beside this and wraps.
    flexBasis: "72%",
  },
  text: { flex: 1, padding: 10 },
});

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

/** Describes a failed request, with Retry if repeating it can succeed. `error` may be null. */
const RequestError = ({ error, onRetry, style }) => {
  const text = error && describeError(error);
  useAnnouncement(text);
  if (!error) return null;
  const Icon = error.code === ClientErrorCode.NETWORK_UNAVAILABLE ? WifiOff : CircleAlert;

  return (
    <View role="alert" style={[styles.banner, style]}>
      <Icon size={20} color={palette.danger} />
      <AppText variant="label" color={palette.danger} style={styles.text}>
        {text}
      </AppText>
      {onRetry && isRetryableError(error) && (
        <Button title="Retry" variant="text" size="small" onPress={() => onRetry()} />
      )}
    </View>
  );
};

export default RequestError;

const styles = StyleSheet.create({
  banner: {
    minHeight: metrics.buttonHeight,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    borderRadius: metrics.radius,
    backgroundColor: palette.dangerSurface,
  },
  text: { flex: 1, padding: 10 },
});

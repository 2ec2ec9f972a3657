import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import scaleSize from "@utils/scaleSize";
import AppText from "../AppText";

const InviteCard = ({ trip, link }) => (
  <View style={styles.card}>
    <View>
      <AppText color={palette.textMuted} style={styles.text}>
        {trip.name}
      </AppText>
      <AppText
        testID="trip-code"
        variant="display"
        selectable
        allowFontScaling={false}
        style={[styles.text, styles.code, { fontSize: scaleSize(44), lineHeight: scaleSize(56) }]}
      >
        {trip.code}
      </AppText>
    </View>
    <View accessible role="img" aria-label="QR code of the join link" style={styles.qrCode}>
      <QRCode
        value={link}
        size={scaleSize(184)}
        color={palette.primary}
        backgroundColor={palette.surface}
      />
    </View>
    <AppText color={palette.textMuted} style={styles.text}>
      Scan to join. No app or account needed.
    </AppText>
  </View>
);

export default InviteCard;

const styles = StyleSheet.create({
  card: {
    gap: metrics.gutter,
    paddingHorizontal: 12,
    paddingVertical: 24,
    borderRadius: metrics.largeRadius,
    backgroundColor: palette.secondarySurface,
  },
  text: { textAlign: "center" },
  code: { letterSpacing: 6 },
  qrCode: {
    alignSelf: "center",
    // The QR code's quiet zone.
    padding: 24,
    borderRadius: metrics.gutter,
    backgroundColor: palette.surface,
  },
});

import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import useIsShortWindow from "@hooks/useIsShortWindow";
import scaleSize from "@utils/scaleSize";
import AppText from "../AppText";

const InviteCard = ({ trip, link }) => {
  const isCompact = useIsShortWindow();
  const captionVariant = isCompact ? "caption" : "body";

  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <View>
        <AppText variant={captionVariant} color={palette.textMuted} style={styles.text}>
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
          size={scaleSize(isCompact ? 168 : 184)}
          color={palette.primary}
          backgroundColor={palette.surface}
        />
      </View>
      <AppText variant={captionVariant} color={palette.textMuted} style={styles.text}>
        Scan to join. No app or account needed.
      </AppText>
    </View>
  );
};

export default InviteCard;

const styles = StyleSheet.create({
  card: {
    gap: metrics.gutter,
    paddingHorizontal: 12,
    paddingVertical: 24,
    borderRadius: metrics.largeRadius,
    backgroundColor: palette.secondarySurface,
  },
  compactCard: { gap: 10, paddingVertical: metrics.gutter },
  text: { textAlign: "center" },
  // The padding balances the letter spacing after the last character.
  code: { letterSpacing: 6, paddingLeft: 6 },
  qrCode: {
    alignSelf: "center",
    // The QR code's quiet zone.
    padding: 24,
    borderRadius: metrics.gutter,
    backgroundColor: palette.surface,
  },
});

import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import { selectMember } from "@redux/selectors/memberSelectors";
import { selectHasReplay, selectSpeakerId } from "@redux/slices/voiceSlice";
import ReplayButton from "./ReplayButton";

/** A longer label uses smaller type, so that it fits on two lines. */
const MAX_LARGE_LABEL_LENGTH = 22;

/** `speaker` comes from `useTalkAppearance`. */
const GloveSpeakerBanner = ({ tripId, speaker }) => {
  const member = useSelector((state) => selectMember(state, tripId, selectSpeakerId(state)));
  const hasReplay = useSelector(selectHasReplay);

  if (!member) {
    return (
      <View style={styles.banner}>
        <AppText
          variant="title"
          color={palette.secondary}
          maxFontSizeMultiplier={1.3}
          style={[styles.label, !hasReplay && styles.centeredLabel]}
        >
          No one is speaking
        </AppText>
        {hasReplay && <ReplayButton tripId={tripId} size={72} />}
      </View>
    );
  }

  const label = speaker?.label ?? "You're speaking";
  return (
    <View style={[styles.banner, speaker && { backgroundColor: speaker.backgroundColor }]}>
      <Avatar name={member.displayName} color={member.color} size={60} />
      <AppText
        variant={label.length > MAX_LARGE_LABEL_LENGTH ? "title" : "display"}
        color={speaker?.color ?? palette.surface}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

export default GloveSpeakerBanner;

const styles = StyleSheet.create({
  banner: {
    minHeight: 104,
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    paddingHorizontal: 20,
    paddingVertical: 10,
    borderRadius: 28,
    backgroundColor: palette.primaryRaised,
  },
  label: { flex: 1, minWidth: 0 },
  centeredLabel: { textAlign: "center" },
});

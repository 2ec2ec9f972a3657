import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import useServerTime from "@hooks/useServerTime";
import { selectCrewMember } from "@redux/selectors/crewSelectors";
import { selectSpeakerId } from "@redux/slices/voiceSlice";
import Touchable from "../Touchable";
import { selectRowCaption } from "./captionSelectors";
import MemberSummary from "./MemberSummary";
import SpeakerHighlight from "./SpeakerHighlight";

const AGE_UPDATE_INTERVAL_MS = 5000;

/** Selects its caption as text, so a fix re-renders it only when that text changes. */
const CrewRow = ({ tripId, userId, onSelectMember }) => {
  const serverTime = useServerTime(AGE_UPDATE_INTERVAL_MS);
  const member = useSelector((state) => selectCrewMember(state, tripId, userId));
  const isSpeaking = useSelector((state) => selectSpeakerId(state) === userId);
  const caption = useSelector((state) => selectRowCaption(state, tripId, userId, serverTime));
  if (!member) return null;

  return (
    <Touchable testID="crew-row" onPress={() => onSelectMember(userId)} style={styles.row}>
      {isSpeaking && <SpeakerHighlight />}
      <MemberSummary tripId={tripId} member={member} caption={caption} />
    </Touchable>
  );
};

export default memo(CrewRow);

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    justifyContent: "center",
    marginHorizontal: metrics.gutter / 2,
    paddingHorizontal: metrics.gutter / 2 + 2,
    paddingVertical: 8,
    borderRadius: metrics.radius,
  },
});

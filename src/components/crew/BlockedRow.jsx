import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import useMemberModeration from "@hooks/useMemberModeration";
import { selectMember, selectMemberName } from "@redux/selectors/memberSelectors";
import Button from "../Button";
import MemberSummary from "./MemberSummary";

const BlockedRow = ({ tripId, userId }) => {
  const member = useSelector((state) => selectMember(state, tripId, userId));
  const name = useSelector((state) => selectMemberName(state, tripId, userId));
  const { unblockMember } = useMemberModeration(tripId, userId);
  if (!member) return null;

  return (
    <View style={styles.row}>
      <MemberSummary
        tripId={tripId}
        member={{ ...member, color: palette.textMuted }}
        accessory={
          <Button
            title="Unblock"
            aria-label={`Unblock ${name}`}
            variant="secondary"
            size="small"
            onPress={unblockMember}
          />
        }
      />
    </View>
  );
};

export default BlockedRow;

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    justifyContent: "center",
    paddingHorizontal: metrics.gutter + 2,
    paddingVertical: 8,
  },
});

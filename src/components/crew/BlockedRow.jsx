import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import useMemberModeration from "@hooks/useMemberModeration";
import { selectMember, selectMemberName } from "@redux/selectors/memberSelectors";
import AppText from "../AppText";
import Avatar from "../Avatar";
import Button from "../Button";

const BlockedRow = ({ tripId, userId }) => {
  const member = useSelector((state) => selectMember(state, tripId, userId));
  const name = useSelector((state) => selectMemberName(state, tripId, userId));
  const { unblockMember } = useMemberModeration(tripId, userId);
  if (!member) return null;

  return (
    <View style={styles.row}>
      <Avatar name={member.displayName} color={palette.textMuted} />
      <AppText variant="bodyMedium" style={styles.name}>
        {name}
      </AppText>
      <Button
        title="Unblock"
        aria-label={`Unblock ${name}`}
        variant="secondary"
        size="small"
        onPress={unblockMember}
      />
    </View>
  );
};

export default BlockedRow;

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: metrics.gutter + 2,
    paddingVertical: 8,
  },
  name: { flex: 1 },
});

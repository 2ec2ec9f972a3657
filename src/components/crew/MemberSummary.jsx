import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import palette from "@assets/palette";
import { selectMemberName } from "@redux/selectors/memberSelectors";
import { selectUserId } from "@redux/slices/sessionSlice";
import AppText from "../AppText";
import Avatar from "../Avatar";
import StatusChip from "./StatusChip";

const MIN_TEXT_WIDTH = 108;
const LARGE_AVATAR_SIZE = 56;

/**
 * A member's avatar, name, `caption` and `accessory`, which defaults to the status chip and wraps
 * below text that needs the width.
 */
const MemberSummary = ({ tripId, member, caption, accessory, isHeading = false }) => {
  const name = useSelector((state) => selectMemberName(state, tripId, member.userId));
  const isOwnMember = useSelector((state) => selectUserId(state) === member.userId);
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.summary}>
      <Avatar
        name={member.displayName}
        color={member.color}
        size={isHeading ? LARGE_AVATAR_SIZE : undefined}
      />
      <View style={styles.content}>
        <View style={[styles.text, !isHeading && { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText
            variant={isHeading ? "title" : "bodyMedium"}
            {...(isHeading && { role: "heading", "aria-level": 2 })}
          >
            {isOwnMember ? `${name} (you)` : name}
          </AppText>
          {Boolean(caption) && (
            <AppText variant="caption" color={palette.textMuted} numberOfLines={3}>
              {caption}
            </AppText>
          )}
        </View>
        {accessory ?? <StatusChip member={member} />}
      </View>
    </View>
  );
};

export default MemberSummary;

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 12 },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});

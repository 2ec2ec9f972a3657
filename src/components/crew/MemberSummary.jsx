import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import palette from "@assets/palette";
import { selectMemberName } from "@redux/selectors/memberSelectors";
import { selectUserId } from "@redux/slices/sessionSlice";
import AppText from "../AppText";
import Avatar from "../Avatar";
import StatusChip from "./StatusChip";

const MIN_TEXT_WIDTH = 100;
const LARGE_AVATAR_SIZE = 56;

/** A member's avatar, name, `caption` and status. At large text sizes the status wraps below. */
const MemberSummary = ({ tripId, member, caption, isHeading = false }) => {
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
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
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
        <StatusChip member={member} />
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

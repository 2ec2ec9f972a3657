import { StyleSheet, View } from "react-native";
import palette from "@assets/palette";
import scaleSize from "@utils/scaleSize";
import AppText from "../AppText";
import Avatar from "../Avatar";

const MAX_SLOT_COUNT = 5;

/** Overlapping avatars. The last slot counts the members that do not fit. */
const AvatarStack = ({ members }) => {
  const visibleMembers =
    members.length > MAX_SLOT_COUNT ? members.slice(0, MAX_SLOT_COUNT - 1) : members;
  const hiddenCount = members.length - visibleMembers.length;

  return (
    <View aria-hidden style={styles.stack}>
      {visibleMembers.map(({ userId, displayName, color }, index) => (
        <Avatar
          key={userId}
          name={displayName}
          color={color}
          size={scaleSize(35)}
          style={[styles.avatar, index > 0 && styles.overlapping]}
        />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="label" style={styles.count}>
          +{hiddenCount}
        </AppText>
      )}
    </View>
  );
};

export default AvatarStack;

const styles = StyleSheet.create({
  stack: { flexDirection: "row", alignItems: "center" },
  avatar: { borderWidth: 2, borderColor: palette.surface },
  overlapping: { marginLeft: -6 },
  count: { marginLeft: 4 },
});

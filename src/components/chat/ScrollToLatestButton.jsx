import ArrowDown from "lucide-react-native/icons/arrow-down";
import { StyleSheet } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import Chip from "@components/Chip";
import IconButton from "@components/IconButton";

const ScrollToLatestButton = ({ unreadCount, onPress }) =>
  unreadCount > 0 ? (
    <Chip
      label={unreadCount === 1 ? "1 new message" : `${unreadCount} new messages`}
      icon={ArrowDown}
      color={palette.surface}
      backgroundColor={palette.primary}
      isFloating
      onPress={onPress}
      style={styles.chip}
    />
  ) : (
    <IconButton
      icon={ArrowDown}
      label="Go to the latest message"
      variant="floating"
      onPress={onPress}
      style={styles.iconButton}
    />
  );

export default ScrollToLatestButton;

const styles = StyleSheet.create({
  chip: { position: "absolute", bottom: 4, alignSelf: "center" },
  iconButton: { position: "absolute", bottom: 8, right: metrics.gutter + 2 },
});

import UserPlus from "lucide-react-native/icons/user-plus";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import { selectTrip } from "@redux/selectors/tripSelectors";
import AppText from "../AppText";
import IconCircle from "../IconCircle";

/** The crew list's empty state, shown while the user is the only member. */
const InviteHint = ({ tripId }) => {
  const code = useSelector((state) => selectTrip(state, tripId)?.code);

  return (
    <View style={styles.card}>
      <IconCircle icon={UserPlus} backgroundColor={palette.surface} />
      <AppText variant="heading">Just you so far</AppText>
      <AppText variant="small" color={palette.textMuted} style={styles.description}>
        Your crew can join with the code {code}, in the app or in a browser. They don't need an
        account.
      </AppText>
    </View>
  );
};

export default InviteHint;

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    gap: 8,
    margin: metrics.gutter,
    padding: 24,
    borderRadius: metrics.radius,
    backgroundColor: palette.secondarySurface,
  },
  description: { textAlign: "center" },
});

import InfinityIcon from "lucide-react-native/icons/infinity";
import Ticket from "lucide-react-native/icons/ticket";
import TicketCheck from "lucide-react-native/icons/ticket-check";
import { StyleSheet, View } from "react-native";
import palette from "@assets/palette";
import { FREE_TRIP_COUNT } from "@common/limits";
import Chip from "../Chip";

const AllowanceBadges = ({ user: { isSubscriber, freeTripsUsed, tripPasses } }) => (
  <View style={styles.row}>
    <Chip
      icon={isSubscriber ? InfinityIcon : Ticket}
      label={
        isSubscriber
          ? "Subscribed · Unlimited trips"
          : `${FREE_TRIP_COUNT - freeTripsUsed} of ${FREE_TRIP_COUNT} free trips left`
      }
      backgroundColor={palette.accentSurface}
    />
    {tripPasses > 0 && (
      <Chip
        icon={TicketCheck}
        label={`${tripPasses} trip ${tripPasses === 1 ? "pass" : "passes"}`}
        backgroundColor={palette.secondarySurface}
      />
    )}
  </View>
);

export default AllowanceBadges;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});

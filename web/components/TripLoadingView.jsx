import { ActivityIndicator } from "react-native";
import { JoinIllustration } from "@assets/illustrations";
import palette from "@assets/palette";
import EmptyState from "@components/EmptyState";

const TripLoadingView = () => (
  <EmptyState illustration={JoinIllustration} title="Opening your trip…">
    <ActivityIndicator aria-label="Loading" color={palette.primary} />
  </EmptyState>
);

export default TripLoadingView;

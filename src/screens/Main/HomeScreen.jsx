import { RefreshControl, StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { NoTripsIllustration } from "@assets/illustrations";
import EmptyState from "@components/EmptyState";
import ActiveTripCard from "@components/home/ActiveTripCard";
import AllowanceBadges from "@components/home/AllowanceBadges";
import HomeActions from "@components/home/HomeActions";
import HomeHeader from "@components/home/HomeHeader";
import PastTripCard from "@components/home/PastTripCard";
import ScreenLayout from "@components/layout/ScreenLayout";
import LoadingState from "@components/LoadingState";
import RequestError from "@components/RequestError";
import Section from "@components/Section";
import useHomeRefresh from "@hooks/useHomeRefresh";
import useOpenTrip from "@hooks/useOpenTrip";
import { selectHasAllowance } from "@redux/selectors/allowanceSelectors";
import { selectActiveTripsLiveFirst, selectPastTrips } from "@redux/selectors/homeSelectors";
import { selectIsSignedIn, selectUser } from "@redux/slices/sessionSlice";
import routeNames from "@utils/routeNames";

const HomeScreen = ({ navigation }) => {
  const user = useSelector(selectUser);
  const isSignedIn = useSelector(selectIsSignedIn);
  const hasAllowance = useSelector(selectHasAllowance);
  const activeTrips = useSelector(selectActiveTripsLiveFirst);
  const pastTrips = useSelector(selectPastTrips);
  const { isFirstLoadPending, error, isPulled, refreshByPull } = useHomeRefresh();
  const openTrip = useOpenTrip();
  const isEmpty = activeTrips.length + pastTrips.length === 0;

  const startTripCreation = () => {
    if (!isSignedIn) navigation.navigate(routeNames.SIGN_IN);
    else navigation.navigate(hasAllowance ? routeNames.CREATE_TRIP : routeNames.PAYWALL);
  };

  const renderSection = (title, trips, Card) =>
    trips.length > 0 && (
      <Section title={title}>
        {trips.map((trip) => (
          <Card key={trip.id} trip={trip} onPress={() => openTrip(trip.id)} />
        ))}
      </Section>
    );

  return (
    <ScreenLayout
      header={<HomeHeader onOpenSettings={() => navigation.navigate(routeNames.SETTINGS)} />}
      refreshControl={<RefreshControl refreshing={isPulled} onRefresh={refreshByPull} />}
      contentStyle={styles.content}
      footer={
        <HomeActions
          onCreateTrip={startTripCreation}
          onJoinTrip={() => navigation.navigate(routeNames.JOIN)}
        />
      }
    >
      {isSignedIn && <AllowanceBadges user={user} />}
      <RequestError
        error={error}
        onRetry={refreshByPull}
        offlineText={!isEmpty && "No connection. Showing saved trips."}
      />
      {renderSection("Active", activeTrips, ActiveTripCard)}
      {renderSection("Ended", pastTrips, PastTripCard)}
      {isEmpty && isFirstLoadPending && <LoadingState label="Loading your trips…" />}
      {isEmpty && !isFirstLoadPending && (
        <EmptyState
          illustration={NoTripsIllustration}
          title="No trips yet"
          description="Start a trip and invite your crew, or join one with a code."
        />
      )}
    </ScreenLayout>
  );
};

export default HomeScreen;

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});

import { useSelector } from "react-redux";
import { JoinIllustration } from "@assets/illustrations";
import Button from "@components/Button";
import EmptyState from "@components/EmptyState";
import ScreenLayout from "@components/layout/ScreenLayout";
import useLeaveTrip from "@hooks/useLeaveTrip";
import { selectLiveTripId } from "@redux/selectors/tripSelectors";
import useReloadWhenReachable from "../hooks/useReloadWhenReachable";

/** The store shares the location without the trip's screens, so Leave must work without them too. */
const TripLoadFailure = ({ tripId }) => {
  const leaveTrip = useLeaveTrip(tripId);
  const isLive = useSelector(selectLiveTripId) === tripId;
  useReloadWhenReachable();

  return (
    <ScreenLayout
      footer={isLive && <Button title="Leave" variant="dangerText" onPress={leaveTrip} />}
    >
      <EmptyState
        illustration={JoinIllustration}
        title="The trip didn't load"
        description="It opens when your signal is back. If it doesn't, reload this page."
      />
    </ScreenLayout>
  );
};

export default TripLoadFailure;

import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { v4 as createUuid } from "uuid";
import { ErrorCode } from "@common/protocol";
import { createTrip, updateTrip } from "@redux/thunks/tripThunks";
import resetStack from "@utils/resetStack";
import routeNames from "@utils/routeNames";
import useConfirmTripSwitch from "./useConfirmTripSwitch";
import useRequest from "./useRequest";
import useRetriedRequest from "./useRetriedRequest";
import useServices from "./useServices";

const hasSameSettings = (trip, { mode, destination }) =>
  trip.mode === mode &&
  trip.destination?.lat === destination?.lat &&
  trip.destination?.lon === destination?.lon;

/**
 * Returns `startTrip({name, mode, destination, displayName?})`, which leads to Share or the Paywall.
 * All calls share one clientId, so the server spends one allowance however often it is repeated.
 */
const useTripCreation = () => {
  const navigation = useNavigation();
  const { audio } = useServices();
  const confirmTripSwitch = useConfirmTripSwitch();
  const runRequest = useRetriedRequest();
  const { isPending, error, sendRequest } = useRequest(createTrip);
  const [clientId] = useState(() => createUuid());

  const startTrip = async (fields) => {
    // Browsers start audio output only during a user gesture.
    audio.resume();
    if (!(await confirmTripSwitch())) return;
    const {
      isSuccess,
      payload: trip,
      error: requestError,
    } = await sendRequest({ clientId, ...fields });
    if (!navigation.isFocused()) return;
    if (requestError?.code === ErrorCode.ALLOWANCE_EXHAUSTED)
      navigation.navigate(routeNames.PAYWALL);
    if (!isSuccess) return;

    // After a lost response, the server returns the trip as the first attempt described it.
    if (!hasSameSettings(trip, fields)) {
      await runRequest(
        updateTrip({ tripId: trip.id, mode: fields.mode, destination: fields.destination }),
      );
    }
    const params = { tripId: trip.id };
    resetStack(navigation, [
      { name: routeNames.TRIP, params },
      { name: routeNames.SHARE, params },
    ]);
  };

  return {
    isPending,
    error: error?.code === ErrorCode.ALLOWANCE_EXHAUSTED ? null : error,
    startTrip,
  };
};

export default useTripCreation;

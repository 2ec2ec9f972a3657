import { act, renderHook } from "@testing-library/react-native";
import AppProviders from "@components/layout/AppProviders";
import { locationPauseChanged } from "@redux/slices/locationSlice";
import { TRIP } from "../../test/support/FakeVoiceServer";
import launchVoiceStore from "../../test/support/launchVoiceStore";
import useOwnPosition from "./useOwnPosition";

const OLD_POSITION = { lat: 38.58, lon: -121.49, ageMs: 30_000 };
const CURRENT_POSITION = { lat: 37.8, lon: -122.4 };

test.each([false, true])("skips an old position when isPaused is %s", async (isPaused) => {
  const { services, store } = await launchVoiceStore();
  const { geolocation } = services;
  store.dispatch(locationPauseChanged({ tripId: TRIP.id, isPaused }));
  const onPosition = jest.fn();
  const { result } = renderHook(() => useOwnPosition(onPosition), {
    wrapper: (props) => <AppProviders services={services} store={store} {...props} />,
  });

  await act(() => result.current.locateUser());
  await act(async () => geolocation.emitPosition(OLD_POSITION));
  expect(result.current.status).toBe("locating");
  expect(geolocation.getWatches()).toHaveLength(1);

  await act(async () => geolocation.emitPosition(CURRENT_POSITION));
  expect(onPosition.mock.calls).toEqual([[CURRENT_POSITION]]);
  expect(geolocation.getWatches()).toHaveLength(isPaused ? 0 : 1);
});

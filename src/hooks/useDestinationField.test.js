import { act, renderHook } from "@testing-library/react-native";
import useDestinationField from "./useDestinationField";

jest.mock("./usePlaceSearch", () => () => ({ places: [], hasFailed: true }));

test.each([
  ["skips a new destination", null, true],
  ["does not delete a saved destination", { name: "Camp", lat: 37.9, lon: -122.5 }, false],
])("a failed search %s", (_, initialValue, expectedValidity) => {
  const { result } = renderHook(() => useDestinationField(initialValue));
  act(() => result.current.selectDestination(null));
  act(() => result.current.inputProps.onChangeText("munich"));
  act(() => expect(result.current.validate()).toBe(expectedValidity));
});

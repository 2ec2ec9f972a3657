import { useMemo, useState } from "react";
import { shallowEqual } from "react-redux";
import { parseDestinationInput } from "@utils/map/destinationInput";
import useField from "./useField";
import usePlaceSearch from "./usePlaceSearch";

const getUnselectedTextError = (text) =>
  text.trim() === "" ? null : "Choose a place from the list, or clear this field.";

/**
 * Holds the state of a DestinationField, and works with `validateFields`. `value` is the selected
 * `{name, lat, lon}`, the typed coordinates or null. Other typed text is invalid unless its search
 * has failed, in which case the destination is skipped. Skipping never replaces `initialValue`.
 */
const useDestinationField = (initialValue = null) => {
  // A trip does not store the region of its destination, so it is known only after a search.
  const [selection, setSelection] = useState({ destination: initialValue, region: undefined });
  const textField = useField("", getUnselectedTextError);
  const input = useMemo(() => parseDestinationInput(textField.value), [textField.value]);
  const search = usePlaceSearch(input.query);
  const value = selection.destination ?? input.destination ?? null;
  const isSkipped = search.hasFailed && initialValue === null;

  return {
    ...textField,
    value,
    selection,
    input,
    search,
    isDirty: textField.isDirty || !shallowEqual(value, initialValue),
    isEmpty: !value && !textField.isDirty,
    validate: () => value !== null || isSkipped || textField.validate(),
    selectDestination(destination, region) {
      setSelection({ destination, region });
      textField.inputProps.onChangeText("");
    },
  };
};

export default useDestinationField;

import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";
import { ActivityIndicator, View } from "react-native";
import palette from "@assets/palette";
import useAnnouncement from "@hooks/useAnnouncement";
import { createDestination, formatCoordinates, InputError } from "@utils/map/destinationInput";
import Button from "../Button";
import IconButton from "../IconButton";
import ListRow from "../ListRow";
import TextField from "../TextField";

/** Holds any map link, and bounds the time that parsing takes. */
const MAX_INPUT_LENGTH = 2000;
const SEARCH_ERROR_TEXT = "Search unavailable";
const INPUT_ERROR_TEXTS = {
  [InputError.INVALID_COORDINATES]: "Check the coordinates: latitude first, like 37.906, -122.545",
  [InputError.UNSUPPORTED_LINK]:
    "We can't read this link. Open it in your maps app and copy the coordinates.",
};

/** A field for a place name, coordinates or a map link, with its results below it. */
const DestinationSearch = ({ label, field: { input, inputProps, search, selectDestination } }) => {
  const { destination, error, query } = input;
  const { places, isPending, hasFailed, retrySearch } = search;
  const results = destination
    ? [{ ...destination, region: formatCoordinates(destination) }]
    : places;
  const hasNoResults = Boolean(query) && !isPending && !hasFailed && results.length === 0;
  useAnnouncement(hasFailed && SEARCH_ERROR_TEXT);

  const selectResult = (result) => selectDestination(createDestination(result), result.region);

  return (
    <View>
      <TextField
        label={label}
        icon={Search}
        {...inputProps}
        placeholder="Town, airport or coordinates"
        errorText={INPUT_ERROR_TEXTS[error] ?? inputProps.errorText}
        maxLength={MAX_INPUT_LENGTH}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => !isPending && results.length > 0 && selectResult(results[0])}
        trailing={
          <>
            {isPending && <ActivityIndicator aria-label="Searching" color={palette.textMuted} />}
            {inputProps.value !== "" && (
              <IconButton
                icon={X}
                label="Clear search"
                variant="plain"
                onPress={() => inputProps.onChangeText("")}
              />
            )}
          </>
        }
      />
      <View aria-live="polite">
        {results.map((result) => (
          <ListRow
            key={`${result.name} ${result.lat} ${result.lon}`}
            icon={MapPin}
            label={result.name}
            description={result.region}
            onPress={() => selectResult(result)}
          />
        ))}
        {hasNoResults && (
          <ListRow
            icon={SearchX}
            label="No places found"
            description="Try a nearby town, or set the pin on the map."
          />
        )}
        {hasFailed && (
          <ListRow
            icon={WifiOff}
            label={SEARCH_ERROR_TEXT}
            description="You can set the destination later."
          >
            <Button title="Retry" variant="secondary" size="small" onPress={retrySearch} />
          </ListRow>
        )}
      </View>
    </View>
  );
};

export default DestinationSearch;

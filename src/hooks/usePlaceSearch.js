import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { searchPlaces } from "@redux/thunks/placeThunks";

const DEBOUNCE_MS = 300;
const NO_RESPONSE = { query: undefined, places: [], hasFailed: false };

/**
 * Searches for `query` unless it is undefined. While `isPending`, `places` holds the previous
 * results. A change of `query` aborts the request in flight, so its response is never shown.
 */
const usePlaceSearch = (query) => {
  const dispatch = useDispatch();
  const [response, setResponse] = useState(NO_RESPONSE);
  if (!query && response !== NO_RESPONSE) setResponse(NO_RESPONSE);
  const isPending = Boolean(query) && response.query !== query;

  useEffect(() => {
    if (!isPending) return undefined;
    let request;
    const timerId = setTimeout(async () => {
      request = dispatch(searchPlaces(query));
      const { payload: places = [], error, meta } = await request;
      if (!meta.aborted) setResponse({ query, places, hasFailed: Boolean(error) });
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timerId);
      request?.abort();
    };
  }, [dispatch, isPending, query]);

  return {
    places: response.places,
    isPending,
    hasFailed: !isPending && response.hasFailed,
    retrySearch: () => setResponse(NO_RESPONSE),
  };
};

export default usePlaceSearch;

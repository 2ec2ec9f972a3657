import { createAsyncThunk } from "@reduxjs/toolkit";

/** The payload is `[{name, region, lat, lon}]`. Aborting the thunk cancels its request. */
export const searchPlaces = createAsyncThunk("places/searchPlaces", (query, { extra, signal }) =>
  extra.api.searchPlaces(query, signal),
);

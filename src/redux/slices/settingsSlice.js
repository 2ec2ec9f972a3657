import { createSlice } from "@reduxjs/toolkit";
import { StorageKey } from "@utils/storageKeyNames";
import { restoreStoredState } from "../lifecycleActions";

const settingsSlice = createSlice({
  name: "settings",
  initialState: { incomingTone: false, haptics: true, gloveMode: false },
  reducers: {
    settingsChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
  extraReducers: (builder) =>
    builder.addCase(restoreStoredState.fulfilled, (state, { payload: { entries } }) => ({
      ...state,
      ...entries[StorageKey.SETTINGS],
    })),
  selectors: { selectSettings: (state) => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
export default settingsSlice.reducer;

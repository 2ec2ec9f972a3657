import { createSlice } from "@reduxjs/toolkit";

const toastSlice = createSlice({
  name: "toast",
  initialState: { latestToast: null },
  reducers: {
    /** The payload is `{text, tone?}`, where `tone` is "info", "success", "warning" or "error". */
    displayToast(state, { payload: { text, tone = "info" } }) {
      state.latestToast = { text, tone };
    },
  },
  selectors: { selectLatestToast: (state) => state.latestToast },
});

export const { displayToast } = toastSlice.actions;
export const { selectLatestToast } = toastSlice.selectors;
export default toastSlice.reducer;

import { useDispatch } from "react-redux";
import { displayToast } from "@redux/slices/toastSlice";

const MISSING_APP_TEXT = "No app on this device? You can stay in the browser.";

/**
 * Returns the props of a link to the installed app, which opens its Join screen if there is a `code`.
 * Without the app a browser ignores the link and tells the page nothing, so every press shows a hint.
 */
const useAppLink = (code) => {
  const dispatch = useDispatch();

  return {
    href: code ? `roamcall://j/${code}` : "roamcall://",
    onPress: () => dispatch(displayToast({ text: MISSING_APP_TEXT })),
  };
};

export default useAppLink;

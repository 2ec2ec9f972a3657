import { useCallback } from "react";
import { useDispatch } from "react-redux";
import { displayToast } from "@redux/slices/toastSlice";
import useDialogs from "./useDialogs";
import useServices from "./useServices";

const HELP_TEXTS = {
  location: {
    title: "Turn on location",
    settingName: "Location",
    reason:
      "Roamcall needs your location to show you on the map. Only this crew sees it, and only until you leave or the trip ends.",
  },
  microphone: {
    title: "Turn on the microphone",
    settingName: "Microphone",
    reason:
      "Roamcall needs the microphone so that your crew can hear you. It's only on while you hold the talk button.",
  },
};

/**
 * Returns `openPermissionHelp(name)` for "location" or "microphone". It explains why the permission
 * is needed, and then opens Settings on a phone or gives instructions in a browser.
 */
const usePermissionHelp = () => {
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const { confirmAction } = useDialogs();

  return useCallback(
    async (name) => {
      const { title, settingName, reason } = HELP_TEXTS[name];
      const confirmSteps = (steps, labels) =>
        confirmAction({
          title,
          message: `${reason}\n\n${steps}`,
          cancelLabel: "Not now",
          ...labels,
        });

      if (permissions.isInsecureOrigin) {
        await confirmSteps(
          "Browsers only allow this over HTTPS. Ask the trip's owner for a link that starts with https://, or use the app.",
          { cancelLabel: null },
        );
      } else if (permissions.openSettings) {
        const steps = `In Settings, allow ${settingName} for Roamcall, then come back.`;
        if (await confirmSteps(steps, { confirmLabel: "Open Settings" })) {
          await permissions.openSettings();
        }
      } else {
        const steps = `Tap the icon at the left of the address bar, open this site's settings and set ${settingName} to Allow.`;
        if (!(await confirmSteps(steps, { confirmLabel: "Try again" }))) return;
        if ((await permissions.request(name)) === "granted") return;
        const text = `${settingName} is still blocked. Check this site's settings and your device's privacy settings.`;
        dispatch(displayToast({ text, tone: "warning" }));
      }
    },
    [confirmAction, dispatch, permissions],
  );
};

export default usePermissionHelp;

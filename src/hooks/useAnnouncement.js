import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Announces `text` to VoiceOver and TalkBack, which, unlike browsers, do not announce an alert role. */
const useAnnouncement = (text) => {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
};

export default useAnnouncement;

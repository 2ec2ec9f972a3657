import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { useDispatch, useStore } from "react-redux";
import usePermissionHelp from "@hooks/usePermissionHelp";
import useServices from "@hooks/useServices";
import { TalkState } from "@realtime/voice/talkStates";
import { selectTalkState, talkPressed, talkReleased } from "@redux/slices/voiceSlice";
import { ButtonState } from "./useTalkAppearance";

const InputSource = Object.freeze({ POINTER: "pointer", KEY: "key", TOGGLE: "toggle" });

/**
 * Combines the pointer, the talk key and the screen reader's toggle into one press. Only the input
 * that started a press can end it, and unmounting ends it too.
 */
const useTalkHold = (buttonState) => {
  const dispatch = useDispatch();
  const store = useStore();
  const { talkKey } = useServices();
  const openPermissionHelp = usePermissionHelp();
  const sourceRef = useRef(null);
  const [isPressed, setIsPressed] = useState(false);
  const isHelpPendingRef = useRef(false);

  const isTalking = () => selectTalkState(store.getState()) !== TalkState.IDLE;
  const isDenied = buttonState === ButtonState.MICROPHONE_DENIED;
  const isOffline = buttonState === ButtonState.OFFLINE;
  // A button that is disabled during a hold never reports its end.
  if (isOffline && isPressed) setIsPressed(false);

  const startPress = (source) => {
    if (isOffline || isTalking()) return;
    sourceRef.current = source;
    isHelpPendingRef.current = isDenied;
    setIsPressed(source !== InputSource.TOGGLE);
    if (!isDenied) dispatch(talkPressed());
  };

  const releasePress = useCallback(() => {
    if (sourceRef.current) dispatch(talkReleased());
    sourceRef.current = null;
  }, [dispatch]);

  const endPress = (source) => {
    if (sourceRef.current !== source) return;
    setIsPressed(false);
    releasePress();
    // A dialog that opened under the finger would be dismissed by the same tap.
    if (isHelpPendingRef.current) openPermissionHelp("microphone");
  };

  const togglePress = () => {
    if (isTalking()) dispatch(talkReleased());
    else if (isDenied) openPermissionHelp("microphone");
    else startPress(InputSource.TOGGLE);
  };

  const handleKeyPress = useEffectEvent(() => startPress(InputSource.KEY));
  const handleKeyRelease = useEffectEvent(() => endPress(InputSource.KEY));
  useEffect(
    () =>
      talkKey.subscribe({ onPress: () => handleKeyPress(), onRelease: () => handleKeyRelease() }),
    [talkKey],
  );
  useEffect(() => releasePress, [releasePress]);

  return {
    isPressed,
    holdProps: {
      onHoldStart: () => startPress(InputSource.POINTER),
      onHoldEnd: () => endPress(InputSource.POINTER),
      onActivate: togglePress,
    },
  };
};

export default useTalkHold;

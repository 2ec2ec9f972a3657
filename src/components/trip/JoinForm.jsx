import { useEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import { JoinIllustration } from "@assets/illustrations";
import metrics from "@assets/metrics";
import { ErrorCode } from "@common/protocol";
import useConfirmTripSwitch from "@hooks/useConfirmTripSwitch";
import useRequest from "@hooks/useRequest";
import useServices from "@hooks/useServices";
import { selectUser } from "@redux/slices/sessionSlice";
import { joinTrip } from "@redux/thunks/tripThunks";
import describeError from "@utils/describeError";
import { getDisplayNameError, getJoinCodeError } from "@utils/fieldErrors";
import parseCodeInput from "@utils/parseCodeInput";
import AppText from "../AppText";
import Button from "../Button";
import RequestError from "../RequestError";
import CodeField from "./CodeField";
import DisplayNameField from "./DisplayNameField";
import LocationExplanation from "./LocationExplanation";

/** Refusals that are shown beside the code field. */
const CODE_ERROR_CODES = [
  ErrorCode.CODE_NOT_FOUND,
  ErrorCode.TRIP_CLOSED,
  ErrorCode.MEMBER_BLOCKED,
  ErrorCode.TRIP_FULL,
];

/**
 * Fills the scrolling content of a ScreenLayout. `onDirtyChange(isDirty)` reports whether the user
 * has changed a field, and `children` follow the button.
 */
const JoinForm = ({ initialCode = "", onJoined, onDirtyChange, children }) => {
  const { audio } = useServices();
  const confirmTripSwitch = useConfirmTripSwitch();
  const { isPending, error, sendRequest, clearError } = useRequest(joinTrip);
  const isShortWindow = useWindowDimensions().height < metrics.shortWindowHeight;
  // Fixed at mount, because some browsers shrink the window when the keyboard opens.
  const [hasIllustration] = useState(!isShortWindow);
  const savedName = useSelector(selectUser)?.displayName ?? "";
  const linkCode = parseCodeInput(initialCode);
  const [code, setCode] = useState(linkCode);
  const [displayName, setDisplayName] = useState(savedName);
  const [fieldErrors, setFieldErrors] = useState({});
  const codeInputRef = useRef(null);
  const nameInputRef = useRef(null);

  const isDirty = code !== linkCode || displayName.trim() !== savedName;
  useEffect(() => {
    onDirtyChange?.(isDirty);
  }, [isDirty, onDirtyChange]);

  const refusalText = CODE_ERROR_CODES.includes(error?.code) ? describeError(error) : null;

  const changeCode = (nextCode) => {
    setCode(nextCode);
    setFieldErrors({ ...fieldErrors, code: null });
    clearError();
  };

  const changeDisplayName = (nextName) => {
    setDisplayName(nextName);
    setFieldErrors({ ...fieldErrors, displayName: null });
  };

  const submitForm = async () => {
    const errors = { code: getJoinCodeError(code), displayName: getDisplayNameError(displayName) };
    setFieldErrors(errors);
    if (errors.code || errors.displayName) {
      (errors.code ? codeInputRef : nameInputRef).current.focus();
      return;
    }
    // Browsers start audio output only during a user gesture.
    audio.resume();
    if (!(await confirmTripSwitch({ code }))) return;
    const { isSuccess, payload: trip } = await sendRequest({ code, displayName });
    if (isSuccess) onJoined(trip);
  };

  return (
    <View style={styles.form}>
      {hasIllustration && <JoinIllustration />}
      <AppText role="heading" variant="display">
        Join your crew
      </AppText>
      <CodeField
        ref={codeInputRef}
        value={code}
        onChange={changeCode}
        errorText={refusalText ?? fieldErrors.code}
        enterKeyHint="next"
        onSubmitEditing={() => nameInputRef.current.focus()}
      />
      <DisplayNameField
        ref={nameInputRef}
        value={displayName}
        onChangeText={changeDisplayName}
        errorText={fieldErrors.displayName}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <LocationExplanation />
      <View style={styles.actions}>
        {!refusalText && <RequestError error={error} onRetry={submitForm} />}
        <Button title="Join trip" isLoading={isPending} onPress={submitForm} />
        {children}
      </View>
    </View>
  );
};

export default JoinForm;

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: metrics.gutter },
  actions: { marginTop: "auto", gap: 10 },
});

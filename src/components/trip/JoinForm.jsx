import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { JoinIllustration } from "@assets/illustrations";
import metrics from "@assets/metrics";
import { ErrorCode } from "@common/protocol";
import useConfirmTripSwitch from "@hooks/useConfirmTripSwitch";
import useField, { validateFields } from "@hooks/useField";
import useIsShortWindow from "@hooks/useIsShortWindow";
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
 * has changed a field.
 */
const JoinForm = ({ initialCode = "", minIllustrationWindowHeight, onJoined, onDirtyChange }) => {
  const { audio } = useServices();
  const confirmTripSwitch = useConfirmTripSwitch();
  const { isPending, error, sendRequest, clearError } = useRequest(joinTrip);
  const isShortWindow = useIsShortWindow(minIllustrationWindowHeight);
  // Fixed at mount, because some browsers shrink the window when the keyboard opens.
  const [hasIllustration] = useState(!isShortWindow);
  const codeField = useField(parseCodeInput(initialCode), getJoinCodeError);
  const nameField = useField(useSelector(selectUser)?.displayName ?? "", getDisplayNameError);
  const code = codeField.value;
  const refusalText = CODE_ERROR_CODES.includes(error?.code) ? describeError(error) : null;

  const isDirty = codeField.isDirty || nameField.isDirty;
  useEffect(() => {
    onDirtyChange?.(isDirty);
  }, [isDirty, onDirtyChange]);

  const changeCode = (nextCode) => {
    codeField.inputProps.onChangeText(nextCode);
    clearError();
  };

  const submitForm = async () => {
    if (!validateFields([codeField, nameField])) return;
    // Browsers start audio output only during a user gesture.
    audio.resume();
    if (!(await confirmTripSwitch({ code }))) return;
    const {
      isSuccess,
      payload: trip,
      error: requestError,
    } = await sendRequest({ code, displayName: nameField.value });
    if (isSuccess) onJoined(trip);
    else if (CODE_ERROR_CODES.includes(requestError?.code)) codeField.focus();
  };

  return (
    <View style={styles.form}>
      {hasIllustration && <JoinIllustration />}
      <AppText role="heading" variant="display">
        Join your crew
      </AppText>
      <CodeField
        {...codeField.inputProps}
        onChangeText={changeCode}
        errorText={refusalText ?? codeField.inputProps.errorText}
        enterKeyHint="next"
        onSubmitEditing={nameField.focus}
      />
      <DisplayNameField {...nameField.inputProps} enterKeyHint="go" onSubmitEditing={submitForm} />
      <LocationExplanation />
      <View style={styles.actions}>
        {!refusalText && <RequestError error={error} onRetry={submitForm} />}
        <Button title="Join trip" isLoading={isPending} onPress={submitForm} />
      </View>
    </View>
  );
};

export default JoinForm;

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: metrics.gutter },
  actions: { marginTop: "auto", gap: 10 },
});

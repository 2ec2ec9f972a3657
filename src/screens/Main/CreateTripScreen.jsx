import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import palette from "@assets/palette";
import { MAX_TRIP_NAME_LENGTH } from "@common/limits";
import { DEFAULT_TRIP_MODE } from "@common/tripModes";
import AppText from "@components/AppText";
import Button from "@components/Button";
import FormScreenLayout from "@components/layout/FormScreenLayout";
import ScreenHeader from "@components/layout/ScreenHeader";
import DestinationField from "@components/map/DestinationField";
import RequestError from "@components/RequestError";
import TextField from "@components/TextField";
import DisplayNameField from "@components/trip/DisplayNameField";
import LocationExplanation from "@components/trip/LocationExplanation";
import ModeField from "@components/trip/ModeField";
import useDestinationField from "@hooks/useDestinationField";
import useDiscardConfirmation from "@hooks/useDiscardConfirmation";
import useField, { validateFields } from "@hooks/useField";
import useTripCreation from "@hooks/useTripCreation";
import { Allowance, selectAllowance } from "@redux/selectors/allowanceSelectors";
import { selectUser } from "@redux/slices/sessionSlice";
import { getDisplayNameError, getTripNameError } from "@utils/fieldErrors";

const ALLOWANCE_TEXTS = {
  [Allowance.SUBSCRIPTION]: "Included in your subscription · no time limit",
  [Allowance.FREE_TRIP]: "Uses 1 free trip · ends after 24 hours",
  [Allowance.PASS]: "Uses 1 trip pass · ends after 24 hours",
  [Allowance.NONE]: "Needs a trip pass or a subscription",
};

const CreateTripScreen = ({ navigation }) => {
  const allowance = useSelector(selectAllowance);
  const needsDisplayName = useSelector((state) => !selectUser(state)?.displayName);
  const { isPending, error, startTrip } = useTripCreation();
  const nameField = useField("", getTripNameError);
  const displayNameField = useField("", getDisplayNameError);
  const [mode, setMode] = useState(DEFAULT_TRIP_MODE);
  const destinationField = useDestinationField();
  const fields = [nameField, ...(needsDisplayName ? [displayNameField] : []), destinationField];
  useDiscardConfirmation(fields.some(({ isDirty }) => isDirty));

  const submitForm = () => {
    if (!validateFields(fields)) return;
    const displayName = needsDisplayName ? displayNameField.value : null;
    startTrip({ name: nameField.value, mode, destination: destinationField.value, displayName });
  };

  return (
    <FormScreenLayout
      header={<ScreenHeader title="Create trip" onBack={navigation.goBack} />}
      footer={
        <>
          <RequestError error={error} onRetry={submitForm} />
          <AppText variant="caption" color={palette.textMuted} style={styles.allowance}>
            {ALLOWANCE_TEXTS[allowance]}
          </AppText>
          <Button title="Start trip" isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      <TextField
        label="Trip name"
        placeholder="e.g. Coast weekend"
        characterLimit={MAX_TRIP_NAME_LENGTH}
        autoComplete="off"
        enterKeyHint={needsDisplayName ? "next" : "done"}
        onSubmitEditing={needsDisplayName ? displayNameField.focus : undefined}
        {...nameField.inputProps}
      />
      {needsDisplayName && (
        <DisplayNameField enterKeyHint="done" {...displayNameField.inputProps} />
      )}
      <ModeField value={mode} onChange={setMode} />
      <DestinationField field={destinationField} />
      <LocationExplanation />
    </FormScreenLayout>
  );
};

export default CreateTripScreen;

const styles = StyleSheet.create({
  allowance: { textAlign: "center" },
});

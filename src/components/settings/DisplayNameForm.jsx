import { Keyboard, StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import useDiscardConfirmation from "@hooks/useDiscardConfirmation";
import useField from "@hooks/useField";
import useRequest from "@hooks/useRequest";
import { displayToast } from "@redux/slices/toastSlice";
import { renameUser } from "@redux/thunks/sessionThunks";
import { getDisplayNameError } from "@utils/fieldErrors";
import Button from "../Button";
import RequestError from "../RequestError";
import DisplayNameField from "../trip/DisplayNameField";

const DisplayNameForm = ({ savedName }) => {
  const dispatch = useDispatch();
  const { isPending, error, sendRequest } = useRequest(renameUser);
  const nameField = useField(savedName, getDisplayNameError);
  useDiscardConfirmation(nameField.isDirty);

  const submitForm = async () => {
    if (!nameField.isDirty || !nameField.validate()) return;
    if (!(await sendRequest({ displayName: nameField.value })).isSuccess) return;
    Keyboard.dismiss();
    dispatch(displayToast({ text: "Name saved", tone: "success" }));
  };

  return (
    <View style={styles.form}>
      <DisplayNameField
        label="Display name"
        {...nameField.inputProps}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {nameField.isDirty && (
        <>
          <RequestError error={error} onRetry={submitForm} />
          <Button title="Save name" isLoading={isPending} onPress={submitForm} />
        </>
      )}
    </View>
  );
};

export default DisplayNameForm;

const styles = StyleSheet.create({
  form: { gap: 10 },
});

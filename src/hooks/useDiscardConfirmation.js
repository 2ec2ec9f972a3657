import { useNavigation, usePreventRemove } from "@react-navigation/native";
import useDialogs from "./useDialogs";

/** Asks before the back button or gesture leaves a form for which `isDirty` is true. */
const useDiscardConfirmation = (isDirty) => {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();

  usePreventRemove(isDirty, async ({ data: { action } }) => {
    // The stack is reset when the form has been submitted or the session has ended.
    const isAllowed =
      action.type === "RESET" ||
      (await confirmAction({
        title: "Discard changes?",
        message: "What you entered here will be lost.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (isAllowed) navigation.dispatch(action);
  });
};

export default useDiscardConfirmation;

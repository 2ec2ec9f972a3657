import { createContext, useContext } from "react";

export const DialogsContext = createContext(null);

/**
 * Returns functions that open a dialog. A new dialog replaces the open one, which counts as canceled.
 * A change of session or live trip also cancels a confirmation or menu.
 *
 * - `confirmAction({title, message?, confirmLabel?, cancelLabel?, isDestructive?})` resolves to a
 *   boolean. A `cancelLabel` of null leaves one button.
 * - `openMenu({title, items})`. An item is `{label, onPress, description?, icon?, isDestructive?,
 *   isSelected?}`.
 * - `showProgress()` blocks input, and returns the function that hides the progress.
 */
const useDialogs = () => useContext(DialogsContext);

export default useDialogs;

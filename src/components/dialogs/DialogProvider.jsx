import { useEffect, useMemo, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useSelector } from "react-redux";
import { DialogsContext } from "@hooks/useDialogs";
import { selectLiveTripId } from "@redux/selectors/tripSelectors";
import { selectUserId } from "@redux/slices/sessionSlice";
import ConfirmDialog from "./ConfirmDialog";
import MenuDialog from "./MenuDialog";
import ProgressDialog from "./ProgressDialog";

/** Every dialog shares one Modal, because iOS cannot present a Modal while another is closing. */
const DialogProvider = ({ SheetComponent, progressIndicator, children }) => {
  const [dialog, setDialog] = useState(null);
  const closeLatestDialogRef = useRef(null);
  const dialogCountRef = useRef(0);
  const userId = useSelector(selectUserId);
  const liveTripId = useSelector(selectLiveTripId);

  const dialogs = useMemo(() => {
    /** Returns `onClose(isConfirmed)`, which has no effect on a later dialog. */
    const openDialog = (Component, props, onResult) => {
      closeLatestDialogRef.current?.(false);
      Keyboard.dismiss();
      const onClose = (isConfirmed) => {
        setDialog((current) => (current?.onClose === onClose ? null : current));
        onResult?.(isConfirmed);
      };
      // A progress dialog has no result to cancel, and stays until its request settles.
      closeLatestDialogRef.current = Component === ProgressDialog ? null : onClose;
      dialogCountRef.current += 1;
      setDialog({ key: dialogCountRef.current, Component, props, onClose });
      return onClose;
    };
    return {
      confirmAction: (props) => new Promise((resolve) => openDialog(ConfirmDialog, props, resolve)),
      openMenu: (props) => void openDialog(MenuDialog, props),
      showProgress: () => openDialog(ProgressDialog, { title: "One moment…", progressIndicator }),
    };
  }, [progressIndicator]);

  // A dialog's actions belong to the session and the live trip in which it was opened.
  useEffect(() => {
    if (!userId) return undefined;
    return () => closeLatestDialogRef.current?.(false);
  }, [userId, liveTripId]);

  const isProgress = dialog?.Component === ProgressDialog;
  return (
    <DialogsContext value={dialogs}>
      {children}
      <SheetComponent
        isVisible={dialog !== null}
        isCompact={isProgress}
        label={dialog?.props.title}
        onClose={dialog && !isProgress ? () => dialog.onClose(false) : undefined}
      >
        {dialog && <dialog.Component key={dialog.key} {...dialog.props} onClose={dialog.onClose} />}
      </SheetComponent>
    </DialogsContext>
  );
};

export default DialogProvider;

import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useDispatch, useSelector } from "react-redux";
import useDialogs from "@hooks/useDialogs";
import useRetriedRequest from "@hooks/useRetriedRequest";
import { selectUnsentMessageCount } from "@redux/selectors/chatSelectors";
import { selectLiveTripId } from "@redux/selectors/tripSelectors";
import { selectIsSignedIn, selectUser } from "@redux/slices/sessionSlice";
import { displayToast } from "@redux/slices/toastSlice";
import { deleteAccount, signOut } from "@redux/thunks/sessionThunks";
import describeMessageLoss from "@utils/describeMessageLoss";
import ListRow from "../ListRow";
import SettingsGroup from "./SettingsGroup";

const AccountSettings = () => {
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const runRequest = useRetriedRequest();
  const user = useSelector(selectUser);
  const isSignedIn = useSelector(selectIsSignedIn);
  const hasLiveTrip = useSelector(selectLiveTripId) !== null;
  const unsentCount = useSelector((state) => selectUnsentMessageCount(state));
  if (!user) return null;

  const endSession = async ({ thunk, sentences, successText, ...dialogProps }) => {
    const message = [describeMessageLoss(unsentCount), ...sentences].filter(Boolean).join(" ");
    if (!(await confirmAction({ ...dialogProps, message, isDestructive: true }))) return;
    if ((await runRequest(thunk())).isSuccess) dispatch(displayToast({ text: successText }));
  };

  const confirmSignOut = () =>
    endSession({
      thunk: signOut,
      title: "Sign out?",
      sentences: [
        hasLiveTrip && "You'll stop sharing your location and hearing your crew.",
        "Your trips will be here when you sign in again on this phone.",
      ],
      confirmLabel: "Sign out",
      successText: "Signed out",
    });

  const confirmDeletion = () =>
    endSession({
      thunk: deleteAccount,
      title: "Delete your account?",
      sentences: [
        "You'll leave every trip, your messages and location will be deleted, and trips you own will end.",
        user.tripPasses > 0 && "You'll lose your unused trip passes.",
        user.isSubscriber && "Your subscription keeps renewing until you cancel it in the store.",
        "This can't be undone.",
      ],
      confirmLabel: "Delete account",
      successText: "Account deleted",
    });

  return (
    <SettingsGroup title="Account">
      {isSignedIn && <ListRow icon={LogOut} label="Sign out" onPress={confirmSignOut} />}
      <ListRow
        icon={Trash}
        label="Delete account"
        description={isSignedIn ? null : "Removes what you shared as a guest"}
        isDestructive
        onPress={confirmDeletion}
      />
    </SettingsGroup>
  );
};

export default AccountSettings;

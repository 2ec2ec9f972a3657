import { useDispatch, useSelector } from "react-redux";
import { selectMemberName } from "@redux/selectors/memberSelectors";
import { displayToast } from "@redux/slices/toastSlice";
import { moderateMember } from "@redux/thunks/tripThunks";
import useDialogs from "./useDialogs";
import useNewCodeOffer from "./useNewCodeOffer";
import useRetriedRequest from "./useRetriedRequest";

/** Returns the owner's actions on one member. Each continues if the calling component unmounts. */
const useMemberModeration = (tripId, userId) => {
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const runRequest = useRetriedRequest();
  const offerNewCode = useNewCodeOffer(tripId);
  const name = useSelector((state) => selectMemberName(state, tripId, userId));

  const sendAction = async (action) =>
    (await runRequest(moderateMember({ tripId, userId, action }))).isSuccess;

  return {
    async removeMember() {
      const isConfirmed = await confirmAction({
        title: `Remove ${name}?`,
        message: "They lose the map, chat and voice right away. They can join again with the code.",
        confirmLabel: "Remove",
        isDestructive: true,
      });
      if (isConfirmed) await sendAction("remove");
    },
    async blockMember() {
      const isConfirmed = await confirmAction({
        title: `Block ${name}?`,
        message: "They're removed right away, and can't join this trip until you unblock them.",
        confirmLabel: "Block",
        isDestructive: true,
      });
      if (!isConfirmed || !(await sendAction("block"))) return;
      await offerNewCode({
        title: "Get a new code too?",
        message: `${name} is blocked, but could open the old link in another browser. A new code stops that. Your crew stays in the trip.`,
        cancelLabel: "Keep this code",
      });
    },
    async unblockMember() {
      if (await sendAction("unblock")) {
        dispatch(displayToast({ text: `${name} can join again with the code`, tone: "success" }));
      }
    },
  };
};

export default useMemberModeration;

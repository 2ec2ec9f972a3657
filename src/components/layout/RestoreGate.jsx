import { useDispatch, useSelector } from "react-redux";
import { restoreStoredState } from "@redux/lifecycleActions";
import { selectRestoreStatus } from "@redux/slices/sessionSlice";
import FailureScreen from "./FailureScreen";

/** Renders `children` once the stored state has been read. */
const RestoreGate = ({ children }) => {
  const dispatch = useDispatch();
  const restoreStatus = useSelector(selectRestoreStatus);

  if (restoreStatus === "pending") return null;
  if (restoreStatus === "fulfilled") return children;
  return (
    <FailureScreen
      title="Couldn't open your trips"
      description="Roamcall can't read its data on this device. Check that storage isn't full or blocked."
      onRetry={() => dispatch(restoreStoredState())}
    />
  );
};

export default RestoreGate;

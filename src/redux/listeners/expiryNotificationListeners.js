import createSerialQueue from "@utils/createSerialQueue";
import { expiryWarningIssued } from "../lifecycleActions";
import { selectLiveTrip } from "../selectors/tripSelectors";

/** Shows a background expiry warning until the live trip's `closesAt` no longer applies. */
const registerExpiryNotificationListeners = ({ services, onAction, observe }) => {
  const { notifications } = services;
  // A cancellation must not overtake the display that it follows.
  const enqueue = createSerialQueue();

  // Registered first, so that one change of `closesAt` cancels the old warning and keeps a new one.
  observe(
    (state) => selectLiveTrip(state)?.closesAt,
    (_, previousClosesAt) => previousClosesAt && enqueue(() => notifications.cancelExpiryWarning()),
  );
  onAction(expiryWarningIssued, ({ payload }) =>
    enqueue(() => notifications.displayExpiryWarning(payload)),
  );
};

export default registerExpiryNotificationListeners;

import { resyncRequested } from "../lifecycleActions";
import { selectUserId } from "../slices/sessionSlice";

const registerPushListeners = ({ dispatch, services: { push }, observe, onDispose }) => {
  observe(selectUserId, async (userId) => {
    if (userId) await push.register();
  });
  onDispose(push.onMessage(() => dispatch(resyncRequested())));
};

export default registerPushListeners;

import registerChatHistoryListeners from "./chatHistoryListeners";
import registerChatOutboxListeners from "./chatOutboxListeners";
import registerChatStorageListeners from "./chatStorageListeners";

const registerChatListeners = (context) => {
  registerChatStorageListeners(context);
  registerChatOutboxListeners(context);
  registerChatHistoryListeners(context);
};

export default registerChatListeners;

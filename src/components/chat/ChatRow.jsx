import { memo } from "react";
import { RowType } from "./buildChatRows";
import ChatStartNote from "./ChatStartNote";
import DaySeparator from "./DaySeparator";
import FailedMessage from "./FailedMessage";
import IncomingMessage from "./IncomingMessage";
import LoadingRow from "./LoadingRow";
import OutgoingMessage from "./OutgoingMessage";
import SenderLabel from "./SenderLabel";
import UnreadDivider from "./UnreadDivider";

/** Takes the fields of a `buildChatRows` row as props, so that an unchanged row does not render. */
const ChatRow = ({ type, ...rowProps }) => {
  switch (type) {
    case RowType.START:
      return <ChatStartNote />;
    case RowType.DAY:
      return <DaySeparator {...rowProps} />;
    case RowType.UNREAD:
      return <UnreadDivider />;
    case RowType.GAP:
      return <LoadingRow text="Loading missed messages…" />;
    case RowType.SENDER:
      return <SenderLabel {...rowProps} />;
    case RowType.INCOMING:
      return <IncomingMessage {...rowProps} />;
    case RowType.OUTGOING:
      return <OutgoingMessage {...rowProps} />;
    case RowType.FAILED:
      return <FailedMessage {...rowProps} />;
  }
};

export default memo(ChatRow);

import Chip from "../Chip";
import getStatusAppearance from "./getStatusAppearance";

const StatusChip = ({ member }) => <Chip size="small" {...getStatusAppearance(member)} />;

export default StatusChip;

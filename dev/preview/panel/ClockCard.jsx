import axios from "axios";
import Clock from "lucide-react-native/icons/clock";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import Button from "@components/Button";
import useServerTime from "@hooks/useServerTime";
import { resyncRequested } from "@redux/lifecycleActions";
import { formatClockTime, formatShortDate } from "@utils/formatDate";
import PanelCard from "./PanelCard";
import usePanelAction from "./usePanelAction";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

// From a trip's start, +23 h reaches the first warning, and +50 min more the second.
const STEPS = [
  { title: "+6 min", advanceMs: 6 * MINUTE_MS },
  { title: "+50 min", advanceMs: 50 * MINUTE_MS },
  { title: "+23 h", advanceMs: 23 * HOUR_MS },
  { title: "+24 h", advanceMs: 24 * HOUR_MS },
];

const ClockCard = () => {
  const dispatch = useDispatch();
  const serverTime = useServerTime(1000);
  const { outcome, runAction } = usePanelAction();

  const advanceClock = async (advanceMs) => {
    await axios.post("/dev/clock", { advanceMs });
    // The phone reads the server's clock from the responses.
    dispatch(resyncRequested());
  };

  return (
    <PanelCard
      icon={Clock}
      title="Server clock"
      description={`${formatShortDate(serverTime)}, ${formatClockTime(serverTime)}`}
      outcome={outcome?.isError ? outcome : null}
    >
      <View style={styles.row}>
        {STEPS.map(({ title, advanceMs }) => (
          <Button
            key={title}
            title={title}
            variant="secondary"
            size="small"
            onPress={() => runAction(title, () => advanceClock(advanceMs))}
            style={styles.button}
          />
        ))}
      </View>
    </PanelCard>
  );
};

export default ClockCard;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: 10 },
});

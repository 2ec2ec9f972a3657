import { StyleSheet } from "react-native";
import { JoinIllustration } from "@assets/illustrations";
import metrics from "@assets/metrics";
import Button from "@components/Button";
import EmptyState from "@components/EmptyState";
import useDocumentTitle from "../hooks/useDocumentTitle";

const TITLE = "Already open in another tab";

const InactiveTabView = ({ onActivate }) => {
  useDocumentTitle(TITLE);

  return (
    <EmptyState
      illustration={JoinIllustration}
      title={TITLE}
      description="Roamcall runs in one tab at a time, so you never hear your crew twice."
    >
      <Button title="Use this tab" onPress={() => onActivate()} style={styles.button} />
    </EmptyState>
  );
};

export default InactiveTabView;

const styles = StyleSheet.create({
  button: { minWidth: 220, marginTop: metrics.gutter },
});

import { StyleSheet } from "react-native";
import palette from "@assets/palette";
import EmptyState from "@components/EmptyState";
import useReloadWhenReachable from "../hooks/useReloadWhenReachable";

const MapLoadFailure = () => {
  useReloadWhenReachable();

  return (
    <EmptyState
      title="The map didn't load"
      description="It appears when your signal is back. If it doesn't, reload this page."
      style={styles.background}
    />
  );
};

export default MapLoadFailure;

const styles = StyleSheet.create({
  background: { backgroundColor: palette.surfaceMuted },
});

import { BottomSheetBackdrop } from "@gorhom/bottom-sheet";
import { StyleSheet } from "react-native";
import palette from "@assets/palette";

const SheetBackdrop = ({ style, ...backdropProps }) => (
  <BottomSheetBackdrop
    {...backdropProps}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={1}
    accessibilityLabel="Dismiss"
    accessibilityHint="Closes the member's details"
    style={[style, styles.backdrop]}
  />
);

export default SheetBackdrop;

const styles = StyleSheet.create({
  backdrop: { backgroundColor: palette.backdrop },
});

import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import { selectMemberName } from "@redux/selectors/memberSelectors";
import MemberDetails from "./MemberDetails";
import SheetBackdrop from "./SheetBackdrop";

/** The phone's member sheet. It covers its parent while `userId` is not null. */
const MemberSheet = ({ tripId, userId, onClose }) => {
  const insets = useSafeAreaInsets();
  const name = useSelector((state) => selectMemberName(state, tripId, userId));
  const isOpen = Boolean(userId);

  useEffect(() => {
    if (!isOpen || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);
  if (!isOpen) return null;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={name}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        enablePanDownToClose
        topInset={insets.top + metrics.minTargetSize}
        backdropComponent={SheetBackdrop}
        // The default sheet, background and handle are "adjustable" elements that hide the content
        // from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        onClose={onClose}
        style={styles.sheet}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + metrics.gutter }]}>
            <View style={styles.handle} />
            <MemberDetails tripId={tripId} userId={userId} onClose={onClose} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
};

export default MemberSheet;

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: metrics.largeRadius,
    borderTopRightRadius: metrics.largeRadius,
    backgroundColor: palette.surface,
  },
  content: {
    width: "100%",
    maxWidth: metrics.maxContentWidth,
    alignSelf: "center",
    paddingHorizontal: metrics.gutter,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginTop: 10,
    marginBottom: 14,
    borderRadius: metrics.pillRadius,
    backgroundColor: palette.textMuted,
    opacity: 0.35,
  },
});

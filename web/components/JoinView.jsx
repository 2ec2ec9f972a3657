import Smartphone from "lucide-react-native/icons/smartphone";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import Button from "@components/Button";
import JoinForm from "@components/trip/JoinForm";
import { selectLiveTrip } from "@redux/selectors/tripSelectors";
import useAppLink from "../hooks/useAppLink";
import useDocumentTitle from "../hooks/useDocumentTitle";
import useIsWideWindow from "../hooks/useIsWideWindow";
import wideWindowStyles from "../wideWindowStyles";
import InsecureOriginNotice from "./InsecureOriginNotice";
import LiveTripLink from "./LiveTripLink";
import ProductSummary from "./ProductSummary";
import Wordmark from "./Wordmark";

/** The height of the page with the form's illustration, and what a notice above the form adds. */
const PAGE_HEIGHT = 650;
const NOTICE_HEIGHT = 90;

const JoinView = ({ code, onOpenTrip }) => {
  const isWideWindow = useIsWideWindow();
  const liveTrip = useSelector(selectLiveTrip);
  const appLink = useAppLink(code);
  const hasNotice = Boolean(liveTrip) || !window.isSecureContext;
  useDocumentTitle("Join your crew");

  const appButton = (
    <Button
      title="Open in the app"
      icon={Smartphone}
      variant="text"
      size="small"
      role="link"
      {...appLink}
      style={!isWideWindow && styles.topBarButton}
    />
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, isWideWindow && styles.widePage]}
    >
      {isWideWindow && <ProductSummary />}
      <View style={[styles.form, isWideWindow && styles.card]}>
        {!isWideWindow && (
          <View style={styles.topBar}>
            <Wordmark />
            {appButton}
          </View>
        )}
        {liveTrip && <LiveTripLink trip={liveTrip} onPress={() => onOpenTrip(liveTrip)} />}
        {!window.isSecureContext && <InsecureOriginNotice />}
        <JoinForm
          initialCode={code}
          minIllustrationWindowHeight={PAGE_HEIGHT + (hasNotice ? NOTICE_HEIGHT : 0)}
          onJoined={onOpenTrip}
        />
        {isWideWindow && appButton}
      </View>
    </ScrollView>
  );
};

export default JoinView;

const styles = StyleSheet.create({
  page: { flexGrow: 1, flexDirection: "row", justifyContent: "center" },
  widePage: { ...wideWindowStyles.page, gap: "6%" },
  form: {
    flex: 1,
    maxWidth: metrics.maxContentWidth,
    gap: 12,
    padding: metrics.gutter,
    paddingTop: 12,
  },
  card: { ...wideWindowStyles.card, maxWidth: 420, padding: 24, paddingTop: 24, paddingBottom: 12 },
  topBar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
  topBarButton: { backgroundColor: palette.surfaceMuted },
});

import Smartphone from "lucide-react-native/icons/smartphone";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import Button from "@components/Button";
import JoinForm from "@components/trip/JoinForm";
import { selectLiveTrip } from "@redux/selectors/tripSelectors";
import buildAppLink from "../buildAppLink";
import useDocumentTitle from "../hooks/useDocumentTitle";
import useIsWideWindow from "../hooks/useIsWideWindow";
import InsecureOriginNotice from "./InsecureOriginNotice";
import LiveTripLink from "./LiveTripLink";
import ProductSummary from "./ProductSummary";

const JoinView = ({ code, onOpenTrip }) => {
  const isWideWindow = useIsWideWindow();
  const liveTrip = useSelector(selectLiveTrip);
  useDocumentTitle("Join your crew");

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, isWideWindow && styles.widePage]}
    >
      {isWideWindow && <ProductSummary />}
      <View style={[styles.form, isWideWindow && styles.card]}>
        {liveTrip && <LiveTripLink trip={liveTrip} onPress={() => onOpenTrip(liveTrip)} />}
        {!window.isSecureContext && <InsecureOriginNotice />}
        <JoinForm initialCode={code} onJoined={onOpenTrip}>
          <Button
            title="Open in the app"
            icon={Smartphone}
            variant="text"
            size="small"
            role="link"
            href={buildAppLink(code)}
          />
        </JoinForm>
      </View>
    </ScrollView>
  );
};

export default JoinView;

const styles = StyleSheet.create({
  page: { flexGrow: 1, flexDirection: "row", justifyContent: "center" },
  widePage: {
    alignItems: "center",
    gap: "6%",
    padding: metrics.gutter,
    backgroundColor: palette.secondarySurface,
  },
  form: { flex: 1, maxWidth: metrics.maxContentWidth, gap: 12, padding: metrics.gutter },
  card: {
    maxWidth: 420,
    padding: 24,
    paddingBottom: 12,
    borderRadius: 28,
    backgroundColor: palette.surface,
  },
});

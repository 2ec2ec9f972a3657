import ExternalLink from "lucide-react-native/icons/external-link";
import Globe from "lucide-react-native/icons/globe";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import { buildJoinLink } from "@common/joinCode";
import AppText from "@components/AppText";
import Button from "@components/Button";
import { selectLiveTrip } from "@redux/selectors/tripSelectors";
import PanelCard from "./PanelCard";
import usePreview from "./usePreview";

const GuestCard = () => {
  const { serverUrl } = usePreview().services;
  const liveTrip = useSelector(selectLiveTrip);
  const joinLink = liveTrip ? buildJoinLink(serverUrl, liveTrip.code) : `${serverUrl}/`;

  return (
    <PanelCard
      icon={Globe}
      title="Browser guest"
      description="Join as a second person, in a new tab."
    >
      <View style={styles.linkBox}>
        <AppText variant="label" color={palette.textMuted} numberOfLines={1}>
          {joinLink}
        </AppText>
      </View>
      <Button
        title="Open the join page"
        icon={ExternalLink}
        variant="secondary"
        size="small"
        role="link"
        href={joinLink}
        hrefAttrs={{ target: "_blank" }}
      />
    </PanelCard>
  );
};

export default GuestCard;

const styles = StyleSheet.create({
  linkBox: {
    minHeight: metrics.buttonHeight,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: metrics.gutter,
    borderRadius: metrics.radius,
    backgroundColor: palette.surfaceMuted,
  },
});

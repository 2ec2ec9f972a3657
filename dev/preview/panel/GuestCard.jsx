import ExternalLink from "lucide-react-native/icons/external-link";
import Globe from "lucide-react-native/icons/globe";
import { useSelector } from "react-redux";
import { buildJoinLink } from "@common/joinCode";
import Button from "@components/Button";
import { selectLiveTrip } from "@redux/selectors/tripSelectors";
import PanelCard from "./PanelCard";

const GuestCard = () => {
  const liveTrip = useSelector(selectLiveTrip);

  return (
    <PanelCard
      icon={Globe}
      title="Browser guest"
      description={`Join ${liveTrip ? `trip ${liveTrip.code}` : "a trip"} as a second person.`}
    >
      <Button
        title="Open the join page"
        icon={ExternalLink}
        variant="secondary"
        size="small"
        role="link"
        href={liveTrip ? buildJoinLink("", liveTrip.code) : "/"}
        hrefAttrs={{ target: "_blank" }}
      />
    </PanelCard>
  );
};

export default GuestCard;

import { useMemo } from "react";
import palette from "@assets/palette";
import useDialogs from "@hooks/useDialogs";
import AppText from "../AppText";
import getStatusAppearance from "../crew/getStatusAppearance";
import MapMarker from "./MapMarker";
import MarkerFrame from "./MarkerFrame";
import markerMetrics from "./markerMetrics";

const { haloSize, zIndexes } = markerMetrics;

/** Stands for `locatedMembers` who have no room for markers of their own, and lists them on a tap. */
const GroupMarker = ({ locatedMembers, speakerId, onSelect, ...offsetProps }) => {
  const { openMenu } = useDialogs();
  const memberCount = locatedMembers.length;
  const label = `${memberCount} more here`;
  const speakerName = locatedMembers.find(({ member }) => member.userId === speakerId)?.name;
  const isSpeaking = speakerName !== undefined;

  const openMemberMenu = () =>
    openMenu({
      title: label,
      items: locatedMembers
        .map(({ member, name }) => ({
          label: name,
          description: getStatusAppearance(member).label,
          icon: getStatusAppearance(member).icon,
          onPress: () => onSelect(member.userId),
        }))
        .sort((first, second) => first.label.localeCompare(second.label)),
    });

  const icon = useMemo(
    () => (
      <MarkerFrame
        ringColor={palette.primary}
        title={speakerName ?? "More"}
        isSpeaking={isSpeaking}
      >
        <AppText variant="label" allowFontScaling={false}>
          +{memberCount}
        </AppText>
      </MarkerFrame>
    ),
    [isSpeaking, memberCount, speakerName],
  );

  return (
    <MapMarker
      position={locatedMembers[0].fix}
      lineColor={palette.primary}
      anchorY={haloSize / 2}
      zIndex={isSpeaking ? zIndexes.speaker : zIndexes.member}
      label={label}
      isAnimated={isSpeaking}
      onPress={openMemberMenu}
      {...offsetProps}
    >
      {icon}
    </MapMarker>
  );
};

export default GroupMarker;

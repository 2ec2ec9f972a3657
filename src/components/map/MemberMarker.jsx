import { memo, useCallback, useMemo } from "react";
import { MemberStatus } from "@common/protocol";
import getStatusAppearance from "../crew/getStatusAppearance";
import MapMarker from "./MapMarker";
import markerMetrics from "./markerMetrics";
import MemberIcon from "./MemberIcon";

const { haloSize, zIndexes } = markerMetrics;
/** A phone redraws a marker's bitmap for each change of its icon. */
const HEADING_STEP_DEG = 10;

const getDisplayedHeading = ({ headingDeg }) =>
  Number.isFinite(headingDeg) ? Math.round(headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG : null;

/** `ageText` is set once `fix` is stale. `offsetProps` are those of MapMarker. */
const MemberMarker = ({
  member,
  name,
  title,
  fix,
  ageText,
  isSelf,
  isSpeaking,
  onSelect,
  ...offsetProps
}) => {
  const { userId, color, status } = member;
  const appearance = getStatusAppearance(member);
  const isMoving = status === MemberStatus.ON_THE_WAY;
  const headingDeg = isMoving && !ageText ? getDisplayedHeading(fix) : null;
  const restingZIndex = isSelf ? zIndexes.self : zIndexes.member;
  const handlePress = useCallback(() => onSelect(userId), [onSelect, userId]);

  const icon = useMemo(
    () => (
      <MemberIcon
        name={name}
        color={color}
        ringColor={appearance.color}
        badgeIcon={isMoving ? null : appearance.icon}
        headingDeg={headingDeg}
        title={title}
        subtitle={ageText}
        isFaded={status === MemberStatus.OFFLINE}
        isSpeaking={isSpeaking}
      />
    ),
    [ageText, appearance, color, headingDeg, isMoving, isSpeaking, name, status, title],
  );

  return (
    <MapMarker
      position={fix}
      lineColor={color}
      anchorY={haloSize / 2}
      zIndex={isSpeaking ? zIndexes.speaker : restingZIndex}
      label={[title, appearance.label, isSpeaking && "speaking", ageText]
        .filter(Boolean)
        .join(", ")}
      isAnimated={isSpeaking}
      onPress={handlePress}
      {...offsetProps}
    >
      {icon}
    </MapMarker>
  );
};

export default memo(MemberMarker);

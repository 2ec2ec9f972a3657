import { useDeferredValue, useEffect, useRef } from "react";
import { useSelector } from "react-redux";
import useServerTime from "@hooks/useServerTime";
import { selectDestination, selectLocatedMembers } from "@redux/selectors/mapSelectors";
import { selectTrip } from "@redux/selectors/tripSelectors";
import { selectSpeakerId } from "@redux/slices/voiceSlice";
import { formatAge } from "@utils/formatDuration";
import isFixStale from "@utils/isFixStale";
import { getContentBounds, projectNearCamera } from "@utils/map/camera";
import layoutMarkers from "@utils/map/layoutMarkers";
import DestinationMarker from "./DestinationMarker";
import GroupMarker from "./GroupMarker";
import markerMetrics, { estimateMarkerWidth } from "./markerMetrics";
import MemberMarker from "./MemberMarker";

const AGE_UPDATE_INTERVAL_MS = 1000;
const { pinHeight, pinWidth, ringSize } = markerMetrics;

const getTitle = ({ isSelf, name }) => (isSelf ? "You" : name);

const getMemberBox = (locatedMember, camera) => ({
  id: locatedMember.member.userId,
  width: estimateMarkerWidth(getTitle(locatedMember)),
  ...projectNearCamera(locatedMember.fix, camera),
});

const getPinBox = (destination, camera) => {
  const { x, y } = projectNearCamera(destination, camera);
  return { x, y: y - pinHeight + ringSize / 2, width: pinWidth };
};

/** Lays out the markers for `camera`. Only the markers whose own props change render again. */
const TripMarkers = ({ tripId, camera, viewport, onSelectMember }) => {
  // React renders a deferred value in short tasks, even when all 100 members have moved.
  const locatedMembers = useDeferredValue(
    useSelector((state) => selectLocatedMembers(state, tripId)),
  );
  const destination = useSelector((state) => selectDestination(state, tripId));
  const mode = useSelector((state) => selectTrip(state, tripId)?.mode);
  const speakerId = useSelector(selectSpeakerId);
  const serverTime = useServerTime(AGE_UPDATE_INTERVAL_MS);

  const previousOffsetsRef = useRef(new Map());
  const { offsetsById, groupsById } = layoutMarkers({
    markers: locatedMembers.map((locatedMember) => getMemberBox(locatedMember, camera)),
    obstacles: destination ? [getPinBox(destination, camera)] : [],
    visibleBounds: getContentBounds(camera, viewport),
    previousOffsetsById: previousOffsetsRef.current,
  });
  useEffect(() => {
    previousOffsetsRef.current = offsetsById;
  });
  const groupedIds = new Set([...groupsById.values()].flat());

  const renderMarker = (locatedMember) => {
    const { member, fix } = locatedMember;
    const { userId } = member;
    const offset = offsetsById.get(userId);
    const offsetProps = { offsetX: offset?.x, offsetY: offset?.y, zoom: camera.zoom };
    const groupIds = groupsById.get(userId);
    if (groupIds) {
      return (
        <GroupMarker
          key={userId}
          locatedMembers={locatedMembers.filter((other) => groupIds.includes(other.member.userId))}
          speakerId={speakerId}
          onSelect={onSelectMember}
          {...offsetProps}
        />
      );
    }
    if (groupedIds.has(userId)) return null;
    return (
      <MemberMarker
        key={userId}
        title={getTitle(locatedMember)}
        ageText={isFixStale(fix, mode, serverTime) ? formatAge(serverTime - fix.at) : null}
        isSpeaking={userId === speakerId}
        onSelect={onSelectMember}
        {...locatedMember}
        {...offsetProps}
      />
    );
  };

  if (!mode) return null;
  return (
    <>
      {destination && <DestinationMarker destination={destination} zoom={camera.zoom} />}
      {locatedMembers.map(renderMarker)}
    </>
  );
};

export default TripMarkers;

import { useContext, useEffect, useState } from "react";
import ScaleBar from "@components/map/ScaleBar";
import TownPointer from "@components/map/TownPointer";
import selectTownPointers from "@utils/map/selectTownPointers";
import { getMapCamera } from "./createLeafletMap";
import LeafletMapContext from "./LeafletMapContext";

/**
 * Gives a scale and bearings on the overview basemap, which has no roads. `overview` is the result
 * of `addOverviewLayer`.
 */
const OverviewAids = ({ overview: { layer, listTowns }, size, bottomInset }) => {
  const map = useContext(LeafletMapContext);
  const [camera, setCamera] = useState(() => getMapCamera(map));

  useEffect(() => {
    const updateCamera = () => setCamera(getMapCamera(map));
    map.on("moveend", updateCamera);
    layer.on("load", updateCamera);
    return () => {
      map.off("moveend", updateCamera);
      layer.off("load", updateCamera);
    };
  }, [layer, map]);

  return (
    <>
      <ScaleBar camera={camera} bottomInset={bottomInset} />
      {selectTownPointers(listTowns(), camera, size).map((pointer) => (
        <TownPointer key={pointer.town.id} zoom={camera.zoom} {...pointer} />
      ))}
    </>
  );
};

export default OverviewAids;

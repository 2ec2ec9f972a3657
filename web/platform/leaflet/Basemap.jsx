import { useContext, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, Text } from "react-native";
import MapCaption from "@components/map/MapCaption";
import useServices from "@hooks/useServices";
import addGoogleLayer from "./addGoogleLayer";
import addOverviewLayer from "./addOverviewLayer";
import BasemapClient from "./BasemapClient";
import LeafletMapContext from "./LeafletMapContext";
import OverviewAids from "./OverviewAids";

/** Beyond this zoom level, a view of the overview basemap often has no coast or town in it. */
const OVERVIEW_DETAIL_ZOOM = 11;
const LINK_ATTRIBUTES = { target: "_blank", rel: "noreferrer" };

/** Adds the basemap that the server names to the map, and shows its attribution. */
const Basemap = ({ size, attributionInset, onDetailZoomChange }) => {
  const map = useContext(LeafletMapContext);
  const { crashReporter, network, serverUrl } = useServices();
  const [provider, setProvider] = useState(null);
  const [overview, setOverview] = useState(null);
  const [copyright, setCopyright] = useState("");
  const [isAvailable, setIsAvailable] = useState(true);
  const reportDetailZoom = useEffectEvent(onDetailZoomChange);

  useEffect(() => {
    const client = new BasemapClient({ network, onAvailabilityChange: setIsAvailable });
    const onError = (error) => !client.isDisposed && crashReporter.captureException(error);
    const loadBasemap = async () => {
      const basemap = await client.sendRequest({ url: `${serverUrl}/basemap` });
      setProvider(basemap.provider);
      if (basemap.provider === "google") {
        await addGoogleLayer({ map, client, basemap, onCopyrightChange: setCopyright, onError });
      } else {
        reportDetailZoom(OVERVIEW_DETAIL_ZOOM);
        setOverview(addOverviewLayer({ map, client, basemap, serverUrl }));
      }
    };
    loadBasemap().catch(onError);
    return () => client.dispose();
  }, [crashReporter, map, network, serverUrl]);

  if (!provider && isAvailable) return null;
  return (
    <>
      {overview && isAvailable && (
        <OverviewAids overview={overview} size={size} bottomInset={attributionInset} />
      )}
      <MapCaption bottomInset={attributionInset}>
        {!isAvailable && <Text style={styles.emphasis}>Map unavailable{provider && " · "}</Text>}
        {provider === "google" && (
          <>
            <Text style={styles.emphasis}>Google Maps</Text> {copyright}
          </>
        )}
        {provider === "overview" && (
          <>
            <Text
              href="https://www.openstreetmap.org/copyright"
              hrefAttrs={LINK_ATTRIBUTES}
              style={styles.link}
            >
              © OpenStreetMap
            </Text>
            {" · GeoNames"}
            {isAvailable && " · Natural Earth"}
          </>
        )}
      </MapCaption>
    </>
  );
};

export default Basemap;

const styles = StyleSheet.create({
  emphasis: { fontWeight: "500" },
  link: { textDecorationLine: "underline" },
});

import { createContext } from "react";

/** The Leaflet map, for its markers and lines. */
const LeafletMapContext = createContext(null);

export default LeafletMapContext;

.map-marker.leaflet-marker-icon {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  border-radius: 50%;
  outline-offset: 2px;
}

.map-marker > div {
  flex: none;
}

/* The transparent area around an avatar must not take the taps on a neighboring marker. */
.map-marker * {
  pointer-events: none;
}

/* Leaflet gives every svg element in the map a z-index. */
.leaflet-map-pane .map-marker svg {
  z-index: auto;
}

.map-marker.leaflet-interactive [dir] {
  pointer-events: auto;
}

.map-marker.leaflet-interactive:active {
  opacity: var(--pressed-opacity);
}

.leaflet-container:focus-visible {
  outline-offset: -2px;
}

div.leaflet-container {
  flex: 1;
  background: none;
}

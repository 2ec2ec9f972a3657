import { createElement, useEffect, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";

// Replaces react-native-maps in Jest. Each component renders a View with its props.

export const PROVIDER_GOOGLE = "google";

/** Records the native commands. A marker's commands receive its accessibility label first. */
export const nativeCommands = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  redraw: jest.fn(),
  setCoordinates: jest.fn(),
};

export const Marker = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => ({
    redraw: () => nativeCommands.redraw(props.accessibilityLabel),
    setCoordinates: (latLng) => nativeCommands.setCoordinates(props.accessibilityLabel, latLng),
  }));
  return createElement(View, props);
};

export const Polyline = (props) => createElement(View, { testID: "native-polyline", ...props });

/** Like the library's MapView, it renders `children` only after `onMapReady`. */
const MapView = ({ ref, children, ...props }) => {
  const cameraRef = useRef(props.initialCamera);
  const [isReady, setIsReady] = useState(false);
  const createCameraCommand =
    (name) =>
    (camera, ...options) => {
      cameraRef.current = camera;
      nativeCommands[name](camera, ...options);
    };
  useImperativeHandle(ref, () => ({
    getCamera: async () => cameraRef.current,
    animateCamera: createCameraCommand("animateCamera"),
    setCamera: createCameraCommand("setCamera"),
  }));
  useEffect(() => {
    if (isReady) props.onMapReady();
    else setIsReady(true);
  }, [isReady]);
  return createElement(View, { testID: "native-map", ...props }, isReady ? children : null);
};

export default MapView;

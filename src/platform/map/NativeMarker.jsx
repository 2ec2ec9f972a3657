import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform, View } from "react-native";
import { Marker } from "react-native-maps";
import { toLatLng } from "./coordinates";

const REDRAW_INTERVAL_MS = 50;

/** The SDK draws a marker as a bitmap of its children, which is updated only on request. */
const NativeMarker = ({
  ref,
  initialPosition,
  anchorY,
  zIndex,
  label,
  isAnimated = false,
  onPress,
  children,
}) => {
  const markerRef = useRef(null);
  const positionRef = useRef(initialPosition);
  const [height, setHeight] = useState(0);

  useImperativeHandle(
    ref,
    () => ({
      setPosition(position) {
        positionRef.current = position;
        markerRef.current.setCoordinates(toLatLng(position));
      },
    }),
    [],
  );

  useEffect(() => {
    if (height > 0) markerRef.current.redraw();
  }, [children, height]);

  // Android's `tracksViewChanges` follows only layout changes, not animated styles.
  useEffect(() => {
    if (!isAnimated || Platform.OS !== "android") return undefined;
    const timerId = setInterval(() => markerRef.current?.redraw(), REDRAW_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isAnimated]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(positionRef.current)}
      anchor={{ x: 0.5, y: height > 0 ? anchorY / height : 0.5 }}
      zIndex={zIndex}
      tracksViewChanges={isAnimated || height === 0}
      accessible={Boolean(label)}
      accessibilityRole={onPress ? "button" : "image"}
      accessibilityLabel={label}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </Marker>
  );
};

export default NativeMarker;

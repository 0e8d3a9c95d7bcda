import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Circle, Marker } from "react-native-maps";

import { colors } from "../styles/theme";
import { convertToLatLng, getKmPerLongitudeDegree, getViewportSpans } from "../utils/geo";

const ANIMATION_MS = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function readPosition({ nativeEvent: { coordinate } }) {
  return { lat: coordinate.latitude, lng: coordinate.longitude };
}

function buildRegion(viewport) {
  const { latSpan, lngSpan } = getViewportSpans(viewport);
  return { ...convertToLatLng(viewport), latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

/**
 * Draws a map; it looks nothing up. Positions are `{lat, lng}`.
 *
 * `viewport` and `circle` also have `radiusKm`; the map moves whenever `viewport` changes. `pin` is
 * one location, draggable with `onMovePin`. `markers` are `{id, lat, lng, content, zIndex}`.
 * `onChangeScale` receives the points per km whenever the map comes to rest.
 * Without `isInteractive` the map does not pan or zoom, so that the screen around it can scroll.
 */
export default function NativeMap({
  viewport: { lat, lng, radiusKm },
  circle,
  pin,
  markers = [],
  isInteractive = false,
  onPress,
  onMovePin,
  onPressMarker,
  onChangeScale,
}) {
  const mapRef = useRef(null);
  const widthRef = useRef(0);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current.animateToRegion(buildRegion({ lat, lng, radiusKm }), ANIMATION_MS);
  }, [isReady, lat, lng, radiusKm]);

  function handlePress(event) {
    // A press on a marker also reaches the map.
    if (event.nativeEvent.action !== "marker-press") onPress?.(readPosition(event));
  }

  function reportScale({ latitude, longitudeDelta }) {
    onChangeScale?.(widthRef.current / (longitudeDelta * getKmPerLongitudeDegree(latitude)));
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={buildRegion({ lat, lng, radiusKm })}
      userInterfaceStyle="light"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      onRegionChangeComplete={reportScale}
      onPress={handlePress}
      onPoiClick={handlePress}
    >
      {circle && (
        <Circle
          center={convertToLatLng(circle)}
          radius={circle.radiusKm * 1000}
          strokeWidth={2}
          strokeColor={colors.primary}
          fillColor={colors.mapArea}
        />
      )}
      {pin && (
        <Marker
          coordinate={convertToLatLng(pin)}
          pinColor={colors.primary}
          draggable={Boolean(onMovePin)}
          onDragEnd={(event) => onMovePin(readPosition(event))}
        />
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={convertToLatLng(marker)}
          anchor={CENTER_ANCHOR}
          zIndex={marker.zIndex}
          stopPropagation
          onPress={() => onPressMarker?.(marker.id)}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}

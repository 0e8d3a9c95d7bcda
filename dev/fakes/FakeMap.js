import Ionicons from "@expo/vector-icons/Ionicons";
import { useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, Path, Pattern, Rect } from "react-native-svg";

import { colors } from "../../src/styles/theme";
import { getViewportSpans, KM_PER_LATITUDE_DEGREE } from "../../src/utils/geo";

const PIN_SIZE = 40;
const MARKER_WIDTH = 120;

function createProjection(viewport, { width, height }) {
  const { latSpan, lngSpan } = getViewportSpans(viewport);
  const size = Math.min(width, height);
  return {
    pixelsPerKm: size / latSpan / KM_PER_LATITUDE_DEGREE,
    project: ({ lat, lng }) => ({
      x: width / 2 + ((lng - viewport.lng) / lngSpan) * size,
      y: height / 2 - ((lat - viewport.lat) / latSpan) * size,
    }),
    unproject: ({ x, y }) => ({
      lat: viewport.lat - ((y - height / 2) / size) * latSpan,
      lng: viewport.lng + ((x - width / 2) / size) * lngSpan,
    }),
  };
}

function DraggablePin({ point, onDrop }) {
  const [drag, setDrag] = useState(null);
  const x = point.x + (drag?.dx ?? 0);
  const y = point.y + (drag?.dy ?? 0);
  return (
    <View
      style={[styles.overlay, { left: x - PIN_SIZE / 2, top: y - PIN_SIZE }]}
      onStartShouldSetResponder={() => Boolean(onDrop)}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => setDrag({ pageX, pageY })}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) =>
        setDrag({ ...drag, dx: pageX - drag.pageX, dy: pageY - drag.pageY })
      }
      onResponderRelease={() => {
        setDrag(null);
        onDrop({ x, y });
      }}
    >
      <Ionicons name="location" size={PIN_SIZE} color={colors.primary} />
    </View>
  );
}

/**
 * A drawn street grid with the props of src/services/NativeMap.js. A test calls
 * `fireEvent(getByTestId("map"), "press" | "movePin", {lat, lng})`.
 */
export default function FakeMap(props) {
  const {
    viewport,
    circle,
    pin,
    markers = [],
    onPress,
    onMovePin,
    onPressMarker,
    onChangeScale,
  } = props;
  const [layout, setLayout] = useState({ width: 358, height: 170 });
  const { pixelsPerKm, project, unproject } = createProjection(viewport, layout);
  const center = circle && project(circle);

  useEffect(() => {
    onChangeScale?.(pixelsPerKm);
  }, [onChangeScale, pixelsPerKm]);

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      <View
        onStartShouldSetResponder={() => Boolean(onPress)}
        onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
          onPress(unproject({ x: locationX, y: locationY }))
        }
      >
        <Svg width={layout.width} height={layout.height}>
          <Defs>
            <Pattern
              id="streets"
              width={40}
              height={40}
              patternUnits="userSpaceOnUse"
              patternTransform="rotate(-24)"
            >
              <Path d="M0 20H40M20 0V40" stroke={colors.card} strokeWidth={6} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#streets)" />
          {circle && (
            <Circle
              cx={center.x}
              cy={center.y}
              r={circle.radiusKm * pixelsPerKm}
              fill={colors.mapArea}
              stroke={colors.primary}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
      {pin && (
        <DraggablePin
          point={project(pin)}
          onDrop={onMovePin && ((point) => onMovePin(unproject(point)))}
        />
      )}
      {markers.map((marker) => {
        const { x, y } = project(marker);
        const position = { left: x - MARKER_WIDTH / 2, top: y - 14, zIndex: marker.zIndex };
        return (
          <View key={marker.id} style={[styles.overlay, styles.marker, position]}>
            <Pressable
              accessibilityRole={onPressMarker && "button"}
              onPress={() => onPressMarker?.(marker.id)}
            >
              {marker.content}
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute" },
  marker: { width: MARKER_WIDTH, alignItems: "center", pointerEvents: "box-none" },
});

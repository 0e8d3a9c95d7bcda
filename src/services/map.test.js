import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { map } from "./map";

const mockAnimateToRegion = jest.fn();

jest.mock("expo-constants", () => ({
  ExecutionEnvironment: { StoreClient: "storeClient" },
  executionEnvironment: "standalone",
  expoConfig: { extra: { hasAndroidMapsKey: false } },
}));
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  const Circle = (props) => <View testID="circle" {...props} />;
  const Marker = (props) => <View testID="marker" {...props} />;
  return { __esModule: true, default: MapView, Circle, Marker };
});

const VIEWPORT = { lat: -34.58, lng: -58.43, radiusKm: 1.5 };
const coordinate = { latitude: -34.6, longitude: -58.4 };

test("is unavailable only in an Android build without a Maps key", () => {
  expect(map.isAvailable).toBe(Platform.select({ ios: true, android: false }));
});

test("builds a directions URL for the platform's maps app", () => {
  expect(map.buildDirectionsUrl("Peña 20 & 22")).toBe(
    Platform.select({
      ios: "https://maps.apple.com/?daddr=Pe%C3%B1a%2020%20%26%2022",
      android: "https://www.google.com/maps/dir/?api=1&destination=Pe%C3%B1a%2020%20%26%2022",
    }),
  );
});

test("passes the circle's radius in metres", () => {
  render(<map.View viewport={VIEWPORT} circle={VIEWPORT} />);

  expect(screen.getByTestId("circle").props.radius).toBe(1500);
});

test("reports where the pin was dropped", () => {
  const onMovePin = jest.fn();
  render(<map.View viewport={VIEWPORT} pin={VIEWPORT} onMovePin={onMovePin} />);

  fireEvent(screen.getByTestId("marker"), "dragEnd", { nativeEvent: { coordinate } });

  expect(onMovePin).toHaveBeenCalledWith({ lat: -34.6, lng: -58.4 });
});

test("does not report a marker's press as a press on the map", () => {
  const onPress = jest.fn();
  render(<map.View viewport={VIEWPORT} onPress={onPress} />);

  fireEvent.press(screen.getByTestId("map"), {
    nativeEvent: { coordinate, action: "marker-press" },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test("reports its scale in points per km", () => {
  const onChangeScale = jest.fn();
  render(<map.View viewport={VIEWPORT} onChangeScale={onChangeScale} />);
  fireEvent(screen.getByTestId("map"), "layout", { nativeEvent: { layout: { width: 278 } } });

  fireEvent(screen.getByTestId("map"), "regionChangeComplete", {
    latitude: -60,
    longitudeDelta: 0.1,
  });

  expect(onChangeScale.mock.lastCall[0]).toBeCloseTo(50);
});

test("moves to a new viewport once the map is ready", () => {
  render(<map.View viewport={VIEWPORT} />);
  fireEvent(screen.getByTestId("map"), "mapReady");

  screen.rerender(<map.View viewport={{ ...VIEWPORT, lat: -31 }} />);

  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: -31, longitude: -58.43 });
});

import { getCenterOfBounds, getDistance } from "geolib";

export const KM_PER_LATITUDE_DEGREE = 111.2;
const VIEWPORT_MARGIN = 1.15;
const STREET_VIEWPORT_KM = 0.25;
const NEIGHBOURHOOD_VIEWPORT_KM = 1.5;

export const convertToLatLng = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export function measureMeters(first, second) {
  return getDistance(convertToLatLng(first), convertToLatLng(second));
}

export function isPreciselyLocated({ lat, locationPrecision }) {
  return lat != null && locationPrecision !== "locality";
}

export function getKmPerLongitudeDegree(lat) {
  return KM_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Returns the degrees that a map must show to contain a circle, with a margin. */
export function getViewportSpans({ lat, radiusKm }) {
  const spanKm = 2 * radiusKm * VIEWPORT_MARGIN;
  return {
    latSpan: spanKm / KM_PER_LATITUDE_DEGREE,
    lngSpan: spanKm / getKmPerLongitudeDegree(lat),
  };
}

export function buildPinViewport({ lat, lng }, precision) {
  const radiusKm = precision === "locality" ? NEIGHBOURHOOD_VIEWPORT_KM : STREET_VIEWPORT_KM;
  return { lat, lng, radiusKm };
}

/** Returns the circle `{lat, lng, radiusKm}` around one or more `positions`. */
export function buildViewport(positions) {
  const { latitude: lat, longitude: lng } = getCenterOfBounds(positions.map(convertToLatLng));
  const distancesKm = positions.map((position) => measureMeters({ lat, lng }, position) / 1000);
  return { lat, lng, radiusKm: Math.max(STREET_VIEWPORT_KM, ...distancesKm) * VIEWPORT_MARGIN };
}

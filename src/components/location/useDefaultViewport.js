import { useProperties } from "../../api/properties";
import { useAgency } from "../../stores/session";

const CITY_VIEWPORT_KM = 5;
const CAPITALS = {
  AR: { lat: -34.604, lng: -58.43 },
  UY: { lat: -34.89, lng: -56.165 },
  CL: { lat: -33.44, lng: -70.64 },
  PY: { lat: -25.29, lng: -57.6 },
};

/** Where a map starts when it has nothing to show: the latest located property, or the capital. */
export default function useDefaultViewport() {
  const { country } = useAgency();
  const { items } = useProperties({ hasLocation: true, limit: 1 });
  const { lat, lng } = items[0] ?? CAPITALS[country];
  return { lat, lng, radiusKm: CITY_VIEWPORT_KM };
}

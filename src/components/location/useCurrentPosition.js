import { useState } from "react";

import { useServices } from "../../services/ServicesContext";

/** `locate` calls `onLocated(position, accuracyMeters)`. Show `status` with PositionNotice. */
export default function useCurrentPosition(onLocated) {
  const { location } = useServices();
  const [status, setStatus] = useState("idle");

  async function locate() {
    setStatus("locating");
    const result = await location.getCurrentPosition();
    setStatus(result.status);
    if (result.status === "located") onLocated(result.position, result.accuracyMeters);
  }

  return { status, isLocating: status === "locating", locate };
}

import { useEffect, useRef, useState } from "react";
import { useWatch } from "react-hook-form";

import useAddressLookup from "../../../components/location/useAddressLookup";
import { isPreciselyLocated } from "../../../utils/geo";
import { matchesSearchQuery } from "../../../utils/matchesSearchQuery";
import { joinParts } from "../../../utils/text";

/** Puts `zone` before any city in `address`: the geocoder reads the most specific place first. */
function buildLookupText(address, zone) {
  const [street, ...places] = address.split(",").map((part) => part.trim());
  const isRepeated = matchesSearchQuery(places, zone);
  return street && joinParts([street, !isRepeated && zone.trim(), ...places], ", ");
}

function readPin({ lat, lng, locationPrecision }) {
  return lat == null ? null : { lat, lng, precision: locationPrecision };
}

function writePin(form, pin, options) {
  form.setValue("lat", pin?.lat ?? null, options);
  form.setValue("lng", pin?.lng ?? null, options);
  form.setValue("locationPrecision", pin?.precision ?? null, options);
}

/**
 * Keeps the form's position on its address until the agent places the pin. It belongs to the whole
 * form, so that an answer that arrives during a later step still counts.
 */
export default function usePropertyPin(form, { enabled = true } = {}) {
  const [initialValues] = useState(() => ({ ...form.getValues() }));
  // Null if the agent removed the pin.
  const [placedPin, setPlacedPin] = useState(undefined);
  const isPlaced = placedPin !== undefined || isPreciselyLocated(initialValues);
  const [filledZone, setFilledZone] = useState("");
  const hasTypedZoneRef = useRef(false);
  const [address, zone, lat, lng, locationPrecision] = useWatch({
    control: form.control,
    name: ["address", "zone", "lat", "lng", "locationPrecision"],
  });
  const typedZone = zone === filledZone ? "" : zone;
  const isUnchanged = address === initialValues.address && zone === initialValues.zone;
  const needsLookup = enabled && (!isUnchanged || initialValues.lat == null);
  const lookup = useAddressLookup(needsLookup ? buildLookupText(address, typedZone) : "");
  const { answer } = lookup;
  const suggestedZone = (placedPin?.label ? placedPin.zone : answer?.zone) ?? "";

  // While there is no answer, the position of the previous address must not be saved.
  useEffect(() => {
    if (!isPlaced) writePin(form, answer ?? readPin(initialValues));
  }, [form, isPlaced, answer, initialValues]);

  useEffect(() => {
    hasTypedZoneRef.current ||= Boolean(typedZone);
    if (hasTypedZoneRef.current) return;
    setFilledZone(suggestedZone);
    form.setValue("zone", suggestedZone);
  }, [form, suggestedZone, typedZone]);

  function placePin(pin) {
    setPlacedPin(pin);
    writePin(form, pin && { precision: "exact", ...pin }, { shouldDirty: true });
  }

  return { pin: readPin({ lat, lng, locationPrecision }), isPlaced, placePin, lookup };
}

import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import PickerInput from "../forms/PickerInput";
import AreaSheet from "./AreaSheet";
import MapCard from "./MapCard";
import useDistanceText from "./useDistanceText";

const FIELD_NAMES = ["centerLat", "centerLng", "radiusKm"];

/** Edits an interest's `centerLat`, `centerLng` and `radiusKm`, each named after `prefix`. */
export default function AreaField({ form, prefix = "", hint, initialLabel }) {
  const { t } = useTranslation();
  const { formatArea } = useDistanceText();
  const [isOpen, setIsOpen] = useState(false);
  // The interest stores no name for its center.
  const [label, setLabel] = useState(initialLabel);
  const names = FIELD_NAMES.map((name) => prefix + name);
  const [lat, lng, radiusKm] = useWatch({ control: form.control, name: names });
  const area = radiusKm ? { lat, lng, radiusKm, label } : null;

  function setArea(newArea) {
    const values = [newArea?.lat, newArea?.lng, newArea?.radiusKm];
    names.forEach((name, index) => {
      form.setValue(name, values[index] ?? null, { shouldDirty: true });
    });
    setLabel(newArea?.label);
  }

  return (
    <>
      <PickerInput
        label={t("search.area.title")}
        text={area && formatArea(area)}
        placeholder={t("search.area.none")}
        hint={hint}
        icon="map-outline"
        onPress={() => setIsOpen(true)}
        onClear={() => setArea(null)}
      />
      {area && (
        <MapCard
          label={t("search.area.edit")}
          viewport={area}
          circle={area}
          onOpen={() => setIsOpen(true)}
        />
      )}
      {isOpen && <AreaSheet area={area} onApply={setArea} onClose={() => setIsOpen(false)} />}
    </>
  );
}

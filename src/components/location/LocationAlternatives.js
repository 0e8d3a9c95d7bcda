import { useTranslation } from "react-i18next";

import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import FieldFrame from "../forms/FieldFrame";

/** The other places that a geocoded text may mean. */
export default function LocationAlternatives({ locations = [], onSelect }) {
  const { t } = useTranslation();
  if (locations.length === 0) return null;

  return (
    <FieldFrame label={t("search.lookup.alternatives")}>
      <ChipRow wrap>
        {locations.map((location) => (
          <Chip
            key={`${location.lat},${location.lng}`}
            icon="location-outline"
            label={location.label}
            onPress={() => onSelect(location)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

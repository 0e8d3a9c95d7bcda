import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useZones } from "../../../api/interests";
import Chip from "../../../components/common/Chip";
import ChipRow from "../../../components/common/ChipRow";
import FieldRow from "../../../components/forms/FieldRow";
import TextField from "../../../components/forms/TextField";
import { matchesSearchQuery } from "../../../utils/matchesSearchQuery";

const MAX_SUGGESTION_COUNT = 5;

export default function LocationFields({ form }) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const zone = useWatch({ control, name: "zone" });
  // Matching compares zone names, so the agency's existing spellings are offered.
  const { items: zones } = useZones();
  const suggestions =
    zone && !zones.includes(zone)
      ? zones.filter((name) => matchesSearchQuery([name], zone)).slice(0, MAX_SUGGESTION_COUNT)
      : [];

  return (
    <>
      <TextField
        control={control}
        name="address"
        type="name"
        label={t("properties.fields.address")}
        placeholder={t("properties.fields.addressPlaceholder")}
        maxLength={200}
        required
      />
      <FieldRow>
        <TextField
          control={control}
          name="zone"
          type="name"
          label={t("properties.fields.zone")}
          maxLength={200}
        />
        <TextField
          control={control}
          name="unitNumber"
          type="code"
          label={t("properties.fields.unitNumber")}
          placeholder={t("properties.fields.unitNumberHint")}
          maxLength={200}
        />
      </FieldRow>
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((name) => (
            <Chip
              key={name}
              icon="location-outline"
              label={name}
              onPress={() => setValue("zone", name, { shouldDirty: true })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

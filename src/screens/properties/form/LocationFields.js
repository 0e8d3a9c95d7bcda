import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useZones } from "../../../api/interests";
import Chip from "../../../components/common/Chip";
import ChipRow from "../../../components/common/ChipRow";
import FieldRow from "../../../components/forms/FieldRow";
import TextField from "../../../components/forms/TextField";
import CurrentPositionButton from "../../../components/location/CurrentPositionButton";
import PositionNotice from "../../../components/location/PositionNotice";
import useCurrentPosition from "../../../components/location/useCurrentPosition";
import { matchesSearchQuery } from "../../../utils/matchesSearchQuery";
import PinField from "./PinField";

const MAX_SUGGESTION_COUNT = 5;
// A phone that shares only its approximate location is off by more than this.
const MAX_EXACT_ACCURACY_METERS = 100;

export default function LocationFields({ form, propertyPin }) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const zone = useWatch({ control, name: "zone" });
  // Matching compares zone names, so the agency's existing spellings are offered.
  const { items: zones } = useZones();
  const suggestions =
    zone && !zones.includes(zone)
      ? zones.filter((name) => matchesSearchQuery([name], zone)).slice(0, MAX_SUGGESTION_COUNT)
      : [];
  const currentPosition = useCurrentPosition((position, accuracyMeters) => {
    const precision = accuracyMeters > MAX_EXACT_ACCURACY_METERS ? "locality" : "exact";
    propertyPin.placePin({ ...position, precision });
  });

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
        right={<CurrentPositionButton currentPosition={currentPosition} />}
      />
      <PositionNotice currentPosition={currentPosition} />
      <PinField propertyPin={propertyPin} />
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

import { useTranslation } from "react-i18next";

import AmountField from "../../../components/forms/AmountField";
import FieldRow from "../../../components/forms/FieldRow";
import NumberField from "../../../components/forms/NumberField";
import TextField from "../../../components/forms/TextField";
import MemberPickerField from "../../../components/records/MemberPickerField";

const COUNT_FIELD_NAMES = ["rooms", "bedroomCount", "bathroomCount"];

export const FEATURE_FIELD_NAMES = [
  ...COUNT_FIELD_NAMES,
  "buildingFee",
  "buildingFeeCurrency",
  "description",
  "agentId",
];

export default function FeatureFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        {COUNT_FIELD_NAMES.map((name) => (
          <NumberField
            key={name}
            control={control}
            name={name}
            label={t(`properties.fields.${name}`)}
            integer
            max={1000}
          />
        ))}
      </FieldRow>
      <AmountField
        control={control}
        name="buildingFee"
        currencyName="buildingFeeCurrency"
        label={t("properties.fields.buildingFee")}
        allowZero
      />
      <TextField
        control={control}
        name="description"
        label={t("properties.fields.description")}
        placeholder={t("properties.fields.descriptionPlaceholder")}
        maxLength={10000}
        multiline
      />
      <MemberPickerField control={control} name="agentId" label={t("properties.fields.agent")} />
    </>
  );
}

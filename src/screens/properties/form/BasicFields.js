import { useTranslation } from "react-i18next";

import AmountField from "../../../components/forms/AmountField";
import ChipsField from "../../../components/forms/ChipsField";
import FieldRow from "../../../components/forms/FieldRow";
import NumberField from "../../../components/forms/NumberField";
import SegmentedField from "../../../components/forms/SegmentedField";
import SwitchField from "../../../components/forms/SwitchField";
import ClientPickerField from "../../../components/records/ClientPickerField";
import { buildOptions } from "../../../i18n/buildOptions";
import { OPERATIONS, PROPERTY_TYPES } from "../../../utils/properties";
import LocationFields from "./LocationFields";

const STATUSES_WITH_OPTIONAL_PRICE = ["appraisal", "withdrawn"];

/** `property` is the record being edited, if any. */
export default function BasicFields({ form, property, propertyPin }) {
  const { t } = useTranslation();
  const { control } = form;
  const isPriceOptional = STATUSES_WITH_OPTIONAL_PRICE.includes(property?.status);
  const missingPriceError = property ? "required" : t("properties.form.priceOrAppraisal");

  return (
    <>
      <SegmentedField
        control={control}
        name="operation"
        label={t("properties.fields.operation")}
        options={buildOptions(t, "common.operations", OPERATIONS)}
      />
      <ChipsField
        control={control}
        name="type"
        wrap={false}
        options={buildOptions(t, "common.propertyTypes", PROPERTY_TYPES)}
      />
      <LocationFields form={form} propertyPin={propertyPin} />
      <AmountField
        control={control}
        name="price"
        currencyName="currency"
        label={t("properties.fields.price")}
        validate={(price, values) =>
          price !== null || values.isAppraisal || isPriceOptional || missingPriceError
        }
      />
      <FieldRow>
        <NumberField control={control} name="coveredM2" label={t("properties.fields.coveredM2")} />
        <NumberField control={control} name="totalM2" label={t("properties.fields.totalM2")} />
      </FieldRow>
      <ClientPickerField
        control={control}
        name="ownerClientId"
        label={t("properties.fields.owner")}
        placeholder={t("properties.fields.ownerPlaceholder")}
        newClientRole="owner"
      />
      {!property && (
        <SwitchField
          control={control}
          name="isAppraisal"
          label={t("properties.fields.isAppraisal")}
          hint={t("properties.fields.isAppraisalHint")}
          rules={{ deps: ["price"] }}
        />
      )}
    </>
  );
}

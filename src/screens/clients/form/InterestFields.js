import { useTranslation } from "react-i18next";

import AmountField from "../../../components/forms/AmountField";
import ChipsField from "../../../components/forms/ChipsField";
import FieldRow from "../../../components/forms/FieldRow";
import NumberField from "../../../components/forms/NumberField";
import SegmentedField from "../../../components/forms/SegmentedField";
import { buildOptions } from "../../../i18n/buildOptions";
import { useAgency } from "../../../stores/session";
import { getDefaultCurrency, OPERATIONS, PROPERTY_TYPES } from "../../../utils/properties";
import InterestZoneFields from "./InterestZoneFields";

/** The criteria of one interest. `prefix` locates it in a larger form, as in "interests.0.". */
export default function InterestFields({ form, prefix = "" }) {
  const { t } = useTranslation();
  const agency = useAgency();
  const getValue = (name) => form.getValues(prefix + name);
  const getFieldProps = (name) => ({
    control: form.control,
    name: prefix + name,
    label: t(`clients.interest.${name}`),
  });

  // A typed price keeps its currency, since changing it would change the amount's meaning.
  function applyDefaultCurrency() {
    if (getValue("minPrice") !== null || getValue("maxPrice") !== null) return;
    form.setValue(`${prefix}currency`, getDefaultCurrency(agency, getValue("operation")));
  }

  const validateMaxPrice = (maxPrice) =>
    maxPrice === null || !(maxPrice < getValue("minPrice")) || "max_below_min";

  return (
    <>
      <SegmentedField
        {...getFieldProps("operation")}
        options={buildOptions(t, "common.operations", OPERATIONS)}
        rules={{ onChange: applyDefaultCurrency }}
      />
      <ChipsField
        {...getFieldProps("types")}
        multiple
        hint={t("clients.interest.typesHint")}
        options={buildOptions(t, "common.propertyTypes", PROPERTY_TYPES)}
      />
      <AmountField {...getFieldProps("minPrice")} allowZero currencyName={`${prefix}currency`} />
      <AmountField
        {...getFieldProps("maxPrice")}
        currencyName={`${prefix}currency`}
        hint={t("clients.interest.currencyHint")}
        validate={validateMaxPrice}
      />
      <FieldRow>
        <NumberField {...getFieldProps("minRooms")} integer />
        <NumberField {...getFieldProps("minBedrooms")} integer />
      </FieldRow>
      <NumberField {...getFieldProps("minCoveredM2")} />
      <InterestZoneFields form={form} prefix={prefix} />
    </>
  );
}

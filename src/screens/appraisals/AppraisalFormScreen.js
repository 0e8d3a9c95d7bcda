import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppraisal, useCreateAppraisal, useUpdateAppraisal } from "../../api/appraisals";
import { useProperty } from "../../api/properties";
import AppText from "../../components/common/AppText";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import FieldRow from "../../components/forms/FieldRow";
import FormScreen from "../../components/forms/FormScreen";
import NumberField from "../../components/forms/NumberField";
import PercentageField from "../../components/forms/PercentageField";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import useSubmit from "../../components/forms/useSubmit";
import useFormatters from "../../i18n/useFormatters";
import { useAgency } from "../../stores/session";
import { spacing } from "../../styles/theme";
import { computeSuggestedValue, getAreaField } from "../../utils/appraisals";
import { buildCurrencyOptions } from "../../utils/money";
import { buildAppraisalBody, buildAppraisalFormValues } from "./form/appraisalValues";
import { validateArea } from "./form/ComparableCard";
import ComparableFields from "./form/ComparableFields";

/** In the header, so that it stays visible above the keyboard. */
function LiveValue({ control }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const values = useWatch({ control });
  const value = computeSuggestedValue(values);
  return (
    <View accessible accessibilityLiveRegion="polite" style={styles.liveValue}>
      <AppText color="headerSecondaryText">{t("appraisals.suggestedValue")}</AppText>
      <AppText variant="title" color="inverseText" tabular maxFontSizeMultiplier={1.2}>
        {value === null ? "—" : formatMoney(value, values.currency)}
      </AppText>
    </View>
  );
}

function CurrencyField({ control }) {
  const { t } = useTranslation();
  const { enabledCurrencies } = useAgency();
  const [comparables, currency] = useWatch({ control, name: ["comparables", "currency"] });
  // Prices are never converted, so another currency would mislabel those that came from stock.
  const isLocked = comparables.some(({ isFromStock }) => isFromStock);
  const currencies = [...new Set([...enabledCurrencies, currency])];
  return (
    <SelectField
      required
      control={control}
      name="currency"
      label={t("common.form.currency")}
      hint={isLocked ? t("appraisals.fields.currencyHint") : undefined}
      disabled={isLocked}
      options={buildCurrencyOptions(currencies)}
    />
  );
}

function AppraisalForm({ title, property, appraisal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const agency = useAgency();
  const { getToday } = useFormatters();
  const createAppraisal = useCreateAppraisal();
  const updateAppraisal = useUpdateAppraisal();
  const [original] = useState(appraisal);
  const form = useForm({ defaultValues: buildAppraisalFormValues(agency, property, original) });
  const { control } = form;

  function saveAppraisal(values) {
    const body = buildAppraisalBody(values);
    if (original) return updateAppraisal(property, original, body);
    return createAppraisal(property, { ...body, date: getToday() });
  }

  const submit = useSubmit(form, saveAppraisal, {
    successMessage: t("appraisals.saved"),
    onSuccess: ({ id }) =>
      original ? navigation.goBack() : navigation.replace("AppraisalDetail", { appraisalId: id }),
  });

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={property.address}
      headerContent={<LiveValue control={control} />}
      onSubmit={submit}
    >
      <FieldRow>
        <NumberField
          required
          control={control}
          name="areaM2"
          label={t(`properties.fields.${getAreaField(property)}`)}
          hint={t("appraisals.fields.areaHint")}
          validate={validateArea}
        />
        <CurrencyField control={control} />
      </FieldRow>
      <ComparableFields control={control} property={property} />
      <PercentageField
        min={-99.99}
        control={control}
        name="adjustmentPct"
        label={t("appraisals.fields.adjustment")}
        hint={t("appraisals.fields.adjustmentHint")}
        placeholder="0"
      />
      <TextField
        multiline
        control={control}
        name="notes"
        label={t("appraisals.fields.notes")}
        hint={t("appraisals.fields.notesHint")}
      />
    </FormScreen>
  );
}

/** Appraises `propertyId`; with `appraisalId`, edits that appraisal of it. */
export default function AppraisalFormScreen({ route }) {
  const { t } = useTranslation();
  const { propertyId, appraisalId } = route.params;
  const propertyQuery = useProperty(propertyId);
  const appraisalQuery = useAppraisal(appraisalId);
  const title = t(appraisalId ? "appraisals.editTitle" : "appraisals.newTitle");

  if (propertyQuery.data && (!appraisalId || appraisalQuery.data)) {
    return (
      <AppraisalForm title={title} property={propertyQuery.data} appraisal={appraisalQuery.data} />
    );
  }
  return (
    <Screen title={title}>
      <QueryState padded query={propertyQuery.data ? appraisalQuery : propertyQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  liveValue: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});

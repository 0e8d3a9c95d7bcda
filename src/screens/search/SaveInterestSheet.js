import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateInterest } from "../../api/interests";
import Notice from "../../components/common/Notice";
import FormSheet from "../../components/forms/FormSheet";
import SegmentedField from "../../components/forms/SegmentedField";
import useSubmit from "../../components/forms/useSubmit";
import ClientPickerField from "../../components/records/ClientPickerField";
import useInterestText from "../../components/records/useInterestText";
import { buildOptions } from "../../i18n/buildOptions";
import useFormatters from "../../i18n/useFormatters";
import { useAgency } from "../../stores/session";
import { CLIENT_ROLES_BY_OPERATION, OPERATIONS, getDefaultCurrency } from "../../utils/properties";
import { joinParts } from "../../utils/text";
import InterestZoneFields from "../clients/form/InterestZoneFields";
import { convertSearchToInterest } from "./searchInterest";

function UnsavedFiltersNotice({ unsaved: { phrases, minBathrooms, minLandM2, status } }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const parts = [
    ...phrases.map((phrase) => `«${phrase}»`),
    minBathrooms && t("search.bathroomsFrom", { number: minBathrooms }),
    minLandM2 && t("clients.interest.areaFrom", { number: formatNumber(minLandM2) }),
    status && t(`common.propertyStatuses.${status}`),
  ];
  const text = joinParts(parts, ", ");
  return text ? <Notice message={t("search.save.unsaved", { text })} /> : null;
}

export default function SaveInterestSheet({ search: { filters, area, query }, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const agency = useAgency();
  const createInterest = useCreateInterest();
  const { formatCriteria, formatTitle } = useInterestText();
  const { values, unsaved } = convertSearchToInterest(filters, area);
  // An interest needs an operation and a currency; the results suggest those that the search omits.
  const defaultOperation = filters.operation ?? query.items[0]?.operation ?? "sale";
  const form = useForm({
    defaultValues: { ...values, clientId: null, operation: defaultOperation },
  });
  const formValues = useWatch({ control: form.control });
  const { operation } = formValues;
  const currency =
    filters.currency ??
    query.items.find((property) => property.operation === operation)?.currency ??
    getDefaultCurrency(agency, operation);
  const interest = { ...formValues, currency };

  const submit = useSubmit(form, (fields) => createInterest({ ...fields, currency }), {
    successMessage: t("clients.interest.saved"),
    onSuccess({ isPending }) {
      onClose();
      // Matches exist only once the server has the interest.
      const params = { clientId: form.getValues("clientId") };
      navigation.navigate(isPending ? "ClientDetail" : "Matches", params);
    },
  });

  return (
    <FormSheet
      form={form}
      title={t("search.save.title")}
      subtitle={joinParts([formatTitle(interest), formatCriteria(interest)])}
      submitLabel={t("search.save.submit")}
      onSubmit={submit}
      onClose={onClose}
    >
      <UnsavedFiltersNotice unsaved={unsaved} />
      <ClientPickerField
        control={form.control}
        name="clientId"
        label={t("search.save.client")}
        newClientRole={CLIENT_ROLES_BY_OPERATION[operation]}
        required
      />
      {!filters.operation && (
        <SegmentedField
          control={form.control}
          name="operation"
          label={t("clients.interest.operation")}
          options={buildOptions(t, "common.operations", OPERATIONS)}
        />
      )}
      <InterestZoneFields form={form} prefix="" areaLabel={area?.label} />
    </FormSheet>
  );
}

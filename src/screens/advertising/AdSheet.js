import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateAd, useDeleteAd, useStopAd, useUpdateAd } from "../../api/ads";
import Button from "../../components/common/Button";
import AmountField from "../../components/forms/AmountField";
import DateField from "../../components/forms/DateField";
import FormSheet from "../../components/forms/FormSheet";
import SuggestedTextField from "../../components/forms/SuggestedTextField";
import useSubmit from "../../components/forms/useSubmit";
import useAction from "../../components/modals/useAction";
import DeleteRecordButton from "../../components/records/DeleteRecordButton";
import ParentPropertyField from "../../components/records/ParentPropertyField";
import useFormatters from "../../i18n/useFormatters";
import { useAgency } from "../../stores/session";
import { getAdState } from "../../utils/ads";
import { buildFormValues } from "../../utils/records";

const PORTALS_BY_COUNTRY = {
  AR: ["Zonaprop", "Argenprop", "Mercado Libre"],
  UY: ["InfoCasas", "Gallito", "Mercado Libre"],
  CL: ["Portal Inmobiliario", "TocToc", "Yapo"],
  PY: ["InfoCasas", "Clasipar"],
};
const SOCIAL_NETWORKS = ["Instagram", "Facebook"];

const validateEnd = (end, { start }) => !end || end >= start || "ad_end_before_start";

function StopAdButton({ ad, onSuccess }) {
  const { t } = useTranslation();
  const [stopAd, isStopping] = useAction(useStopAd(), {
    confirmation: {
      title: t("ads.stop.title", { medium: ad.medium }),
      message: t("ads.stop.message"),
      confirmLabel: t("ads.stop.confirm"),
    },
    successMessage: t("ads.stop.success"),
    onSuccess,
  });
  return (
    <Button
      variant="outline"
      title={t("ads.stop.label")}
      isLoading={isStopping}
      onPress={() => stopAd(ad)}
    />
  );
}

/** Edits `ad`, or adds one. Without `property`, the sheet asks for it. */
export default function AdSheet({ property, ad, onClose }) {
  const { t } = useTranslation();
  const { country, localCurrency: currency } = useAgency();
  const today = useFormatters().getToday();
  const createAd = useCreateAd();
  const updateAd = useUpdateAd();
  const deleteAd = useDeleteAd();
  const [selectedProperty, setSelectedProperty] = useState(property);
  const defaults = { medium: "", start: today, end: null, cost: null, currency };
  const form = useForm({ defaultValues: buildFormValues(defaults, ad) });
  const { control } = form;
  const start = useWatch({ control, name: "start" });

  function saveAd(formValues) {
    const values = { ...formValues, cost: formValues.cost ?? 0 };
    return ad ? updateAd(ad, values) : createAd(selectedProperty, values);
  }
  const submit = useSubmit(form, saveAd, { successMessage: t("ads.saved"), onSuccess: onClose });

  return (
    <FormSheet
      form={form}
      title={t(ad ? "ads.editTitle" : "ads.newTitle")}
      subtitle={property?.address}
      onSubmit={submit}
      onClose={onClose}
    >
      {!property && (
        <ParentPropertyField control={control} record={ad} onSelect={setSelectedProperty} />
      )}
      <SuggestedTextField
        required
        control={control}
        name="medium"
        label={t("ads.fields.medium")}
        suggestions={[...PORTALS_BY_COUNTRY[country], ...SOCIAL_NETWORKS]}
      />
      <DateField required control={control} name="start" label={t("ads.fields.start")} />
      <DateField
        control={control}
        name="end"
        label={t("ads.fields.end")}
        minimumDate={start}
        validate={validateEnd}
      />
      <AmountField
        allowZero
        control={control}
        name="cost"
        currencyName="currency"
        label={t("ads.fields.cost")}
      />
      {ad && getAdState(ad, today) !== "finished" && <StopAdButton ad={ad} onSuccess={onClose} />}
      {ad && (
        <DeleteRecordButton
          textPrefix="ads.delete"
          onDelete={() => deleteAd(ad)}
          onSuccess={onClose}
        />
      )}
    </FormSheet>
  );
}

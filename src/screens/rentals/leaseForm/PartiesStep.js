import { useTranslation } from "react-i18next";

import TextField from "../../../components/forms/TextField";
import ClientPickerField from "../../../components/records/ClientPickerField";
import PropertyPickerField from "../../../components/records/PropertyPickerField";
import { isRentable } from "../../../utils/rentals";

/** `lease` is the one being edited, if any. */
export default function PartiesStep({ control, lease }) {
  const { t } = useTranslation();
  return (
    <>
      {(!lease || lease.status === "draft") && (
        <PropertyPickerField
          control={control}
          name="propertyId"
          label={t("rentals.fields.property")}
          isSelectable={isRentable}
          required
        />
      )}
      {!lease?.hasPayments && (
        <ClientPickerField
          control={control}
          name="tenantClientId"
          label={t("rentals.fields.tenant")}
          newClientRole="tenant"
          required
          validate={(clientId, values) => clientId !== values.ownerClientId || "tenant_is_owner"}
        />
      )}
      <ClientPickerField
        control={control}
        name="ownerClientId"
        label={t("rentals.fields.owner")}
        newClientRole="owner"
        required
      />
      <TextField
        control={control}
        name="guarantorName"
        label={t("rentals.fields.guarantorName")}
        placeholder={t("rentals.form.guarantorPlaceholder")}
        type="name"
        maxLength={200}
      />
      <TextField
        control={control}
        name="guarantorPhone"
        label={t("rentals.fields.guarantorPhone")}
        type="phone"
        maxLength={40}
      />
      <TextField control={control} name="notes" label={t("rentals.fields.notes")} multiline />
    </>
  );
}

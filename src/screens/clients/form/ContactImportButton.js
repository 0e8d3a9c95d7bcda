import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/common/Button";
import PermissionNotice from "../../../components/common/PermissionNotice";
import useAction from "../../../components/modals/useAction";
import { useServices } from "../../../services/ServicesContext";
import { buildPhoneRows } from "./clientFormValues";

export default function ContactImportButton({ form }) {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  const [importContact] = useAction(async () => {
    const { status, contact } = await contacts.pickContact();
    setIsDenied(status === "denied");
    if (status !== "picked") return;

    // What the user has typed stays wherever the contact has no value.
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    if (contact.name) form.setValue("name", contact.name, options);
    if (contact.email) form.setValue("email", contact.email, options);
    if (contact.phones.length > 0) form.setValue("phones", buildPhoneRows(contact.phones), options);
  });

  return (
    <>
      <Button
        variant="outline"
        icon="person-circle-outline"
        title={t("clients.form.fromContacts")}
        onPress={importContact}
      />
      {isDenied && <PermissionNotice message={t("clients.form.contactsDenied")} />}
    </>
  );
}

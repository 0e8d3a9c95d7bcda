import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDuplicateClients } from "../../../api/clients";
import Notice from "../../../components/common/Notice";
import { useOpenRecord } from "../../../navigation/useOpenRecord";
import useDebouncedValue from "../../../utils/useDebouncedValue";
import { getPhoneNumbers } from "./clientFormValues";

const MAX_NOTICE_COUNT = 3;

/** Warns about other clients with the form's phones or e-mail address. Saving stays possible. */
export default function DuplicateNotices({ control, clientId }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const [phoneRows, email] = useDebouncedValue(useWatch({ control, name: ["phones", "email"] }));
  const { items } = useDuplicateClients({
    phones: getPhoneNumbers(phoneRows),
    email: email.trim(),
    excludeId: clientId,
  });

  return items
    .slice(0, MAX_NOTICE_COUNT)
    .map(({ id, name }) => (
      <Notice
        key={id}
        message={t("clients.form.duplicate", { name })}
        actionLabel={t("clients.form.openDuplicate")}
        onAction={() => openRecord("client", id)}
      />
    ));
}

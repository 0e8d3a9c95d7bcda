import { useTranslation } from "react-i18next";

import Notice from "../../components/common/Notice";
import { translateError } from "../../i18n/translateError";
import { joinParts } from "../../utils/text";
import { getFieldLabelKey } from "./writeFields";

export default function RejectionNotice({ error }) {
  const { t, i18n } = useTranslation();
  const fieldReasons = error.fields.map((fieldError) => {
    const labelKey = getFieldLabelKey(fieldError.field);
    return joinParts([i18n.exists(labelKey) && t(labelKey), translateError(t, fieldError)], ": ");
  });
  return <Notice tone="error" message={fieldReasons.join("\n") || translateError(t, error)} />;
}

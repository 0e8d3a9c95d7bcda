import { useTranslation } from "react-i18next";

import ListRow from "../common/ListRow";

/** The server runs the matcher, so a record that `isPending` may still turn out to have matches. */
export default function NoMatchesRow({ isPending, title, message }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="sparkles-outline"
      tone="neutral"
      title={isPending ? t("properties.matches.pendingTitle") : title}
      subtitle={isPending ? t("properties.matches.pendingMessage") : message}
    />
  );
}

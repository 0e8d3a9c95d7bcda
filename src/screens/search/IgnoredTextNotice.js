import { useTranslation } from "react-i18next";

import Notice from "../../components/common/Notice";

export default function IgnoredTextNotice({ phrases = [] }) {
  const { t } = useTranslation();
  if (phrases.length === 0) return null;
  const text = phrases.map((phrase) => `«${phrase}»`).join(", ");
  return <Notice icon="information-circle-outline" message={t("search.ignored", { text })} />;
}

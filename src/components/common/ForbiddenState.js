import { useTranslation } from "react-i18next";

import EmptyState from "./EmptyState";

export default function ForbiddenState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t("common.states.forbiddenTitle")}
      message={t("common.states.forbiddenMessage")}
    />
  );
}

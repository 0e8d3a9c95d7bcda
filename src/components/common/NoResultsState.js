import { useTranslation } from "react-i18next";

import EmptyState from "./EmptyState";

export default function NoResultsState({ onClearFilters }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t("common.states.noResultsTitle")}
      message={t("common.states.noResultsMessage")}
      actionLabel={t("common.clearFilters")}
      actionVariant="outline"
      onAction={onClearFilters}
    />
  );
}

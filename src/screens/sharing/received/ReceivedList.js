import { useTranslation } from "react-i18next";

import { usePartnerAgencies, usePartnerships, useSharedProperties } from "../../../api/sharing";
import EmptyState from "../../../components/common/EmptyState";
import FilterChip from "../../../components/common/FilterChip";
import Notice from "../../../components/common/Notice";
import PagedList from "../../../components/common/PagedList";
import useFormatters from "../../../i18n/useFormatters";
import { useHasPermission } from "../../../stores/session";
import { spacing } from "../../../styles/theme";
import useDebouncedValue from "../../../utils/useDebouncedValue";
import PropertyFilters from "../../properties/list/PropertyFilters";
import isIncomingRequest from "../partners/isIncomingRequest";
import ReceivedRow from "./ReceivedRow";

export default function ReceivedList({
  searchText,
  filters,
  onChangeFilters,
  onClearFilters,
  onShowPartners,
}) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const isAdmin = useHasPermission("administration");
  const requestCount = usePartnerships().items.filter(isIncomingRequest).length;
  const agencyOptions = usePartnerAgencies().map(({ id, name }) => ({ value: id, label: name }));
  const activeFilters = { ...filters, q: useDebouncedValue(searchText.trim()) };
  const query = useSharedProperties(activeFilters);
  const isFiltered = Object.values(activeFilters).some(Boolean);

  return (
    <PagedList
      query={query}
      dividerInset={spacing.md}
      title={t("sharing.received.count", {
        count: query.totalCount,
        total: formatCount(query.totalCount),
      })}
      header={
        <>
          {(isFiltered || query.items.length > 0) && (
            <PropertyFilters hasStockFilters={false} filters={filters} onChange={onChangeFilters}>
              <FilterChip
                label={t("sharing.received.agencyFilter")}
                options={agencyOptions}
                value={filters.agencyId}
                onChange={(agencyId) => onChangeFilters({ ...filters, agencyId })}
              />
            </PropertyFilters>
          )}
          {isAdmin && requestCount > 0 && (
            <Notice
              icon="git-network-outline"
              message={t("sharing.received.requestCount", { count: requestCount })}
              actionLabel={t("sharing.received.seeRequests")}
              onAction={onShowPartners}
            />
          )}
        </>
      }
      renderItem={({ item }) => <ReceivedRow property={item} />}
      isFiltered={isFiltered}
      onClearFilters={onClearFilters}
      emptyState={
        <EmptyState
          icon="git-network-outline"
          title={t("sharing.received.emptyTitle")}
          message={t("sharing.received.emptyMessage")}
          actionLabel={t("sharing.received.seePartners")}
          onAction={onShowPartners}
        />
      }
    />
  );
}

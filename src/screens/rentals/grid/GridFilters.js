import { useTranslation } from "react-i18next";

import Chip from "../../../components/common/Chip";
import ChipRow from "../../../components/common/ChipRow";
import FilterChip from "../../../components/common/FilterChip";
import SearchField from "../../../components/common/SearchField";
import { buildOptions } from "../../../i18n/buildOptions";

const STATUSES = ["overdue", "partial", "pending", "paid"];

export default function GridFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const isSearching = filters.q !== undefined;
  const updateFilters = (changes) => onChange({ ...filters, ...changes });

  return (
    <>
      <ChipRow>
        <Chip
          icon="search-outline"
          label={t("common.search")}
          isSelected={isSearching}
          onPress={() => updateFilters({ q: isSearching ? undefined : "" })}
        />
        <Chip
          label={t("rentals.grid.debtors")}
          isSelected={Boolean(filters.hasOverdueBalance)}
          onPress={() =>
            updateFilters({ hasOverdueBalance: filters.hasOverdueBalance ? null : true })
          }
        />
        <FilterChip
          label={t("rentals.fields.status")}
          options={buildOptions(t, "rentals.chargeStatuses", STATUSES)}
          value={filters.status}
          onChange={(status) => updateFilters({ status })}
        />
      </ChipRow>
      {isSearching && (
        <SearchField
          outlined
          autoFocus
          value={filters.q}
          placeholder={t("rentals.searchPlaceholder")}
          onChangeText={(q) => updateFilters({ q })}
        />
      )}
    </>
  );
}

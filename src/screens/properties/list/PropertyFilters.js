import { useState } from "react";
import { useTranslation } from "react-i18next";

import Chip from "../../../components/common/Chip";
import ChipRow from "../../../components/common/ChipRow";
import FilterChip from "../../../components/common/FilterChip";
import usePropertyText from "../../../components/records/usePropertyText";
import { buildOptions } from "../../../i18n/buildOptions";
import { useSession } from "../../../stores/session";
import { OPERATIONS, PROPERTY_STATUSES, PROPERTY_TYPES } from "../../../utils/properties";
import PriceRangeSheet from "./PriceRangeSheet";

const EMPTY_PRICE_RANGE = { minPrice: null, maxPrice: null, currency: null };

/** Status, agent and location apply only to the agency's own stock. `children` are further chips. */
export default function PropertyFilters({ filters, onChange, hasStockFilters = true, children }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const { formatPriceRange } = usePropertyText();
  const [isPriceSheetOpen, setIsPriceSheetOpen] = useState(false);
  const updateFilters = (changes) => onChange({ ...filters, ...changes });
  const priceRangeText = formatPriceRange(filters);

  const optionsByFilter = {
    operation: buildOptions(t, "common.operations", OPERATIONS),
    type: buildOptions(t, "common.propertyTypes", PROPERTY_TYPES),
    ...(hasStockFilters && {
      status: buildOptions(t, "common.propertyStatuses", PROPERTY_STATUSES),
    }),
  };

  return (
    <ChipRow>
      {Object.entries(optionsByFilter).map(([name, options]) => (
        <FilterChip
          key={name}
          label={t(`properties.filters.${name}`)}
          options={options}
          value={filters[name]}
          onChange={(value) => updateFilters({ [name]: value })}
        />
      ))}
      <Chip
        label={priceRangeText ?? t("properties.filters.price")}
        isSelected={Boolean(priceRangeText)}
        hasChevron={!priceRangeText}
        onPress={() => setIsPriceSheetOpen(true)}
        onRemove={priceRangeText && (() => updateFilters(EMPTY_PRICE_RANGE))}
      />
      {hasStockFilters && (
        <>
          <Chip
            label={t("properties.filters.mine")}
            accessibilityRole="checkbox"
            isSelected={Boolean(filters.agentId)}
            onPress={() => updateFilters({ agentId: filters.agentId ? null : member.id })}
          />
          <Chip
            label={t("properties.detail.noLocation")}
            accessibilityRole="checkbox"
            isSelected={filters.hasLocation === false}
            onPress={() =>
              updateFilters({ hasLocation: filters.hasLocation === false ? null : false })
            }
          />
        </>
      )}
      {children}
      {isPriceSheetOpen && (
        <PriceRangeSheet
          filters={filters}
          onApply={(range) => updateFilters(range ?? EMPTY_PRICE_RANGE)}
          onClose={() => setIsPriceSheetOpen(false)}
        />
      )}
    </ChipRow>
  );
}

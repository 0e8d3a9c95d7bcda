import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useComparables } from "../../../api/appraisals";
import AppText from "../../../components/common/AppText";
import Icon from "../../../components/common/Icon";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import BottomSheet from "../../../components/modals/BottomSheet";
import RecordOptions from "../../../components/records/RecordOptions";
import useFormatters from "../../../i18n/useFormatters";
import { joinParts } from "../../../utils/text";
import useDebouncedValue from "../../../utils/useDebouncedValue";

const MAX_SUGGESTION_COUNT = 3;

/** The stock that `selectedComparables` does not hold yet, and the ListRow props of each. */
function useStockOptions({ property, currency, selectedComparables }, q) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const query = useComparables(property, { currency, q });
  const items = query.items.filter(
    (item) =>
      !selectedComparables.some(({ address, m2 }) => address === item.address && m2 === item.m2),
  );

  function getRowProps({ address, type, zone, price, m2, distanceKm, isClosingPrice }) {
    const location =
      distanceKm === null ? zone : t("appraisals.distance", { value: formatNumber(distanceKm, 1) });
    return {
      icon: "home-outline",
      title: address,
      children: isClosingPrice && (
        <AppText variant="caption" color="primary" bold>
          {t("appraisals.closingPrice")}
        </AppText>
      ),
      subtitle: joinParts([
        type !== property.type && t(`common.propertyTypes.${type}`),
        formatMoney(price, currency),
        `${formatNumber(m2)} m²`,
        location,
      ]),
    };
  }

  return { query: { ...query, items }, getRowProps };
}

export function SuggestedComparables({ onSelect, ...stock }) {
  const { t } = useTranslation();
  const { query, getRowProps } = useStockOptions(stock);
  if (query.items.length === 0) return null;

  return (
    <Section title={t("appraisals.suggestions")}>
      <RowGroup>
        {query.items.slice(0, MAX_SUGGESTION_COUNT).map((item) => (
          <ListRow
            key={item.id}
            {...getRowProps(item)}
            accessibilityHint={t("appraisals.addComparable")}
            right={<Icon name="add-circle-outline" size={24} color="primary" />}
            onPress={() => onSelect(item)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function StockComparableSheet({ onSelect, onClose, ...stock }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const { query, getRowProps } = useStockOptions(stock, useDebouncedValue(searchText.trim()));

  return (
    <BottomSheet
      title={t("appraisals.pickFromStock")}
      subtitle={t(query.isOffline ? "appraisals.offlineStockHint" : "appraisals.stockHint")}
      scrollable={false}
      onClose={onClose}
    >
      <RecordOptions
        query={query}
        searchText={searchText}
        onChangeSearchText={setSearchText}
        searchPlaceholder={t("pickers.property.search")}
        emptyMessage={t("appraisals.noSuggestions")}
        getRowProps={getRowProps}
        onSelect={(item) => {
          onClose();
          onSelect(item);
        }}
      />
    </BottomSheet>
  );
}

import { useTranslation } from "react-i18next";

import { useExpenseCategories } from "../../api/expenses";
import { useZones } from "../../api/interests";
import { useMembers } from "../../api/members";
import { buildOptions } from "../../i18n/buildOptions";
import { useAgency } from "../../stores/session";
import { buildCurrencyOptions } from "../../utils/money";
import { OPERATIONS, PROPERTY_TYPES } from "../../utils/properties";
import { CALL_DIRECTIONS } from "../calls/callOptions";

const buildTextOptions = (texts) => texts.map((text) => ({ value: text, label: text }));

/** Returns `{name, label, options}` for each filter of `report` that has options. */
export default function useFilterOptions(report, usedCurrencies) {
  const { t } = useTranslation();
  const currencies = new Set([...useAgency().enabledCurrencies, ...usedCurrencies]);
  const categories = useExpenseCategories({ enabled: report.filters.includes("category") }).items;
  const optionsByFilter = {
    operation: buildOptions(t, "common.operations", OPERATIONS),
    type: buildOptions(t, "common.propertyTypes", PROPERTY_TYPES),
    zone: buildTextOptions(useZones().items),
    agentId: useMembers().items.map(({ id, name }) => ({ value: id, label: name })),
    direction: buildOptions(t, "calls.directions", CALL_DIRECTIONS),
    category: buildTextOptions(categories),
    currency: buildCurrencyOptions([...currencies]),
  };
  return report.filters
    .map((name) => ({ name, label: t(`reports.filters.${name}`), options: optionsByFilter[name] }))
    .filter(({ options }) => options?.length > 0);
}

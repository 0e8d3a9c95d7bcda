import { useTranslation } from "react-i18next";

import { useMembers } from "../../api/members";
import ChipRow from "../../components/common/ChipRow";
import FilterChip from "../../components/common/FilterChip";
import { buildOptions } from "../../i18n/buildOptions";
import { buildResultOptions, CALL_DIRECTIONS } from "./callOptions";

/** The number of days that each period covers, up to today. */
export const PERIOD_DAY_COUNTS = { today: 1, week: 7, month: 30, quarter: 90 };

export default function CallFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const { items: members } = useMembers();
  const optionsByFilter = {
    period: buildOptions(t, "calls.periods", Object.keys(PERIOD_DAY_COUNTS)),
    direction: buildOptions(t, "calls.directions", CALL_DIRECTIONS),
    result: buildResultOptions(t),
    memberId: members.map(({ id, name }) => ({ value: id, label: name })),
  };

  return (
    <ChipRow>
      {Object.entries(optionsByFilter).map(([name, options]) => (
        <FilterChip
          key={name}
          label={t(`calls.filters.${name}`)}
          options={options}
          value={filters[name]}
          onChange={(value) => onChange({ ...filters, [name]: value })}
        />
      ))}
    </ChipRow>
  );
}

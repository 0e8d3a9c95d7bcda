import { useTranslation } from "react-i18next";

import ChipRow from "../../../components/common/ChipRow";
import FilterChip from "../../../components/common/FilterChip";
import Section from "../../../components/common/Section";
import { buildOptions } from "../../../i18n/buildOptions";
import { useAgency } from "../../../stores/session";
import { OPERATIONS, PROPERTY_TYPES } from "../../../utils/properties";

const INTEREST_FIELDS = ["types", "minPrice", "maxPrice"];

/** Values for what rows lack. In a file of clients they apply only to what each one looks for. */
export default function DefaultsSection({ job, defaults, onChange }) {
  const { t } = useTranslation();
  const { enabledCurrencies } = useAgency();
  const hasProperties = job.resourceType === "properties";
  const optionsByField = {
    operation: buildOptions(t, "common.operations", OPERATIONS),
    ...(hasProperties && { type: buildOptions(t, "common.propertyTypes", PROPERTY_TYPES) }),
    currency: buildOptions(t, "common.currencies", enabledCurrencies),
  };

  if (!hasProperties && !INTEREST_FIELDS.some((field) => job.columnMapping[field])) return null;
  return (
    <Section title={t("imports.review.defaults")}>
      <ChipRow wrap>
        {Object.entries(optionsByField).map(([field, options]) => (
          <FilterChip
            key={field}
            label={t(`imports.fields.${field}`)}
            options={options}
            value={defaults[field]}
            onChange={(value) => onChange({ ...defaults, [field]: value })}
          />
        ))}
      </ChipRow>
    </Section>
  );
}

import { useTranslation } from "react-i18next";

import AppText from "../../../components/common/AppText";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import { translateError } from "../../../i18n/translateError";
import useFormatters from "../../../i18n/useFormatters";
import { joinParts } from "../../../utils/text";
import useRecordCountText from "../useRecordCountText";

const LISTED_ROW_COUNT = 8;

function WarningRow({ warning }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatCount = useRecordCountText();
  const { column, count, value } = warning;
  const numbers = warning.rows.slice(0, LISTED_ROW_COUNT).join(", ");
  const rows = t("imports.rows", { count, numbers });
  const unlistedCount = count - LISTED_ROW_COUNT;

  return (
    <ListRow
      icon="alert-circle-outline"
      tone="attention"
      title={joinParts([formatCount("rows", count), column])}
      subtitle={translateError(t, warning)}
    >
      <AppText variant="caption" numberOfLines={3}>
        {joinParts([
          unlistedCount > 0
            ? t("imports.moreRows", { rows, number: formatNumber(unlistedCount) })
            : rows,
          value && `“${value}”`,
        ])}
      </AppText>
    </ListRow>
  );
}

export default function WarningsSection({ job }) {
  const { t } = useTranslation();
  if (job.warnings.length === 0) return null;
  return (
    <Section title={t("imports.warningsTitle")}>
      <RowGroup>
        {job.warnings.map((warning) => (
          <WarningRow key={`${warning.code} ${warning.column}`} warning={warning} />
        ))}
      </RowGroup>
    </Section>
  );
}

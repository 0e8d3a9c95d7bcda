import AppText from "../../components/common/AppText";
import PagedList from "../../components/common/PagedList";
import SectionLabel from "../../components/common/SectionLabel";
import { spacing } from "../../styles/theme";
import ReportRow from "./ReportRow";
import ReportSummary from "./ReportSummary";
import { getValueColumn } from "./reportText";

/** The summary and the rows of `query`. `caption` explains the headline. */
export default function ReportTable({ report, query, locale, caption, onOpenGroup, ...listProps }) {
  const valueColumn = getValueColumn(report);
  return (
    <PagedList
      overlap
      query={query}
      dividerInset={spacing.lg}
      header={
        query.items.length > 0 && (
          <ReportSummary report={report} result={query} locale={locale} caption={caption} />
        )
      }
      heading={
        <SectionLabel
          title={locale.t("reports.detail")}
          right={
            valueColumn && (
              <AppText variant="caption" color="secondaryText">
                {locale.text.getLabel(valueColumn)}
              </AppText>
            )
          }
        />
      }
      renderItem={({ item }) => (
        <ReportRow
          row={item}
          onOpenGroup={onOpenGroup}
          {...locale.text.describeRow(report, item)}
        />
      )}
      {...listProps}
    />
  );
}

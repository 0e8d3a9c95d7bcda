import { useTranslation } from "react-i18next";

import BarChart from "../../components/charts/BarChart";
import ColumnChart from "../../components/charts/ColumnChart";
import AppText from "../../components/common/AppText";
import FigurePanel from "../../components/common/FigurePanel";
import { joinParts } from "../../utils/text";
import { buildChart } from "./buildChart";

export default function ReportSummary({ report, result, locale }) {
  const { t } = useTranslation();
  const { label, values } = locale.text.describeHeadline(report, result.headline);
  const chart = buildChart(report, result, locale);

  return (
    <FigurePanel
      label={label}
      value={values[0]}
      note={
        values.length > 1 && t("reports.otherCurrencies", { values: joinParts(values.slice(1)) })
      }
    >
      {chart?.kind === "bars" && <BarChart points={chart.points} />}
      {chart?.kind === "columns" && <ColumnChart points={chart.points} />}
      <AppText variant="caption" color="secondaryText">
        {joinParts(
          [t(`reportCatalog.${report.id}.description`), locale.text.describeRange(report)],
          " ",
        )}
      </AppText>
    </FigurePanel>
  );
}

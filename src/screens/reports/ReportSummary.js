import BarChart from "../../components/charts/BarChart";
import ColumnChart from "../../components/charts/ColumnChart";
import AppText from "../../components/common/AppText";
import FigurePanel from "../../components/common/FigurePanel";
import { buildChart } from "./buildChart";

export default function ReportSummary({ report, result, locale, caption }) {
  const { label, values } = locale.text.describeHeadline(report, result.headline);
  const chart = buildChart(report, result, locale);

  return (
    // A loss in pesos beside a profit in dollars misleads unless both have the same size.
    <FigurePanel label={label} value={values.join("\n")}>
      {Boolean(chart?.title) && (
        <AppText variant="label" color="secondaryText">
          {chart.title}
        </AppText>
      )}
      {chart?.kind === "bars" && <BarChart points={chart.points} />}
      {chart?.kind === "columns" && <ColumnChart points={chart.points} />}
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </FigurePanel>
  );
}

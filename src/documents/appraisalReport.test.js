import { createFormatters } from "../i18n/createFormatters";
import { createI18n } from "../i18n/createI18n";
import { renderAppraisalReport } from "./appraisalReport";

const MARKUP = "<script>alert(1)</script>";

function renderReport(fields) {
  const { t } = createI18n("es", "AR");
  const formatters = createFormatters({ t, language: "es", country: "AR", timeZone: "UTC" });
  const appraisal = {
    date: "2025-03-10",
    comparables: [
      { address: null, m2: 50, price: 100_000 },
      { address: null, m2: 100, price: 180_000 },
    ],
    areaM2: 60,
    adjustmentPct: 0,
    suggestedValue: 114_000,
    currency: "USD",
    ...fields,
  };
  const property = { address: "Honduras 5540", type: "apartment", operation: "sale" };
  const agency = { name: "Ferreyra Propiedades" };
  return renderAppraisalReport({ appraisal, property, agency }, { t, ...formatters });
}

test.each(["USD 114.000", "USD 1.900/m²", "60 m²", "10/03/2025"])("the report shows %s", (text) => {
  expect(renderReport()).toContain(text);
});

test("markup in the notes or in a comparable's address stays text", () => {
  const report = renderReport({
    notes: MARKUP,
    comparables: [{ address: MARKUP, m2: 1, price: 1 }],
  });

  expect(report).not.toContain("<script>");
  expect(report.match(/&lt;script&gt;/g)).toHaveLength(2);
});

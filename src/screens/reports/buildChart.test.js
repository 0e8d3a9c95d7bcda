import { createFormatters } from "../../i18n/createFormatters";
import { createI18n } from "../../i18n/createI18n";
import { buildChart } from "./buildChart";
import { narrowRange, RANGE_PRESETS } from "./rangePresets";
import { createReportText } from "./reportText";

const { t } = createI18n("es", "AR");
const formatters = createFormatters({
  t,
  language: "es",
  country: "AR",
  timeZone: "America/Argentina/Buenos_Aires",
});
const locale = { t, formatters, text: createReportText(t, formatters) };
const columns = [
  { key: "month", type: "month" },
  { key: "amount", type: "money" },
];

test("a monthly chart keeps one currency and shows empty months", () => {
  const items = [
    { month: "2025-02", amount: 1_600_000, currency: "ARS" },
    { month: "2025-01", amount: 90, currency: "USD" },
    { month: "2024-12", amount: 45_000, currency: "ARS" },
  ];

  const { points } = buildChart(
    { isGrouped: true, columns },
    { items, headline: [{ currency: "ARS" }] },
    locale,
  );

  expect(points.map(({ label, text }) => [label, text])).toEqual([
    ["dic", "45 mil"],
    ["ene", "0"],
    ["feb", "1,6 M"],
  ]);
});

test("a chart of more than twelve months labels their years, and names its currency", () => {
  const items = [
    { month: "2025-03", amount: 10, currency: "ARS" },
    { month: "2024-03", amount: 20, currency: "ARS" },
  ];

  const { title, points } = buildChart(
    { isGrouped: true, columns },
    { items, headline: [{ currency: "ARS" }, { currency: "USD" }] },
    locale,
  );

  expect([title, points[0].label, points.at(-1).label]).toEqual([
    "Gráfico en ARS",
    "mar ’24",
    "mar ’25",
  ]);
});

test.each([
  [{ from: null, to: null }, "year", "2024", { from: "2024-01-01", to: "2024-12-31" }],
  [
    { from: "2024-02-10", to: "2024-06-30" },
    "month",
    "2024-02",
    { from: "2024-02-10", to: "2024-02-29" },
  ],
  [{ from: null, to: null }, "text", "Luz", { from: null, to: null }],
])("narrowRange(%j) for the %s group %s", (range, type, group, expected) => {
  expect(narrowRange(range, { type }, group)).toEqual(expected);
});

test("a range of months covers whole months", () => {
  expect(RANGE_PRESETS.last6Months("2024-02-10")).toEqual({ from: "2023-09-01", to: "2024-02-29" });
});

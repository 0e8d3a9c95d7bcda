const openReport = (reportId) => (app) => app.navigate("Report", { reportId });

export default [
  { name: "catalog", open: (app) => app.navigate("Reports") },
  {
    name: "catalog-search",
    async open(app) {
      await app.navigate("Reports");
      await app.page.getByRole("search").last().fill("m²");
    },
  },
  { name: "months", open: openReport("expenses-trend") },
  { name: "year", open: openReport("rentals-fees-by-month") },
  { name: "negative", open: openReport("expenses-against-income") },
  { name: "ranking", open: openReport("stock-price-per-m2-by-zone") },
  { name: "funnel", open: openReport("clients-conversion-by-stage") },
  { name: "hours", open: openReport("calls-by-hour") },
  { name: "detail", open: openReport("rentals-overdue-charges") },
  {
    name: "group",
    async open(app) {
      await openReport("expenses-by-category")(app);
      await app.press("Sueldos");
    },
  },
  { name: "empty", role: "newAdmin", open: openReport("sales-closings") },
  { name: "forbidden", role: "agent", open: openReport("expenses-monthly") },
  {
    name: "range",
    async open(app) {
      await openReport("sales-asking-against-closing")(app);
      const [label, preset] = [
        await app.translate("reports.range"),
        await app.translate("reports.presets.last12Months"),
      ];
      await app.press(`${label}: ${preset}`);
    },
  },
];

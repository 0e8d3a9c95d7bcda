import { waitFor } from "@testing-library/react-native";

import { createI18n } from "../../src/i18n/createI18n";
import { getChoiceKey } from "../../src/screens/reports/reportText";
import {
  createAgency,
  fillForm,
  press,
  renderApp,
  seedProperty,
  typeInto,
  waitForNoText,
  waitForText,
} from "../support";

async function openReport(title) {
  await press("Más");
  await press(/^Informes/);
  await typeInto("Buscar", title);
  await press(new RegExp(`^${title}`));
}

function listTranslationKeys(report) {
  return [
    `reportCatalog.${report.id}.title`,
    `reportCatalog.${report.id}.description`,
    `reports.areas.${report.area}`,
    `reports.dateBases.${report.dateBasis}`,
    `reports.presets.${report.defaultRange}`,
    ...report.filters.map((name) => `reports.filters.${name}`),
    ...[...report.columns, ...report.recordColumns, report.headline].flatMap((column) => [
      `reports.columns.${column.key}`,
      ...column.choices.map((choice) => getChoiceKey(column, choice)),
    ]),
  ];
}

test.each(["es", "en"])("every report of the server has its own texts in %s", async (language) => {
  const { items } = await (await createAgency()).api.get("/reports");
  const i18n = createI18n(language, "CL");
  const titles = items.map(({ id }) => i18n.t(`reportCatalog.${id}.title`));

  expect(items.flatMap(listTranslationKeys).filter((key) => !i18n.exists(key))).toEqual([]);
  expect(new Set(titles).size).toBe(items.length);
});

test("a group lists its records, a row opens its record, and a favourite survives a restart", async () => {
  const agency = await createAgency();
  await seedProperty(agency, { address: "Gorriti 4820", description: "Con balcón" });
  const app = await renderApp({ agency, role: "agent" });

  await openReport("Cartera por estado");
  await press("Agregar a favoritos");
  await press(/^Disponible/);
  await press(/^Gorriti 4820/);
  await waitForText("Con balcón");
  await app.restart();
  await press("Más");
  await press(/^Informes/);

  await waitForText("Favoritos");
});

test("a report longer than its first page exports every row, and escapes them in the PDF", async () => {
  const agency = await createAgency();
  const expense = { category: "<b>Luz</b>", amount: 10, currency: "ARS" };
  await Promise.all(Array.from({ length: 101 }, () => agency.api.post("/expenses", expense)));
  const app = await renderApp({ agency });

  await openReport("Gastos del mes");
  await press("Exportar PDF");

  await waitFor(() => expect(app.services.calls.sharePdf).toHaveLength(1));
  const [{ html }] = app.services.calls.sharePdf;
  expect(html.match(/&lt;b&gt;Luz/g)).toHaveLength(101);
  expect(html).toContain("$ 1.010");
});

test("expenses are added, edited and deleted offline, and the totals follow", async () => {
  const agency = await createAgency();
  await agency.api.post("/expenses", { category: "Luz", amount: 100, currency: "ARS" });
  await agency.api.post("/expenses", { category: "Gas", amount: 50, currency: "ARS" });
  const app = await renderApp({ agency });
  await press("Más");
  await press(/^Gastos/);
  await waitForText("$ 150");
  await app.goOffline();

  await press("Agregar gasto");
  await fillForm({ Categoría: "Agua", Importe: "25" });
  await press("Guardar");
  await press(/^Luz/);
  await typeInto("Importe", "200");
  await press("Guardar");
  await press(/^Gas\b/);
  await press("Eliminar gasto");
  await press("Eliminar");
  await waitForText("$ 225");
  await app.goOnline();
  await waitForNoText("Pendiente");

  await waitFor(async () => {
    const { items } = await agency.api.get("/expenses");
    expect(items.map(({ category, amount }) => [category, amount])).toEqual([
      ["Agua", 25],
      ["Luz", 200],
    ]);
  });
});

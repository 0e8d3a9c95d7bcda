import { waitFor } from "@testing-library/react-native";

import { createAgency, fillForm, press, renderApp, typeInto, waitForText } from "../support";

test("check 12: the monthly expenses report exports one CSV row per expense", async () => {
  const agency = await createAgency();
  await agency.api.post("/expenses", {
    category: "Servicios",
    amount: 30,
    currency: "USD",
    note: "=1+1",
  });
  await agency.api.post("/expenses", {
    category: "Sueldos",
    amount: 9,
    currency: "ARS",
    date: "2020-01-15",
  });
  const app = await renderApp({ agency });

  await press("Más");
  await press(/^Gastos/);
  await press("Agregar gasto");
  await fillForm({ Categoría: "Cartelería; Ñuñoa", Importe: "1.250,50" });
  await press("Guardar");
  await waitForText("Total del mes en ARS");
  await press("Volver");
  await press(/^Informes/);
  await typeInto("Buscar", "gastos del mes");
  await press(/^Gastos del mes/);
  await press("Exportar CSV");

  await waitFor(() => expect(app.services.calls.shareFile).toHaveLength(1));
  const [file] = app.services.calls.shareFile;
  expect(file.name).toMatch(/^Gastos del mes .*\.csv$/);
  expect(file.text.replace(/\d\d\/\d\d\/\d{4}/g, "<date>").split("\r\n")).toEqual([
    "\uFEFFCategoría;Importe;Fecha;Nota;Moneda",
    '"Cartelería; Ñuñoa";1250,50;<date>;;ARS',
    "Servicios;30,00;<date>;'=1+1;USD",
    "",
  ]);
});

import { screen, waitFor } from "@testing-library/react-native";

import { createAgency, openSetting, press, renderApp, seedClient, waitForText } from "../support";

const PROPERTY_FILE = [
  "Dirección;Tipo;Pedido",
  "Sucre 10;Casa;250.000",
  "Sucre 12;Casa;abc",
  "Sucre 14;Depto;US$350,000",
].join("\n");

async function chooseFile(app, content) {
  app.services.documentPicker.setFile("cartera.csv", content);
  await press("Elegir archivo");
}

test("imports properties from Today with a corrected column and defaults", async () => {
  const agency = await createAgency();
  const app = await renderApp({ agency });
  await press(/Importar planillas/);
  await chooseFile(app, PROPERTY_FILE);
  await press("Columnas");
  await press("Pedido: No importar");
  await press("Precio");
  await press("Vista previa");
  await press("Operación");
  await press("Venta");
  await waitForText("USD 350.000");
  expect((await agency.api.get("/properties")).items).toEqual([]);

  await press("Importar 2 propiedades");

  await waitForText("Importaste 2 propiedades");
  expect(screen.getByText("Fila 3 · Pedido")).toBeOnTheScreen();
  const { items } = await agency.api.get("/properties");
  expect(items.map(({ price }) => price)).toEqual([350_000, 250_000]);
});

test("offers another file after one that cannot be read", async () => {
  const app = await renderApp({ agency: await createAgency() });
  await press(/Importar planillas/);
  await press("Clientes");
  await chooseFile(app, "%PDF-1.7");
  await waitForText(/No es un archivo de Excel/);

  app.services.documentPicker.setFile("clientes.csv", "Nombre,Celular\nAna Núñez,094 231 234");
  await press("Elegir otro archivo");

  await waitForText("Ana Núñez");
});

test("shares the export as a workbook", async () => {
  const agency = await createAgency();
  await seedClient(agency);
  const app = await renderApp({ agency });
  await openSetting("Exportar todo");

  await press("Exportar a Excel");

  await waitFor(() => expect(app.services.calls.shareFile).toHaveLength(1), { timeout: 20_000 });
  const [{ name, bytes }] = app.services.calls.shareFile;
  expect([name.slice(-5), String.fromCharCode(...bytes.slice(0, 2))]).toEqual([".xlsx", "PK"]);
});

import { screen, waitFor } from "@testing-library/react-native";

import {
  createAgency,
  fillForm,
  press,
  renderApp,
  seedClient,
  seedProperty,
  waitForNoText,
  waitForText,
} from "../support";

async function openSeededProperty({ role } = {}) {
  const agency = await createAgency();
  await seedClient(agency, {
    interests: [{ operation: "sale", currency: "USD", maxPrice: 200000 }],
  });
  const property = await seedProperty(agency, { unitNumber: "4° A" });
  const app = await renderApp({ agency, role });
  await press("Propiedades");
  await press(/Honduras 5540/);
  return { ...app, agency, property };
}

test("the type and price filters narrow the list", async () => {
  const agency = await createAgency();
  await seedProperty(agency, { address: "Thames 1720", price: 142000 });
  await seedProperty(agency, { address: "Gorriti 4820", price: 268000 });
  await seedProperty(agency, { address: "Conde 900", price: 150000, type: "house" });
  await renderApp({ agency });
  await press("Propiedades");

  await press("Tipo");
  await press("Departamento");
  await press("Precio");
  await fillForm({ Hasta: "200 mil usd" });
  await press("Aplicar");

  await waitForText("Hasta USD 200.000");
  await waitForText("Thames 1720");
  expect(screen.queryByText(/Gorriti 4820|Conde 900/)).toBeNull();
});

test("a property is reserved and then sold", async () => {
  const { agency, property } = await openSeededProperty();
  await press("Actividad");

  await press("Cambiar estado");
  await press("Reservada");
  await waitForText("Pasó a Reservada");
  await press("Cambiar estado");
  await press("Vendida");
  await press("Confirmar");

  await waitForText("Pasó a Vendida");
  await waitFor(async () => {
    expect((await agency.api.get(`/properties/${property.id}`)).status).toBe("sold");
  });
});

test("a match is new until the agent leaves the property", async () => {
  const { agency } = await openSeededProperty();
  await waitForText("Nuevo");

  await press("Volver");

  await waitFor(async () => expect((await agency.api.get("/matches")).items[0].seen).toBe(true));
});

test("a match is offered by WhatsApp without the unit number", async () => {
  const { services } = await openSeededProperty();

  await press("Acciones para Ana Núñez");
  await press("Ofrecer por WhatsApp");

  expect(services.calls.openUrl.map(decodeURIComponent)).toEqual([
    "https://wa.me/5491155550101?text=Hola, Ana. Tengo una propiedad que te puede interesar:\n\nDepartamento en venta\nHonduras 5540\nUSD 120.000",
  ]);
});

test("a dismissed match leaves the list", async () => {
  const { agency } = await openSeededProperty();
  await press("Ver todos");

  await press("Acciones para Ana Núñez");
  await press("Descartar coincidencia");
  await press("Descartar");

  await waitForText("Coincidencia descartada");
  await waitForNoText("Ana Núñez");
  expect((await agency.api.get("/matches")).items).toEqual([]);
});

test("a property is deleted after confirmation", async () => {
  const { agency } = await openSeededProperty();

  await press("Más acciones");
  await press("Eliminar propiedad");
  await press("Eliminar");

  await waitForText("Todavía no hay propiedades");
  expect((await agency.api.get("/properties")).items).toEqual([]);
});

test("the rentals role is not offered deletion", async () => {
  await openSeededProperty({ role: "rentals" });

  await press("Más acciones");

  await waitForText("Agregar fotos");
  expect(screen.queryByText("Eliminar propiedad")).toBeNull();
});

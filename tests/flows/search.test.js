import { fireEvent, screen } from "@testing-library/react-native";

import {
  createAgency,
  press,
  renderApp,
  seedClient,
  seedProperty,
  typeInto,
  waitForNoText,
  waitForText,
} from "../support";

const APARTMENT = { type: "apartment", operation: "sale", currency: "USD", rooms: 2 };

async function openSearch() {
  const agency = await createAgency();
  const palermo = { ...APARTMENT, zone: "Palermo", lat: -34.588, lng: -58.43 };
  await seedProperty(agency, { ...palermo, address: "Thames 1720", price: 142_000 });
  await seedProperty(agency, { ...palermo, address: "Soler 4455", price: 250_000, lat: -34.59 });
  const boedo = { ...APARTMENT, zone: "Boedo", lat: -34.63, lng: -58.417 };
  await seedProperty(agency, { ...boedo, address: "Colombres 900", price: 99_000 });
  const app = await renderApp({ agency, role: "agent" });
  await press("Propiedades");
  await press("Buscar propiedades");
  await waitForText("3 propiedades");
  return { agency, app };
}

test("shows typed filters as chips, and removing one removes its words", async () => {
  await openSearch();
  await typeInto("Buscar", "depto palermo hasta 190 mil");
  await waitForText("1 propiedad");

  await press("Quitar Hasta USD 190.000");

  await waitForText("2 propiedades");
  expect(screen.getByDisplayValue("depto palermo")).toBeTruthy();
});

test("a typed filter replaces the one chosen in a sheet", async () => {
  await openSearch();
  await press("Tipo");
  await press("Casa");
  await waitForText("Sin resultados");

  await typeInto("Buscar", "depto");

  await waitForText("3 propiedades");
});

test("after a denied position, searches around a tapped point and opens a price pin", async () => {
  const { app } = await openSearch();
  app.services.location.result = { status: "denied" };
  await press("Cerca de");
  await press("Usar mi ubicación");
  await waitForText("Ochava no tiene permiso para ver tu ubicación.");

  fireEvent(screen.getByTestId("map"), "press", { lat: -34.6327, lng: -58.417 });
  await press("Aplicar");

  await waitForText("1 propiedad");
  await press("Ver en el mapa");
  await press("99 mil");
  await waitForText("2 amb. · a 300 m");
});

test("saves a search as an interest, says what it omits and shows the matches", async () => {
  const { agency } = await openSearch();
  await seedClient(agency, { name: "Ana Núñez" });
  await typeInto("Buscar", "depto palermo con pileta hasta 190 mil");
  await waitForText("1 propiedad");

  await press("Guardar como interés");
  await waitForText(/No se guarda «pileta»/);
  await press("Cliente");
  await press(/Ana Núñez/);
  await press("Guardar y ver coincidencias");

  await waitForText("1 coincidencia");
  const { items } = await agency.api.get("/interests");
  expect(items).toMatchObject([{ maxPrice: 190_000, currency: "USD", zones: ["Palermo"] }]);
});

test("offline, offers a retry and the stored addresses, then searches on reconnection", async () => {
  const { app } = await openSearch();
  await app.goOffline();
  await typeInto("Buscar", "boedo");
  await waitForText("Guardadas en el teléfono");
  await waitForText("Colombres 900, Boedo");
  expect(screen.getByRole("button", { name: "Reintentar" })).toBeTruthy();

  await app.goOnline();

  await waitForNoText("Guardadas en el teléfono");
  await waitForText("1 propiedad");
});

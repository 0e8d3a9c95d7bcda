import { fireEvent, screen } from "@testing-library/react-native";

import {
  createAgency,
  fillForm,
  openNewPropertyForm,
  openProperty,
  press,
  renderApp,
  saveNewProperty,
  seedProperty,
  typeInto,
  waitForText,
} from "../support";

const PIN = { address: "Thames 1720", zone: "Palermo", lat: -34.588, lng: -58.43 };
const DRAG_HINT = "Mantené y arrastrá el pin";

async function startNewProperty(address) {
  const agency = await createAgency();
  await seedProperty(agency, PIN);
  const app = await renderApp({ agency, role: "agent" });
  await openNewPropertyForm();
  await fillForm({ Dirección: address, Precio: "USD 100.000" });
  return { agency, app };
}

async function saveAndFetch(agency) {
  await saveNewProperty();
  await waitForText("Ubicación");
  return (await agency.api.get("/properties")).items[0];
}

test("a typed address gets its position and zone", async () => {
  const { agency } = await startNewProperty("thames 1720");
  await waitForText(DRAG_HINT);

  expect(await saveAndFetch(agency)).toMatchObject({ lat: -34.588, zone: "Palermo" });
});

test("dragging an approximate pin makes it exact", async () => {
  const { agency } = await startNewProperty("Pinto 700, Tandil");
  await waitForText("Ubicación aproximada: Tandil, Buenos Aires.");

  fireEvent(screen.getByTestId("map"), "movePin", { lat: -37.3, lng: -59.1 });

  expect(await saveAndFetch(agency)).toMatchObject({ lat: -37.3, locationPrecision: "exact" });
});

test("an address changed offline is not saved with the previous position", async () => {
  const { agency, app } = await startNewProperty("Thames 1720");
  await waitForText(DRAG_HINT);
  await app.goOffline();

  await typeInto("Dirección", "Los Tilos 12");
  await waitForText("Sin conexión no podemos buscar en el mapa.");
  await app.goOnline();

  expect(await saveAndFetch(agency)).toMatchObject({ lat: null, zone: null });
});

test("without a map, the detail still opens directions", async () => {
  const agency = await createAgency();
  await seedProperty(agency, PIN);
  const app = await renderApp({ agency, role: "agent" });
  app.services.map.isAvailable = false;
  await openProperty("Thames 1720");

  await press("Cómo llegar");

  expect(screen.queryByTestId("map")).toBeNull();
  expect(app.services.calls.openUrl).toEqual(["maps:?daddr=-34.588%2C-58.43"]);
});

test("the list filters properties without a location", async () => {
  const agency = await createAgency();
  await seedProperty(agency, PIN);
  await seedProperty(agency, { address: "Padilla 845" });
  await renderApp({ agency, role: "agent" });
  await press("Propiedades");
  await waitForText(/Thames 1720/);

  await press("Sin ubicación");

  await waitForText(/Padilla 845/);
  expect(screen.queryByText(/Thames 1720/)).toBeNull();
});

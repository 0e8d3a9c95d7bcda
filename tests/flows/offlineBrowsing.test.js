import { screen, waitFor } from "@testing-library/react-native";

import {
  createAgency,
  fillForm,
  openNewPropertyForm,
  press,
  renderApp,
  saveNewProperty,
  seedClient,
  seedProperty,
  typeInto,
  waitForNoText,
  waitForText,
} from "../support";

/** Starts the app offline with only the compact lists, as for a record beyond a tab's first page. */
async function renderAppWithCompactLists(agency) {
  const app = await renderApp({ agency });
  const { storage } = app.services;
  const findKeys = async (pattern) =>
    (await storage.getAllKeys()).filter((key) => pattern.test(key));
  await waitFor(async () =>
    expect(await findKeys(/"\/(clients|properties)(\/compact)?"/)).toHaveLength(4),
  );
  await app.goOffline();
  await storage.multiRemove(await findKeys(/"\/(clients|properties)"/));
  await app.restart();
  return app;
}

test("offline, a client is found by search and can be called", async () => {
  const agency = await createAgency();
  await seedClient(agency, { name: "Ana Núñez", phones: ["11 5555-0101"] });
  await seedClient(agency, {
    name: "Diego Paz",
    interests: [{ operation: "sale", currency: "USD" }],
  });
  const app = await renderAppWithCompactLists(agency);
  await press("Clientes");
  await waitForText("Diego Paz");

  await typeInto("Buscar", "nunez");
  await waitForNoText("Diego Paz");
  await press(/Ana Núñez/);
  await press("Llamar");

  expect(app.services.calls.openUrl).toEqual(["tel:1155550101"]);
  expect(screen.queryByLabelText("Editar")).toBeNull();
});

test("offline, the Properties tab searches in place", async () => {
  const agency = await createAgency();
  await seedProperty(agency, { address: "Honduras 5540" });
  await seedProperty(agency, { address: "Gorriti 4820" });
  await renderAppWithCompactLists(agency);
  await press("Propiedades");
  await waitForText(/Gorriti 4820/);

  await typeInto("Buscar", "hondu");

  await waitForNoText(/Gorriti 4820/);
  await waitForText(/Honduras 5540/);
});

test("offline, a filtered property opens with its owner, and in full after reconnecting", async () => {
  const agency = await createAgency();
  const owner = await seedClient(agency);
  await seedProperty(agency, {
    address: "Honduras 5540",
    ownerClientId: owner.id,
    description: "Muy luminoso",
  });
  await seedProperty(agency, { address: "Gorriti 4820", operation: "rent" });
  const app = await renderAppWithCompactLists(agency);
  await press("Propiedades");
  await waitForText(/Gorriti 4820/);

  await press(/^Operación/);
  await press("Venta");
  await waitForNoText(/Gorriti 4820/);
  await press(/Honduras 5540/);
  await waitForText("Ana Núñez");
  await app.goOnline();

  await waitForText("Muy luminoso");
});

test("status changes follow an unsent creation and each other", async () => {
  const agency = await createAgency();
  const app = await renderApp({ agency });
  await openNewPropertyForm();
  await app.goOffline();
  await fillForm({ Dirección: "Honduras 5540", Precio: "120.000" });
  await saveNewProperty();

  await press("Cambiar estado");
  await press("Reservada");
  await waitForText(/2 cambios por enviar/);
  await press("Cambiar estado");
  await press("Vendida");
  await press("Confirmar");
  await waitForText(/3 cambios por enviar/);
  await app.goOnline();

  await waitFor(async () =>
    expect((await agency.api.get("/properties")).items).toMatchObject([{ status: "sold" }]),
  );
});

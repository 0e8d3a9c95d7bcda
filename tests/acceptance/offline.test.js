import { screen, waitFor } from "@testing-library/react-native";

import {
  createAgency,
  fillForm,
  openNewPropertyForm,
  openProperty,
  press,
  renderApp,
  saveNewProperty,
  seedClient,
  seedProperty,
  waitForNoText,
  waitForText,
} from "../support";

async function saveOwnerAndPropertyWithPhoto() {
  await openNewPropertyForm();
  await fillForm({ Dirección: "Gorriti 4820", Precio: "168.000" });
  await press("Propietario");
  await press("Nuevo cliente");
  await fillForm({ Nombre: "Raúl Giménez", Teléfono: "11 5555-0199" });
  await press("Crear y elegir");
  await saveNewProperty({ hasPhoto: true });
  await waitForText("Pendiente");
}

async function expectOneLinkedCopy({ api }, { services }) {
  await waitFor(() => expect(services.photos.deletedUris).toHaveLength(1));
  await waitForNoText("Pendiente");
  const { items: clients } = await api.get("/clients");
  const { items: properties } = await api.get("/properties");
  expect(clients).toMatchObject([{ name: "Raúl Giménez", roles: ["owner"] }]);
  expect(properties).toMatchObject([{ address: "Gorriti 4820", ownerClientId: clients[0].id }]);
  expect((await api.get(`/properties/${properties[0].id}`)).photos).toHaveLength(1);
}

function waitForStoredText({ services }, text) {
  return waitFor(() => expect([...services.storage.entries.values()].join()).toContain(text));
}

async function renderOfflineApp(agency) {
  const app = await renderApp({ agency, role: "agent" });
  await waitForText("Cargá tu primera propiedad");
  await app.goOffline();
  return app;
}

test("an owner, a property and a photo saved offline survive a restart and arrive once", async () => {
  const agency = await createAgency();
  const app = await renderOfflineApp(agency);
  await saveOwnerAndPropertyWithPhoto();

  await app.restart();
  await waitForText("3 cambios por enviar");
  await openProperty("Gorriti 4820");
  await waitForText("Raúl Giménez");
  await waitForText("Todavía sin comparar");
  await app.goOnline();

  await expectOneLinkedCopy(agency, app);
});

test("they also arrive once when each first response is lost after the commit", async () => {
  const agency = await createAgency();
  const app = await renderOfflineApp(agency);
  await saveOwnerAndPropertyWithPhoto();
  const droppedUrls = new Set();
  app.proxy.selectFault = ({ method, url }) => {
    if (method !== "POST" || droppedUrls.has(url)) return undefined;
    droppedUrls.add(url);
    return "dropResponse";
  };

  await app.goOnline();
  await waitFor(async () => expect((await agency.api.get("/clients")).totalCount).toBe(1));
  await app.restart();
  await openProperty("Gorriti 4820");

  await expectOneLinkedCopy(agency, app);
  expect(droppedUrls.size).toBe(3);
});

test("a property that was never opened is readable offline", async () => {
  const agency = await createAgency();
  await seedProperty(agency, { address: "Gorriti 4820", description: "Luminoso, con balcón" });
  const app = await renderApp({ agency });
  await waitForStoredText(app, "Luminoso");
  await app.goOffline();
  await app.restart();

  await openProperty("Gorriti 4820");

  await waitForText("Luminoso, con balcón");
});

test("a picker finds a client offline on its first use", async () => {
  const agency = await createAgency();
  await seedClient(agency, { name: "Ana Núñez" });
  await seedClient(agency, { name: "Diego Paz" });
  const app = await renderApp({ agency });
  await waitForStoredText(app, "/clients/compact");
  await app.goOffline();
  await app.restart();

  await openNewPropertyForm();
  await press("Propietario");
  await fillForm({ Buscar: "nunez" });
  await waitForNoText("Diego Paz");
  await press(/Ana Núñez/);

  expect(screen.getByLabelText("Propietario")).toHaveAccessibilityValue({ text: "Ana Núñez" });
});

test("full storage shows an error and keeps the form, which saves once there is space", async () => {
  const agency = await createAgency();
  const { services } = await renderApp({ agency });
  await openNewPropertyForm();
  await fillForm({ Dirección: "Gorriti 4820", Precio: "168.000" });
  const setItem = jest.spyOn(services.storage, "setItem");
  setItem.mockRejectedValue(new Error("database or disk is full"));

  await saveNewProperty({ rooms: "3" });
  await waitForText(/No hay espacio en el teléfono/);
  setItem.mockRestore();
  await press("Guardar");

  await waitForText("Propiedad guardada");
  expect((await agency.api.get("/properties")).items).toMatchObject([
    { address: "Gorriti 4820", price: 168_000, rooms: 3 },
  ]);
});

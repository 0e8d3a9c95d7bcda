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

async function editPriceOffline() {
  const agency = await createAgency();
  const property = await seedProperty(agency, { address: "Gorriti 4820", price: 100_000 });
  const app = await renderApp({ agency });
  await openProperty("Gorriti 4820");
  await press("Editar");
  await app.goOffline();
  await fillForm({ Precio: "110.000" });
  await press("Guardar");
  await waitForText("USD 110.000");
  return { api: agency.api, app, url: `/properties/${property.id}` };
}

async function openPriceConflict(colleagueChanges = { price: 95_000 }) {
  const { api, app, url } = await editPriceOffline();
  await api.patch(url, colleagueChanges);
  await app.goOnline();
  await press(/1 cambio no se pudo guardar/);
  await waitForText("Alguien del equipo cambió el precio mientras tanto.");
  return { getProperty: () => api.get(url) };
}

test("an acknowledged price stays on screen while its refetch fails", async () => {
  const { app } = await editPriceOffline();
  app.proxy.selectFault = ({ method }) => method === "GET" && "dropRequest";

  await app.goOnline();

  await waitForNoText("Pendiente");
  expect(screen.getByText("USD 110.000")).toBeOnTheScreen();
});

test("a queued price that conflicts with a colleague's overwrites its amount and currency", async () => {
  const { getProperty } = await openPriceConflict({ price: 95_000_000, currency: "ARS" });

  await press("Guardar el mío igual");

  await waitForText("Todo enviado");
  expect(await getProperty()).toMatchObject({ price: 110_000, currency: "USD" });
});

test("a discarded price gives way to the colleague's", async () => {
  await openPriceConflict();

  await press("Descartar Gorriti 4820");
  await press("Descartar");
  await press("Listo");

  await waitForText("USD 95.000");
});

test("a property whose owner was deleted meanwhile is corrected and sent", async () => {
  const agency = await createAgency();
  const deletedOwner = await seedClient(agency, { name: "Ana Núñez" });
  const owner = await seedClient(agency, { name: "Diego Paz" });
  const app = await renderApp({ agency });
  await openNewPropertyForm();
  await fillForm({ Dirección: "Gorriti 4820", Precio: "168.000" });
  await press("Propietario");
  await press(/Ana Núñez/);
  await app.goOffline();
  await saveNewProperty();
  await agency.api.delete(`/clients/${deletedOwner.id}`);
  await app.goOnline();

  await press(/1 cambio no se pudo guardar/);
  await waitForText("Propietario: Ese registro ya no existe");
  await press("Editar");
  await press("Propietario");
  await press(/Diego Paz/);
  await press("Guardar y enviar");

  await waitForText("Todo enviado");
  expect((await agency.api.get("/properties")).items).toMatchObject([
    { address: "Gorriti 4820", price: 168_000, ownerClientId: owner.id },
  ]);
});

test("signing out with an unsent write asks first, and keeps the write", async () => {
  const { app } = await editPriceOffline();
  await press("Volver");
  await press("Más");

  await press("Cerrar sesión");
  await waitForText(/Hay 1 cambio sin enviar/);
  await press("Cerrar igual");

  await waitForText("¿Primera vez en Ochava?");
  expect(screen.queryByText("1 cambio por enviar")).toBeNull();
  await waitFor(async () =>
    expect(await app.services.storage.getAllKeys()).toEqual([`queue:${app.member.id}:1`]),
  );
});

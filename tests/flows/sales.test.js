import { screen, waitFor } from "@testing-library/react-native";

import {
  createAgency,
  fillForm,
  openProperty,
  press,
  renderApp,
  seedClient,
  seedProperty,
  waitForNoText,
  waitForText,
} from "../support";

async function listItems(agency, url) {
  return (await agency.api.get(url)).items;
}

async function seedReservation(agency) {
  const property = await seedProperty(agency);
  const client = await seedClient(agency);
  const references = { propertyId: property.id, clientId: client.id };
  const terms = { price: 115_000, currency: "USD", buyerCommissionPct: 4 };
  const deal = await agency.api.post("/deals", { ...references, ...terms });
  const stage = { stage: "reserved", depositExpiresOn: "2020-01-15" };
  await agency.api.post(`/deals/${deal.id}/stage`, stage);
  return property;
}

test("a property goes from appraisal to closing and earns 8,050 on USD 115,000", async () => {
  const agency = await createAgency();
  await seedClient(agency);
  await seedProperty(agency, { address: "Thames 1720", zone: "Palermo", coveredM2: 60 });
  await seedProperty(agency, { status: "appraisal", price: null, zone: "Palermo", coveredM2: 59 });
  const { services } = await renderApp({ agency, role: "agent" });
  await openProperty("Honduras 5540");

  await press("Tasar");
  await press(/^Thames 1720/);
  await press("Guardar");
  await press("Informe");
  await press("Imprimir");
  await press("Usar como precio");
  await press("Confirmar");
  await press("Empezar a ofrecer");
  await press("Confirmar");
  await waitForText("Precio actual");
  await press("Volver");
  await press("Oferta");
  await press(/^Cliente/);
  await press(/Ana Núñez/);
  await fillForm({
    "Precio ofertado": "115.000",
    "Comisión comprador": "4",
    "Comisión vendedor": "3",
  });
  await press("Guardar");
  await press("Reservar");
  await press("Confirmar reserva");
  await press("Firmar contrato");
  await press("Confirmar firma");
  await press("Cerrar operación");
  await press("Confirmar cierre");

  await waitForText("Cierre en USD 115.000");
  expect(screen.getByText("USD 8.050")).toBeOnTheScreen();
  expect(services.calls.printHtml[0]).toContain("USD 118.000");
  expect(await listItems(agency, "/deals")).toMatchObject([{ stage: "closed", commission: 8_050 }]);
  expect(await listItems(agency, "/properties?status=sold")).toMatchObject([{ price: 118_000 }]);
});

test("a reservation on Today is closed offline, with its signboard and ad", async () => {
  const agency = await createAgency();
  const { id: propertyId } = await seedReservation(agency);
  const signboard = await agency.api.post("/signboards", { code: "S-01" });
  await agency.api.post(`/signboards/${signboard.id}/moves`, { propertyId });
  await agency.api.post("/ads", { propertyId, medium: "Zonaprop", start: "2020-01-01" });
  const app = await renderApp({ agency });
  await press(/La reserva venció el 15 ene 2020/);
  await waitForText("Reserva por USD 115.000");
  await waitForText("Precio de publicación");
  await app.goOffline();

  await press("Otra acción");
  await press("Cerrar operación");
  await press("Confirmar cierre");
  await waitForText("Retirar el cartel S-01");
  await waitForText("Finalizar el aviso en Zonaprop");
  await press("Confirmar");
  await press("Volver");
  await waitForNoText("Reservas por vencer");
  await app.goOnline();

  await waitFor(async () => expect(await listItems(agency, "/ads?state=running")).toEqual([]));
  expect(await listItems(agency, "/signboards")).toMatchObject([{ status: "warehouse" }]);
  expect(await listItems(agency, "/deals")).toMatchObject([{ stage: "closed", commission: 4_600 }]);
});

test("changing the status of a reserved property leads to its deal", async () => {
  const agency = await createAgency();
  await seedReservation(agency);
  await renderApp({ agency });
  await openProperty("Honduras 5540");
  await waitForText("Operaciones");

  await press("Cambiar estado");
  await press("Ver operación");
  await press("Otra acción");
  await press("Cancelar operación");
  await press("El cliente desistió");
  await press("Confirmar cancelación");

  await waitForText("Cancelada: El cliente desistió");
  await waitFor(async () => {
    expect(await listItems(agency, "/properties")).toMatchObject([{ status: "available" }]);
  });
});

test("a cost, an ad and a new signboard are saved offline and survive a restart", async () => {
  const agency = await createAgency();
  const { id: propertyId } = await seedProperty(agency);
  await agency.api.post("/costs", { propertyId, concept: "Plano", amount: 500, currency: "ARS" });
  const app = await renderApp({ agency });
  await openProperty("Honduras 5540");
  await press("Gestión");
  await waitForText("Plano");
  await waitForText("Agregar aviso");
  await app.goOffline();

  await press("Costo");
  await press("Limpieza");
  await fillForm({ Importe: "1.250,50" });
  await press("Guardar");
  await waitForText("$ 1.750,50");
  await press(/^Agregar aviso/);
  await press("Zonaprop");
  await press("Guardar");
  await press("Cartel");
  await press("Nuevo cartel");
  await fillForm({ Código: "S-07" });
  await press("Guardar");
  await waitFor(() => expect(screen.getAllByText("Pendiente")).toHaveLength(3));
  await app.restart();
  await app.goOnline();

  await waitFor(async () => {
    expect(await listItems(agency, "/signboards")).toMatchObject([{ code: "S-07", propertyId }]);
  });
  expect(await listItems(agency, "/ads")).toMatchObject([{ medium: "Zonaprop", cost: 0 }]);
  expect(await listItems(agency, "/costs/totals")).toMatchObject([{ amount: 1750.5 }]);
});

test("offline, an offer cannot reserve a property that another deal holds", async () => {
  const agency = await createAgency();
  const { id: propertyId } = await seedReservation(agency);
  const { id: clientId } = await seedClient(agency, { name: "Raúl Giménez" });
  await agency.api.post("/deals", { propertyId, clientId, price: 110_000, currency: "USD" });
  const app = await renderApp({ agency });
  await waitForText("Reservas por vencer");
  await app.goOffline();

  await press("Más");
  await press(/^Operaciones/);
  await press(/Raúl Giménez/);
  await press("Reservar");

  await waitForText("Hay una operación en curso");
  expect(screen.queryByText("Confirmar reserva")).toBeNull();
});

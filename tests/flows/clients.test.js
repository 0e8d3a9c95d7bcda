import { screen, waitFor } from "@testing-library/react-native";

import {
  createAgency,
  fillForm,
  press,
  renderApp,
  seedClient,
  seedProperty,
  typeInto,
  waitForNoText,
  waitForText,
} from "../support";

let agency;

beforeEach(async () => {
  agency = await createAgency();
});

async function openClients() {
  const app = await renderApp({ agency });
  await press("Clientes");
  return app;
}

async function openClient(values) {
  const client = await seedClient(agency, values);
  const app = await openClients();
  await press(/Ana Núñez/);
  return { ...app, fetchClient: () => agency.api.get(`/clients/${client.id}`), client };
}

test("creates a client with two phones and a rental interest", async () => {
  await openClients();
  await press("Nuevo cliente");
  await press("Agregar otro teléfono");
  await press("Agregar búsqueda");
  await press("Alquiler");
  await fillForm({
    "Nombre y apellido": "Sofía Benítez",
    Teléfono: "11 5555-0120",
    "Teléfono 2": "11 4555-0121",
    "Precio hasta": "700.000",
    Barrios: "Palermo",
  });

  await press("Guardar");

  await waitForText(/Hasta \$\s700\.000 · Palermo/);
  await waitForNoText("Pendiente");
  expect((await agency.api.get("/clients")).items).toMatchObject([
    {
      phones: ["11 5555-0120", "11 4555-0121"],
      roles: ["tenant"],
      interests: [{ operation: "rent", currency: "ARS", maxPrice: 700000, zones: ["Palermo"] }],
    },
  ]);
});

test("requires a phone or an e-mail address", async () => {
  await openClients();
  await press("Nuevo cliente");
  await typeInto("Nombre y apellido", "Sofía Benítez");

  await press("Guardar");

  await waitForText("Anotá al menos un teléfono o un correo");
});

test("fills the form from a contact and links to the client with the same phone", async () => {
  await seedClient(agency, { phones: ["(11) 5555 0142"] });
  await openClients();
  await press("Nuevo cliente");

  await press("Completar desde contactos");

  await waitForText("Ana Núñez ya tiene este teléfono o correo.");
  expect(screen.getByDisplayValue("Valeria Ortiz")).toBeOnTheScreen();
  await press("Ver ficha");
  await waitForText("Alta del cliente");
});

test("offers the settings when access to contacts is denied", async () => {
  const { services } = await openClients();
  services.contacts.result = { status: "denied" };
  await press("Nuevo cliente");
  await press("Completar desde contactos");

  await press("Abrir ajustes");

  expect(services.calls.openSettings).toHaveLength(1);
});

test("keeps a colleague's edit of another field", async () => {
  const { client, fetchClient } = await openClient();
  await press("Editar");
  await typeInto("Nombre y apellido", "Ana María Núñez");
  await agency.api.patch(`/clients/${client.id}`, { email: "ana@example.com" });

  await press("Guardar");

  await waitFor(async () =>
    expect(await fetchClient()).toMatchObject({
      name: "Ana María Núñez",
      email: "ana@example.com",
    }),
  );
});

test("filters the list by stage", async () => {
  await seedClient(agency);
  await seedClient(agency, { name: "Diego Paz", stage: "negotiating" });
  await openClients();
  await waitForText("2 clientes");

  await press("Etapa");
  await press("Negociando");

  await waitForText("1 cliente");
  expect(screen.queryByText("Ana Núñez")).toBeNull();
});

test("shows the matching property after an interest is added", async () => {
  await seedProperty(agency);
  await openClient();
  await press(/Agregar búsqueda/);
  await typeInto("Precio hasta", "U$S 150 mil");

  await press("Guardar");

  await waitForText("Honduras 5540");
});

test("deletes an edited interest without asking about the edits", async () => {
  const { fetchClient } = await openClient({ interests: [{ operation: "sale", currency: "USD" }] });
  await press(/Propiedad en venta/);
  await typeInto("Precio hasta", "100.000");

  await press("Eliminar búsqueda");
  await press("Eliminar");

  await waitForText("Para recibir coincidencias");
  expect((await fetchClient()).interests).toEqual([]);
});

test("records a stage change and a note in the timeline", async () => {
  await openClient();

  await press("Etapa: Nuevo");
  await press("Visitando");
  await press("Agregar nota");
  await typeInto("Nota", "Necesita balcón");
  await press("Guardar");

  await waitForText("Pasó a Visitando");
  await waitForText("Necesita balcón");
});

test("opens WhatsApp for the chosen phone", async () => {
  const { services } = await openClient({ phones: ["11 5555-0101", "0351 15 234-5678"] });

  await press("WhatsApp");
  await press("0351 15 234-5678");

  expect(services.calls.openUrl).toEqual(["https://wa.me/5493512345678"]);
});

test("deletes a client after confirmation and returns to the list", async () => {
  await openClient();

  await press("Eliminar cliente");
  await press("Eliminar");

  await waitForText("Sumá tu primer cliente");
  expect((await agency.api.get("/clients")).items).toEqual([]);
});

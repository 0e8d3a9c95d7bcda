import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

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
import { getAgencyDate, leaveAndReturn, seedAgendaItem } from "../support/agenda";

async function createAgencyWithRecords() {
  const agency = await createAgency();
  const [client, property] = await Promise.all([seedClient(agency), seedProperty(agency)]);
  return { agency, references: { clientId: client.id, propertyId: property.id } };
}

async function listItems(agency, url) {
  return (await agency.api.get(url)).items;
}

test("completing a visit offline asks how it went, and the answer enters the timeline", async () => {
  const { agency, references } = await createAgencyWithRecords();
  await seedAgendaItem(agency, { ...references, dayOffset: -2 });
  const app = await renderApp({ agency });
  await waitForText("Hace 2 días");
  await app.goOffline();

  await press("Completar: Visita con Ana Núñez");
  await press("No le interesó");
  await typeInto("Qué opinó", "Le resultó chico");
  await press("Guardar");
  await waitForNoText("Seguimientos atrasados");
  await app.goOnline();
  await press("Clientes");
  await press(/Ana Núñez/);

  await waitForText("Visita a Honduras 5540");
  await waitForText(/No le interesó · Le resultó chico/);
});

test("an overdue follow-up is rescheduled from Today", async () => {
  const { agency, references } = await createAgencyWithRecords();
  const followUp = getAgencyDate(agency, -2);
  await agency.api.post("/calls", { direction: "in", ...references, followUp });
  await renderApp({ agency });

  await press(/^Llamar a Ana Núñez/);
  await press("Reprogramar");
  await press("En una semana");
  await press("Guardar");

  await waitForText("Actividad reprogramada");
  await waitForNoText("Seguimientos atrasados");
  expect(await listItems(agency, "/calls")).toMatchObject([{ followUp: getAgencyDate(agency, 7) }]);
});

test("returning from a call offers the form, which two taps complete", async () => {
  const { agency, references } = await createAgencyWithRecords();
  const { services } = await renderApp({ agency });
  await press("Clientes");
  await press(/Ana Núñez/);

  await leaveAndReturn(() => press("Llamar"));
  await press("No atendió");
  await press("Guardar");

  await waitForText("Llamada guardada");
  expect(services.calls.openUrl).toEqual(["tel:1155550101"]);
  expect(await listItems(agency, "/calls")).toMatchObject([
    { direction: "out", result: "noAnswer", clientId: references.clientId },
  ]);
});

test("the follow-up of an unsent call can be deleted offline", async () => {
  const { agency } = await createAgencyWithRecords();
  const app = await renderApp({ agency });
  await waitForText("Agenda de hoy");
  await app.goOffline();
  await press("Más");
  await press(/^Llamadas/);
  await press("Registrar llamada");
  await typeInto("Teléfono", "11 4000-1234");
  await press("En 3 días");
  await press("Guardar");

  await press(/11 4000-1234/);
  await press(/Volver a llamar/);
  await press("Eliminar actividad");
  await press("Eliminar");
  await waitForNoText("Llamar a 11 4000-1234");
  await app.goOnline();

  await waitForNoText("Pendiente");
  expect(await listItems(agency, "/calls")).toMatchObject([{ followUp: null }]);
  expect(await listItems(agency, "/agenda")).toEqual([]);
});

test("an overlapping item shows a warning and saves without notification permission", async () => {
  const { agency, references } = await createAgencyWithRecords();
  await seedAgendaItem(agency, { ...references, dayOffset: 7, time: "10:30" });
  const { services } = await renderApp({ agency });
  services.reminders.isPermitted = false;
  await press("Abrir la agenda");
  await press("Siguiente");

  await press("Nueva actividad");
  await press("Reunión");
  await waitForText(/Se superpone con Visita con Ana Núñez \(10:30 a 11:00\)/);
  await press("Guardar");

  await waitForText("Guardado en la agenda");
  expect(await listItems(agency, "/agenda?type=meeting")).toMatchObject([{ remind: true }]);
});

test("a reminder opens its item, and follows an offline edit and the deletion", async () => {
  const { agency, references } = await createAgencyWithRecords();
  const item = await seedAgendaItem(agency, { ...references, dayOffset: 2, remind: true });
  const { services, goOffline } = await renderApp({ agency });
  const listBodies = () => services.reminders.scheduled.map(({ body }) => body);
  await waitFor(() => expect(listBodies()).toEqual(["10:30 a 11:00 · Honduras 5540"]));
  await goOffline();

  await act(async () => services.reminders.tap(item.id));
  await press("Editar");
  await press(/^Hora/);
  await fireEventAsync(screen.getByTestId("date-picker"), "confirm", new Date(2020, 0, 15, 17, 0));
  await press("Guardar");
  await waitFor(() => expect(listBodies()).toEqual(["17:00 a 17:30 · Honduras 5540"]));

  await press("Eliminar actividad");
  await press("Eliminar");
  await waitFor(() => expect(listBodies()).toEqual([]));
});

test("signing out cancels the reminders", async () => {
  const agency = await createAgency();
  await seedAgendaItem(agency, { dayOffset: 2, remind: true });
  const { services } = await renderApp({ agency });
  await waitFor(() => expect(services.reminders.scheduled).toHaveLength(1));

  await press("Más");
  await press("Cerrar sesión");

  await waitFor(() => expect(services.reminders.scheduled).toEqual([]));
});

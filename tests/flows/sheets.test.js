import { waitFor } from "@testing-library/react-native";

import {
  createAgency,
  press,
  renderApp,
  seedClient,
  seedProperty,
  waitForNoText,
  waitForText,
} from "../support";
import { seedAgendaItem } from "../support/agenda";

async function openProperty() {
  const agency = await createAgency();
  const owner = await seedClient(agency, { name: "Raúl Giménez", phones: ["11 5555-0199"] });
  const client = await seedClient(agency, { email: "ana@example.com" });
  const property = await seedProperty(agency, {
    ownerClientId: owner.id,
    unitNumber: "PB-9Z",
    description: "<script>Patio</script>",
  });
  const app = await renderApp({ agency });
  await press(/Ingresó Honduras 5540/);
  await waitForText("Raúl Giménez");
  return { agency, app, client, property };
}

async function openSendMenuForClient() {
  await press("Enviar ficha");
  await press(/^Para/);
  await press(/Ana Núñez/);
}

async function listSheetChannels(agency, client) {
  const { items } = await agency.api.get(`/timeline?clientId=${client.id}`);
  return items.filter(({ kind }) => kind === "sheetSent").map(({ details }) => details.channel);
}

test("the printed sheet has the public data as text, and nothing private", async () => {
  const { app } = await openProperty();

  await press("Enviar ficha");
  await press(/^Imprimir/);

  await waitFor(() => expect(app.services.calls.printHtml).toHaveLength(1));
  const [html] = app.services.calls.printHtml;
  expect(html).toMatch(/Ferreyra Propiedades.*Honduras 5540.*USD\s120\.000/s);
  expect(html).toContain("&lt;script&gt;Patio&lt;/script&gt;");
  expect(html).not.toMatch(/Giménez|5555-0199|PB-9Z/);
});

test("a mail whose response was lost is sent once, and enters the timeline", async () => {
  const { agency, app, client } = await openProperty();
  await openSendMenuForClient();
  await press(/^Enviar por correo/);
  app.proxy.selectFault = ({ method }) => method === "POST" && "dropResponse";
  await press("Enviar");
  await waitForText(/Esto necesita conexión/);
  app.proxy.selectFault = () => false;

  await press("Enviar");

  await press("Actividad");
  await waitForText("Ficha enviada por correo");
  expect((await agency.api.get("/mail/messages")).items).toMatchObject([
    { recipient: "ana@example.com", subject: "Departamento en venta: Honduras 5540" },
  ]);
  expect(await listSheetChannels(agency, client)).toEqual(["mail"]);
});

test("offline, a draft gets the PDF and the sending is queued for the timeline", async () => {
  const { agency, app, client } = await openProperty();
  await app.goOffline();
  await openSendMenuForClient();

  await press(/^Abrir en mi correo/);

  await press("Actividad");
  await waitForText("Ficha enviada por correo");
  expect(app.services.calls.openDraft).toMatchObject([
    { recipient: "ana@example.com", attachmentUri: "file:///cache/document.pdf" },
  ]);
  await app.goOnline();
  await waitFor(async () => expect(await listSheetChannels(agency, client)).toEqual(["mail"]));
  await waitForNoText("Pendiente");
});

test("the owner's report has the feedback, and no client's name or typed result", async () => {
  const { agency, app, client, property } = await openProperty();
  const references = { clientId: client.id, propertyId: property.id };
  await seedAgendaItem(agency, { ...references, done: true, feedback: "Cocina <chica>" });
  await agency.api.post("/calls", { ...references, direction: "in", result: "Ana ofrece 100" });
  await press(/^Informe al propietario/);
  await waitForText("Otras llamadas");

  await press("Enviar PDF");

  const [{ html }] = app.services.calls.sharePdf;
  expect(html).toMatch(/Para Raúl Giménez.*Cocina &lt;chica&gt;/s);
  expect(html).not.toMatch(/Ana|5555-0101/);
});

test("without SMTP settings the menu offers only the draft", async () => {
  const { app } = await openProperty();
  const availabilityRequests = [];
  app.proxy.selectFault = ({ url }) =>
    url === "/mail/availability" && availabilityRequests.push(url) && { enabled: false };

  await press("Enviar ficha");

  await waitFor(() => expect(availabilityRequests).not.toEqual([]));
  await waitForText("Abrir en mi correo");
  await waitForNoText("Enviar por correo");
});

test("an undelivered mail appears on Today, where it is retried", async () => {
  const agency = await createAgency();
  const today = await agency.api.get("/today");
  const message = {
    id: "m1",
    recipient: "ana@example.com",
    subject: "Ficha",
    createdAt: "2025-03-10T15:00:00Z",
  };
  const { proxy } = await renderApp({ agency });
  let failedMail = [message];
  proxy.selectFault = ({ url }) => {
    if (url === "/today") return { ...today, failedMail };
    if (url !== "/mail/messages/m1/retry") return false;
    failedMail = [];
    return message;
  };

  await press(/^No llegó a ana@example.com/);
  await press("Reintentar");

  await waitForNoText("Correos que no llegaron");
});

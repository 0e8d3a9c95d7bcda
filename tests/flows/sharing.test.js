import {
  createAgency,
  dumpStorage,
  press,
  renderApp,
  seedClient,
  seedPartner,
  seedPartnerRequest,
  seedProperty,
  typeInto,
  waitForNoText,
  waitForText,
} from "../support";

async function openSharing() {
  await press("Más");
  await press(/^Colegas/);
}

test("an admin invites an agency by its code, after correcting a wrong one", async () => {
  const [agency, other] = await Promise.all([createAgency(), createAgency({ name: "Rivas" })]);
  await renderApp({ agency });
  await openSharing();
  await press("Ver inmobiliarias");
  await press("Agregar colega");
  await typeInto("Código de la inmobiliaria", "0000-0000");
  await press("Enviar solicitud");
  await waitForText("Ninguna inmobiliaria tiene ese código.");

  await typeInto("Código de la inmobiliaria", other.code);
  await press("Enviar solicitud");

  await waitForText(/Esperando respuesta/);
  await waitForText("Rivas");
});

test("an admin accepts a request, sees its properties and stops sharing", async () => {
  const agency = await createAgency();
  await seedProperty(await seedPartnerRequest(agency), { shared: true });
  await renderApp({ agency });
  await press(/Solicitud de un colega/);
  await press("Aceptar");
  await press(/Colegas desde/);
  await press("Ver sus propiedades");
  await waitForText("Honduras 5540");

  await press("Inmobiliarias");
  await press(/Colegas desde/);
  await press("Dejar de compartir");
  await waitForText("¿Dejar de compartir con Alsina Bienes Raíces?");
  await press("Dejar de compartir");

  await waitForText("Sumá a tus colegas");
});

test("a partner's match is never stored, and closes when the partner revokes", async () => {
  const agency = await createAgency();
  const partner = await seedPartner(agency);
  await seedProperty(partner, { address: "Nicaragua 4632", shared: true });
  await seedClient(agency, { interests: [{ operation: "sale", currency: "USD" }] });
  const { services } = await renderApp({ agency, role: "agent" });
  await press("Clientes");
  await press(/Ana Núñez/);
  await press(/Nicaragua 4632/);
  await waitForText(/Solo lectura/);
  const storedText = await dumpStorage(services);

  await partner.api.post(`/partnerships/${partner.partnershipId}/revoke`);

  await waitForText("Ya no está compartida");
  await waitForNoText(/Nicaragua 4632/);
  expect(storedText).toContain("Ana Núñez");
  expect(storedText).not.toMatch(/Nicaragua|5555-0900/);
});

test("a revoked property is not displayed again offline", async () => {
  const agency = await createAgency();
  const partner = await seedPartner(agency);
  await seedProperty(partner, { address: "Nicaragua 4632", shared: true });
  const app = await renderApp({ agency, role: "agent" });
  await openSharing();
  await press(/Nicaragua 4632/);
  await waitForText(/Solo lectura/);
  await partner.api.post(`/partnerships/${partner.partnershipId}/revoke`);
  await waitForText("Ya no está compartida");

  await app.goOffline();
  await press("Volver");

  await waitForText("Reintentar");
  await waitForNoText(/Nicaragua 4632/);
});

test("search labels a partner's property, and can leave it out", async () => {
  const agency = await createAgency();
  await seedProperty(agency, { address: "Gorriti 4820" });
  await seedProperty(await seedPartner(agency), { address: "Nicaragua 4632", shared: true });
  await renderApp({ agency, role: "agent" });
  await press("Propiedades");
  await press("Buscar propiedades");
  await waitForText("De colega");
  await waitForText("Nicaragua 4632");

  await press("Incluir colegas");

  await waitForNoText("Nicaragua 4632");
  await waitForText("Gorriti 4820");
});

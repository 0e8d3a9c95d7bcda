import {
  createAgency,
  dumpStorage,
  openProperty,
  openSetting,
  press,
  renderApp,
  seedProperty,
  waitForNoText,
  waitForText,
} from "../support";

test("switching on the catalogue shows a working link and its iframe snippet", async () => {
  const agency = await createAgency();
  await seedProperty(agency, { publishWeb: true });
  const { services } = await renderApp({ agency });
  await openSetting("Sitio web");

  await press("Catálogo público");
  await press("Copiar");
  await press("Copiar código HTML");

  const [url, snippet] = services.calls.copyText;
  expect(await agency.api.get(new URL(url).pathname)).toContain("Honduras 5540");
  expect(snippet).toContain(`<iframe src="${url}"`);
});

test("the key is shown once and never stored, and its inquiries reach Today", async () => {
  const agency = await createAgency();
  await seedProperty(agency);
  const { services } = await renderApp({ agency });
  await openSetting("Sitio web");
  await press("Generar clave");
  await press("Copiar clave");
  const [key] = services.calls.copyText;
  await press("Cerrar");
  await waitForText("Activa");
  await waitForNoText(key);

  const inquiry = { name: "Sofía Lema", phone: "11 5555-0123" };
  await agency.api.post("/website/inquiries", inquiry, { headers: { "X-Website-Key": key } });

  await press("Volver");
  await press("Volver");
  await press("Hoy");
  await press(/Consulta web de Sofía Lema/);
  await waitForText("Consulta desde la web");
  expect(await dumpStorage(services)).not.toContain(key);
});

test("an agent sends a property's link and then revokes it", async () => {
  const agency = await createAgency();
  await seedProperty(agency);
  const { services } = await renderApp({ agency, role: "agent" });
  await openProperty("Honduras 5540");
  await press("Enviar ficha");
  await press(/Enviar enlace/);
  await waitForText(/^http.*\/ficha\//);
  const [path] = services.calls.shareText[0].match(/\/ficha\/\w+/);
  expect(await agency.api.get(path)).toContain("Honduras 5540");

  await press("Desactivar enlace");
  await waitForText("¿Desactivar el enlace?");
  await press("Desactivar enlace");

  await waitForNoText(/^http.*\/ficha\//);
  await expect(agency.api.get(path)).rejects.toThrow("Esta página no está disponible");
});

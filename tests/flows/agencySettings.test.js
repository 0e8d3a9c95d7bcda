import { fireEventAsync, screen } from "@testing-library/react-native";

import {
  createAgency,
  fillForm,
  openNewPropertyForm,
  openSetting,
  press,
  renderApp,
  seedClient,
  waitForNoText,
  waitForText,
} from "../support";

test("saves the agency's logo, contact and time zone, and keeps a colleague's edit", async () => {
  const agency = await createAgency({ country: "CL" });
  await renderApp({ agency });
  await openSetting("Datos y logo");
  await agency.api.patch("/agency", { licenceNumber: "ACOP 12" });

  await press("Elegir logo");
  await waitForText("Cambiar logo");
  await fillForm({ Teléfono: "9 5555 0101" });
  await press(/^Zona horaria/);
  await press("Chile: Aysén y Magallanes");
  await press("Guardar");

  await waitForText(/9 5555 0101/);
  expect((await agency.api.get("/me")).agency).toMatchObject({
    phone: "9 5555 0101",
    licenceNumber: "ACOP 12",
    timeZone: "America/Punta_Arenas",
    logoUrl: expect.stringMatching(/^\/logos\//),
  });
});

test("a new default currency reaches the property form", async () => {
  await renderApp({ agency: await createAgency() });
  await openSetting("Monedas");

  await press("Guaraní");
  const [saleCurrencyChip] = screen.getAllByRole("radio", { name: "PYG" });
  await fireEventAsync.press(saleCurrencyChip);
  await press("Guardar");
  await waitForText("Cambios guardados");
  await press("Volver");
  await openNewPropertyForm();

  expect(await screen.findByLabelText("Moneda: PYG")).toBeOnTheScreen();
});

test("a currency change reaches a colleague's open form", async () => {
  const agency = await createAgency();
  await renderApp({ agency, role: "agent" });
  await openNewPropertyForm();
  await press("Moneda: USD");

  await agency.api.patch("/agency", { enabledCurrencies: ["ARS", "USD", "UYU"] });

  await waitForText("Peso uruguayo");
});

test("revokes an unused invite", async () => {
  const agency = await createAgency();
  await agency.api.post("/invites", { role: "agent" });
  await renderApp({ agency });
  await openSetting("Equipo");

  await press("Anular invitación: Agente");
  await press("Anular");

  await waitForNoText("Invitaciones sin usar");
  expect((await agency.api.get("/invites")).items).toEqual([]);
});

test("deactivation hands the records over, and reactivation restores access", async () => {
  const agency = await createAgency();
  const [agent, successor] = [await agency.addMember("agent"), await agency.addMember("rentals")];
  const client = await seedClient(agency, { agentId: agent.id });
  await renderApp({ agency });
  await openSetting("Equipo");

  await press(/Martín Sosa/);
  await press(/^Quitar acceso/);
  await press(/^Pasar su cartera a/);
  await press("Paula Ríos");
  await press("Quitar acceso");
  await waitForText("Sin acceso");
  await press(/Martín Sosa/);
  await press(/^Devolver acceso/);

  await waitForNoText("Sin acceso");
  await waitForText("Martín Sosa ya puede ingresar");
  expect((await agency.api.get(`/clients/${client.id}`)).agentId).toBe(successor.id);
});

test("an admin who gives up the role leaves the administration screens", async () => {
  const agency = await createAgency();
  await agency.addMember("agent");
  await renderApp({ agency });
  await openSetting("Equipo");
  await press(/Martín Sosa/);
  await press(/^Cambiar rol/);
  await press("Administración");
  await press("Guardar");
  await waitForNoText("Agente");

  await press(/Lucía Ferreyra/);
  await press(/^Cambiar rol/);
  await press("Agente");
  await press("Guardar");

  await waitForText("Mi perfil");
  expect(screen.queryByText("Equipo")).toBeNull();
});

test("a deactivated member's open app returns to Sign in", async () => {
  const agency = await createAgency();
  const app = await renderApp({ agency, role: "agent" });
  await waitForText("Cargá tu primera propiedad");

  await agency.api.patch(`/members/${app.member.id}`, { active: false });

  await waitForText("Ingresar");
});

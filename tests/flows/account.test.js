import { screen } from "@testing-library/react-native";

import {
  PASSWORD,
  createAgency,
  createEmail,
  fillForm,
  press,
  renderApp,
  waitForText,
} from "../support";

async function signIn(email, password) {
  await fillForm({ "Correo electrónico": email, Contraseña: password });
  await press("Ingresar");
}

test("a wrong password shows a message and keeps the e-mail address", async () => {
  const { admin } = await createAgency();
  await renderApp();

  await signIn(admin.email, "otra-contraseña");

  await waitForText("El correo o la contraseña no coinciden.");
  expect(screen.getByLabelText("Correo electrónico")).toHaveDisplayValue(admin.email);
});

test("a session survives an offline restart", async () => {
  const { admin } = await createAgency();
  const app = await renderApp();
  await signIn(admin.email, PASSWORD);
  await waitForText("Cargá tu primera propiedad");

  await app.goOffline();
  await app.restart();

  await waitForText("Sin conexión");
  await waitForText("Cargá tu primera propiedad");
});

test("an invite code joins the agency that issued it", async () => {
  const agency = await createAgency({ name: "Casas del Sur" });
  const { code } = await agency.api.post("/invites", { role: "agent" });
  await renderApp();

  await press("Tengo un código de invitación");
  await fillForm({
    "Código de invitación": code,
    "Nombre y apellido": "Martín Sosa",
    "Correo electrónico": createEmail(),
    Contraseña: PASSWORD,
  });
  await press("Unirme");

  await waitForText("Hola, Martín");
  await waitForText(/Casas del Sur/);
});

test("creating an invite offline explains that it needs a connection", async () => {
  const app = await renderApp({ agency: await createAgency() });
  await press(/Invitar a tu equipo/);
  await app.goOffline();

  await press("Crear código");

  await waitForText(/Esto necesita conexión/);
});

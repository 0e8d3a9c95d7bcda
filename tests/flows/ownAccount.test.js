import { screen } from "@testing-library/react-native";

import {
  PASSWORD,
  createAgency,
  fillForm,
  openSetting,
  press,
  renderApp,
  waitForText,
} from "../support";

const NEW_PASSWORD = "otra-contraseña";

async function requestResetCode(email) {
  await fillForm({ "Correo electrónico": email });
  await press("Olvidé mi contraseña");
  await press("Pedir código");
}

async function openDeletionForm() {
  await openSetting("Mi perfil");
  await press("Eliminar mi cuenta");
}

test("changes the password after refusing a wrong current one", async () => {
  const agency = await createAgency();
  await renderApp({ agency });
  await openSetting("Mi perfil");
  await press(/^Cambiar contraseña/);

  await fillForm({ "Contraseña actual": "incorrecta", "Contraseña nueva": NEW_PASSWORD });
  await press("Guardar");
  await waitForText("La contraseña no es correcta.");
  await fillForm({ "Contraseña actual": PASSWORD });
  await press("Guardar");

  await waitForText("Contraseña cambiada");
  const credentials = { email: agency.admin.email, password: NEW_PASSWORD };
  expect((await agency.api.post("/auth/login", credentials)).member.id).toBe(agency.admin.id);
});

test("a code that an admin issues sets a new password and signs in", async () => {
  const agency = await createAgency();
  const agent = await agency.addMember("agent");
  const app = await renderApp({ agency });
  await openSetting("Equipo");
  await press(/Martín Sosa/);
  await press(/^Código de contraseña/);
  await press("Crear código");
  await press("Copiar código");
  await press("Cerrar");
  await press("Volver");
  await press("Volver");
  await press("Cerrar sesión");

  await press("Olvidé mi contraseña");
  await press("Ya tengo un código");
  await fillForm({
    "Correo electrónico": agent.email,
    Código: app.services.calls.copyText[0],
    "Contraseña nueva": NEW_PASSWORD,
  });
  await press("Guardar");

  await waitForText("Hola, Martín");
});

test("with SMTP, a reset request announces the mail and refuses a wrong code", async () => {
  const { admin } = await createAgency();
  await renderApp();

  await requestResetCode(admin.email);
  await waitForText(/el código ya va en camino/);
  await fillForm({ Código: "AAAA-AAAA", "Contraseña nueva": NEW_PASSWORD });
  await press("Guardar");

  await waitForText("El código no es correcto o ya venció.");
});

test("without SMTP, a reset request says who issues the code", async () => {
  const app = await renderApp();
  app.proxy.selectFault = () => ({ mailEnabled: false });

  await requestResetCode("ana@example.com");

  await waitForText(/Este servidor no envía correos/);
});

test("deleting an account erases its queue and cache from the phone", async () => {
  const agency = await createAgency();
  const app = await renderApp({ agency, role: "agent" });
  app.proxy.selectFault = ({ method, url }) => method === "POST" && url === "/clients" && 429;
  await press("Clientes");
  await press("Nuevo cliente");
  await fillForm({ "Nombre y apellido": "Ana Núñez", Teléfono: "11 5555-0101" });
  await press("Guardar");
  await waitForText("Llamar");
  await press("Volver");
  await openDeletionForm();
  await waitForText("También se pierde 1 cambio sin enviar.");

  await fillForm({ Contraseña: PASSWORD, "Escribí «ELIMINAR» para confirmar": "eliminar" });
  await press("Eliminar");

  await waitForText("Cuenta eliminada");
  expect(await app.services.storage.getAllKeys()).toEqual([]);
  expect(screen.queryByText(/Tu sesión venció/)).toBeNull();
  expect((await agency.api.get("/members")).items).toHaveLength(1);
});

test("the last admin deletes the agency only after typing its name", async () => {
  const agency = await createAgency({ name: "Casas del Sur" });
  await renderApp({ agency });
  await openDeletionForm();
  const confirmationLabel = "Escribí «Casas del Sur» para confirmar";

  await fillForm({ Contraseña: PASSWORD, [confirmationLabel]: "ELIMINAR" });
  await press("Eliminar");
  await waitForText("El texto no coincide.");
  await fillForm({ [confirmationLabel]: "casas del sur" });
  await press("Eliminar");

  await waitForText("Inmobiliaria eliminada");
  await expect(agency.api.get("/me")).rejects.toThrow("unauthenticated");
});

import { PASSWORD, createEmail, fillForm, press, renderApp, waitForText } from "../support";

test("check 1: a new agency in Uruguay sees the prompt to add a property", async () => {
  const { services } = await renderApp();

  await press("Crear una inmobiliaria");
  await press("Uruguay");
  await fillForm({
    "Nombre de la inmobiliaria": "Rambla Propiedades",
    "Nombre y apellido": "Lucía Ferreyra",
    "Correo electrónico": createEmail(),
    Contraseña: PASSWORD,
  });
  await press("Crear cuenta");

  await waitForText("Cargá tu primera propiedad");
  await waitForText("Agregar propiedad");
  const { agency } = JSON.parse(await services.storage.getItem("profile"));
  expect(agency).toMatchObject({ country: "UY", defaultCurrency: "UYU" });
});

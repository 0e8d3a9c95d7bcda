import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { startPreview } from "./support/startPreview.mjs";

let preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview?.stop());

test("a listing typed by a new agency reaches the matching client on Today", async () => {
  const app = await preview.openApp({ role: "signedOut" });

  await app.press("Crear una inmobiliaria");
  await app.fill("Nombre de la inmobiliaria", "Sosa Propiedades");
  await app.press("Argentina");
  await app.fill("Nombre y apellido", "Martín Sosa");
  await app.fill("Correo electrónico", "martin@example.com");
  await app.fill("Contraseña", "contraseña-de-prueba");
  await app.press("Crear cuenta");

  await app.press("Agregar un cliente");
  await app.fill("Nombre y apellido", "Ana Núñez");
  await app.fill("Teléfono", "11 5555-0101");
  await app.press("Agregar búsqueda");
  await app.fill("Precio hasta", "200.000");
  await app.press("Guardar");
  await app.press("Volver");

  await app.press("Agregar propiedad");
  await app.fill("Dirección", "Honduras 5540");
  await app.fill("Precio", "U$S 185.000");
  await app.press("Siguiente");
  await app.press("Siguiente");
  await app.press("Guardar");
  await app.press("Volver");

  await app.press("1 cliente busca algo así");
  await app.waitForText("Ana Núñez");
  assert.deepEqual(app.pageErrors, []);
});

import {
  createAgency,
  openProperty,
  press,
  renderApp,
  seedProperty,
  typeInto,
  waitForText,
} from "../support";

test("check 4: a price change appears on Today", async () => {
  const agency = await createAgency();
  await seedProperty(agency, { address: "Gorriti 4820", price: 100_000, currency: "ARS" });
  await renderApp({ agency, role: "agent" });

  await openProperty("Gorriti 4820");
  await press("Editar");
  await typeInto("Precio", "110.000");
  await press("Guardar");
  await waitForText("$ 110.000");
  await press("Volver");
  await press("Hoy");

  await waitForText("Subió a $ 110.000");
  await waitForText(/antes \$ 100\.000/);
});

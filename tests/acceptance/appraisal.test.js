import {
  createAgency,
  fillForm,
  openProperty,
  press,
  renderApp,
  seedProperty,
  waitForText,
} from "../support";

test("check 5: comparables of 50 m² at 100,000 and 100 m² at 180,000 value 60 m² at 114,000", async () => {
  const agency = await createAgency();
  await seedProperty(agency, { status: "appraisal", price: null });
  await renderApp({ agency, role: "agent" });
  await openProperty("Honduras 5540");
  await press("Tasar");

  await fillForm({ "m² cubiertos": "60", Precio: "100.000", "m²": "50" });
  await press("Agregar comparable");
  await fillForm({ Precio: "180.000", "m²": "100", Ajuste: "0" });

  await waitForText("USD 114.000");
  await press("Guardar");
  await waitForText("Usar como precio");
  expect((await agency.api.get("/appraisals")).items).toMatchObject([{ suggestedValue: 114_000 }]);
});

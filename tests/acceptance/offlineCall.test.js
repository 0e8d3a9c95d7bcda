import { createAgency, press, renderApp, typeInto, waitForNoText, waitForText } from "../support";
import { getAgencyDate } from "../support/agenda";

test("check 10: a call logged in airplane mode is pending, and syncs after reconnecting", async () => {
  const agency = await createAgency();
  const app = await renderApp({ agency, role: "agent" });
  await waitForText("Cargá tu primera propiedad");
  await app.goOffline();

  await press("Más");
  await press(/^Llamadas/);
  await press("Registrar llamada");
  await typeInto("Teléfono", "11 4000-1234");
  await press("Quiere visitar");
  await press("En 3 días");
  await press("Guardar");

  await waitForText("11 4000-1234");
  await waitForText("Pendiente");
  expect((await agency.api.get("/calls")).items).toEqual([]);

  await app.goOnline();

  await waitForNoText("Pendiente");
  await waitForText("11 4000-1234");
  expect((await agency.api.get("/calls")).items).toMatchObject([
    { direction: "in", result: "wantsVisit", followUp: getAgencyDate(agency, 3) },
  ]);
  expect((await agency.api.get("/agenda")).items).toMatchObject([{ phone: "11 4000-1234" }]);
});

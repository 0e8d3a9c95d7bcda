import { screen } from "@testing-library/react-native";

import {
  createAgency,
  openProperty,
  press,
  renderApp,
  seedProperty,
  waitForNoText,
  waitForText,
} from "../support";

test("check 6: assigning a placed signboard to another property records a move", async () => {
  const agency = await createAgency();
  const propertyA = await seedProperty(agency, { address: "Thames 1720" });
  await seedProperty(agency, { address: "Gorriti 4820" });
  const signboard = await agency.api.post("/signboards", { code: "S-01" });
  await agency.api.post(`/signboards/${signboard.id}/moves`, { propertyId: propertyA.id });
  await renderApp({ agency, role: "agent" });
  await openProperty("Thames 1720");
  await press("Gestión");
  await waitForText("S-01");
  await press("Volver");
  await openProperty("Gorriti 4820");

  await press("Cartel");
  await press(/^S-01/);
  await press("Mover");

  await waitForText("S-01");
  await press("Actividad");
  await press(/^Se colocó el cartel S-01/);
  await waitForText("Colocado en Gorriti 4820");
  expect(screen.getByText(/^Desde Thames 1720/)).toBeOnTheScreen();
  await press(/^Colocado en Thames 1720/);
  await press("Actividad");
  await waitForText("Se retiró el cartel S-01");
  await press("Gestión");
  await waitForText("Agregar aviso");
  await waitForNoText("S-01");
});

import { screen } from "@testing-library/react-native";

import {
  createAgency,
  openProperty,
  press,
  renderApp,
  seedClient,
  seedPartner,
  seedProperty,
  waitForText,
} from "../support";

test("check 11: a partner sees a shared property read-only, without the owner's phone", async () => {
  const agencyB = await createAgency();
  const agencyA = await seedPartner(agencyB);
  const owner = await seedClient(agencyA, { name: "Raúl Dueño", phones: ["11 4444-7777"] });
  await seedProperty(agencyA, { ownerClientId: owner.id, unitNumber: "9° Z" });
  await renderApp({ agency: agencyA });
  await openProperty("Honduras 5540");
  await waitForText("11 4444-7777");
  await press("Editar");
  await press("Compartir con colegas");
  await press("Guardar");
  await waitForText("Compartida");
  await screen.unmountAsync();

  await renderApp({ agency: agencyB, role: "agent" });
  await press(/Un colega compartió una propiedad/);

  await waitForText("Compartida por Alsina Bienes Raíces. Solo lectura.");
  await waitForText("USD 120.000");
  await waitForText("11 5555-0900");
  expect(screen.queryAllByText(/4444-7777|Raúl Dueño|9° Z/)).toEqual([]);
  expect(screen.queryAllByRole("button", { name: /Editar|Cambiar estado|fotos|Ubicar/i })).toEqual(
    [],
  );
});

import { createAgency, press, renderApp, seedClient, seedProperty, waitForText } from "../support";
import { seedLease } from "../support/rentals";

test("check 9: a client who owns a property cannot be deleted", async () => {
  const agency = await createAgency();
  const owner = await seedClient(agency, { name: "Raúl Giménez" });
  await seedProperty(agency, { ownerClientId: owner.id });
  await renderApp({ agency, role: "agent" });

  await press("Clientes");
  await press(/Raúl Giménez/);
  await press("Eliminar cliente");

  await waitForText("No se puede eliminar: tiene propiedades a su nombre.");
  await waitForText("Raúl Giménez");
  expect((await agency.api.get("/clients")).totalCount).toBe(1);
});

test("a client who holds a lease cannot be deleted", async () => {
  const agency = await createAgency();
  await seedLease(agency);
  await renderApp({ agency, role: "rentals" });

  await press("Clientes");
  await press(/^TV.*Tomás Vera|^Tomás Vera/);
  await waitForText("Contratos");
  await press("Eliminar cliente");
  await press("Eliminar");

  await waitForText("No se puede eliminar: el cliente figura en un contrato de alquiler.");
  expect((await agency.api.get("/clients")).totalCount).toBe(2);
});

import { createAgency, press, renderApp, seedProperty, waitForText } from "../support";

test("a colleague's change appears without a refresh, and only its screen refetches", async () => {
  const agency = await createAgency();
  const property = await seedProperty(agency, { price: 120_000 });
  const { proxy } = await renderApp({ agency, role: "agent" });
  await press("Propiedades");
  await waitForText("USD 120.000");
  // The first change also outlasts the refetches that follow the app's start.
  await agency.api.patch(`/properties/${property.id}`, { price: 115_000 });
  await waitForText("USD 115.000");
  const requestCount = proxy.requests.length;

  await agency.api.patch(`/properties/${property.id}`, { price: 110_000 });

  await waitForText("USD 110.000");
  expect(proxy.requests.slice(requestCount).map(({ url }) => url)).not.toContain("/today");
});

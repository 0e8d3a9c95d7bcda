import { screen, waitFor } from "@testing-library/react-native";

import { createAgency, press, renderApp, seedProperty, waitForText } from "../support";

test("opens the record of a news entry", async () => {
  const agency = await createAgency();
  await seedProperty(agency);
  await renderApp({ agency });

  await press(/Ingresó Honduras 5540/);

  await press("Actividad");
  await waitForText("Ingreso de la propiedad");
});

test("marks the news as read when the user leaves the list", async () => {
  const agency = await createAgency();
  await seedProperty(await agency.addMember("agent"));
  await renderApp({ agency });
  await screen.findByRole("button", { name: "Novedades", value: { text: "1" } });
  await press("Novedades");
  await waitForText(/^Venta · USD\s120\.000 · \d\d:\d\d$/);

  await press("Volver");

  await waitFor(() =>
    expect(screen.getByLabelText("Novedades")).not.toHaveAccessibilityValue({ text: "1" }),
  );
  await waitFor(async () => expect((await agency.api.get("/today")).unreadNewsCount).toBe(0));
});

test("creates and shares an invite code from the first steps", async () => {
  const { services } = await renderApp({ agency: await createAgency() });
  await press(/Invitar a tu equipo/);
  await press("Crear código");

  await press("Compartir invitación");

  const code = screen.getByText(/^\w{4}-\w{4}-\w{4}$/).props.children;
  expect(services.calls.shareText).toEqual([expect.stringContaining(code)]);
});

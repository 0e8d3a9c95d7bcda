import { screen } from "@testing-library/react-native";

import { createAgency, press, renderApp, waitForText } from "../support";

test("keeps the selected language after a restart", async () => {
  const app = await renderApp({ agency: await createAgency() });
  await press("Más");
  await press(/^Ajustes/);
  await press(/^Idioma/);

  await press("English");
  await app.restart();

  await waitForText("Add your first property");
});

test("hides administration entries from an agent", async () => {
  await renderApp({ agency: await createAgency(), role: "agent" });

  await press("Más");

  await waitForText("Ajustes");
  expect(screen.queryByText("Gastos")).toBeNull();
});

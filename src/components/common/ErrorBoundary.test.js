import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Text } from "react-native";

import { createI18n } from "../../i18n/createI18n";
import ErrorBoundary from "./ErrorBoundary";

test("mounts its children again after a rendering error", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error("Rendering failed");
  });
  await renderAsync(
    <I18nextProvider i18n={createI18n("es", "AR")}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  Content.mockImplementation(() => <Text>Hoy</Text>);

  await fireEventAsync.press(screen.getByLabelText("Volver al inicio"));

  expect(screen.getByText("Hoy")).toBeOnTheScreen();
});

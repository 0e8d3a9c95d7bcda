import { fireEvent, render, screen } from "@testing-library/react-native";
import { Keyboard, ScrollView, TextInput } from "react-native";

import KeyboardScrollView from "./KeyboardScrollView";

function resizeViewport(height) {
  fireEvent(screen.getByTestId("form"), "layout", { nativeEvent: { layout: { height } } });
}

test("reveals the focused input when the height shrinks after the keyboard has opened", () => {
  jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (_contentView, onSuccess) => onSuccess(0, 500, 300, 48),
  });
  render(<KeyboardScrollView testID="form" />);
  resizeViewport(700);

  resizeViewport(400);

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 188 }]]);
});

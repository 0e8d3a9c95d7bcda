import { act, fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

// These helpers never poll with getBy*, which formats the whole element tree at every miss.

const PRESSABLE_ROLE = /^(button|tab|link|radio|checkbox|switch|menuitem|combobox)$/;

// A sheet or dialog renders after the screen that it covers, so the last match is the top one.
async function selectTopmost(elementsPromise) {
  return (await elementsPromise).at(-1);
}

/** Presses the enabled control with this accessible name or text, once it appears. */
export async function press(name) {
  const control = await selectTopmost(
    screen.findAllByRole(PRESSABLE_ROLE, { name, disabled: false }),
  );
  // Not fireEventAsync, which awaits the handler: it may be waiting for a confirmation dialog.
  await act(async () => {
    fireEvent.press(control);
  });
}

/** Replaces the text of the input with this label, once it appears. */
export async function typeInto(label, text) {
  const input = await waitFor(() => {
    const inputs = screen.queryAllByLabelText(label).filter(({ type }) => type === "TextInput");
    if (inputs.length === 0) throw new Error(`No TextInput has the label ${label}`);
    return inputs.at(-1);
  });
  await fireEventAsync.changeText(input, text);
}

/** Types each value of `textsByLabel` into the input that its key labels. */
export async function fillForm(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await typeInto(label, text);
}

export function waitForText(text) {
  return selectTopmost(screen.findAllByText(text));
}

export function waitForNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

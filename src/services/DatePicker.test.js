import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import OverlayProvider from "../components/modals/OverlayProvider";
import LocaleProvider from "../i18n/LocaleProvider";
import DatePicker from "./DatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: require("react-native").View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date("2025-03-10T12:00:00Z");
const SELECTED_DATE = new Date("2025-03-15T12:00:00Z");

const userActions = Platform.select({
  android: {
    confirmDate: (date) => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
    // The dialog reports the date that it displays.
    confirmDisplayedDate: () =>
      userActions.confirmDate(DateTimePickerAndroid.open.mock.lastCall[0].minimumDate),
    cancelPicker: () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss(),
  },
  ios: {
    confirmDate(date) {
      fireEvent(screen.getByTestId("date-picker"), "valueChange", {}, date);
      fireEvent.press(screen.getByLabelText("Listo"));
    },
    confirmDisplayedDate: () => fireEvent.press(screen.getByLabelText("Listo")),
    cancelPicker: () => fireEvent.press(screen.getAllByLabelText("Cerrar")[0]),
  },
});

async function renderPicker(limitProps) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <LocaleProvider storage={createFakeStorage()}>
      <OverlayProvider>
        <DatePicker visible mode="date" value={INITIAL_DATE} {...limitProps} {...handlers} />
      </OverlayProvider>
    </LocaleProvider>,
  );
  await act(async () => {});
  return handlers;
}

test("confirms the selected date", async () => {
  const { onConfirm } = await renderPicker();

  userActions.confirmDate(SELECTED_DATE);

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test("confirms the minimum date when the initial value precedes it", async () => {
  const { onConfirm } = await renderPicker({ minimumDate: SELECTED_DATE });

  userActions.confirmDisplayedDate();

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test("reports a dismissal", async () => {
  const { onCancel } = await renderPicker();

  userActions.cancelPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

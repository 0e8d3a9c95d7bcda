import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { AccessibilityInfo } from "react-native";

import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { press, typeInto, waitForText } from "../../../tests/support/interactions";
import LocaleProvider from "../../i18n/LocaleProvider";
import { ServicesContext } from "../../services/ServicesContext";
import OverlayProvider from "../modals/OverlayProvider";
import AmountField from "./AmountField";
import DateField from "./DateField";
import FormSheet from "./FormSheet";
import PercentageField from "./PercentageField";
import TagsField from "./TagsField";
import TimeField from "./TimeField";
import useSubmit from "./useSubmit";

function TestSheet({ Field, fieldProps, onSave, onClose }) {
  const form = useForm({ defaultValues: { value: null, currency: "ARS" } });
  const submit = useSubmit(form, onSave, { onSuccess: onClose });
  return (
    <FormSheet title="Prueba" form={form} onSubmit={submit} onClose={onClose}>
      <Field control={form.control} name="value" label="Valor" {...fieldProps} />
    </FormSheet>
  );
}

function renderSheet(Field, fieldProps) {
  const services = createFakeServices({});
  const handlers = { onSave: jest.fn(), onClose: jest.fn() };
  render(
    <ServicesContext value={services}>
      <LocaleProvider agency={null} storage={services.storage}>
        <OverlayProvider>
          <TestSheet Field={Field} fieldProps={fieldProps} {...handlers} />
        </OverlayProvider>
      </LocaleProvider>
    </ServicesContext>,
  );
  return handlers;
}

test.each([
  [AmountField, { currencyName: "currency" }, "U$S 185.000", { value: 185000, currency: "USD" }],
  [PercentageField, {}, "1.250", { value: 1.25, currency: "ARS" }],
  [TagsField, {}, "Núñez, nunez, Colegiales", { value: ["Núñez", "Colegiales"], currency: "ARS" }],
])("%p %j submits the value of '%s'", async (Field, fieldProps, text, expected) => {
  const { onSave } = renderSheet(Field, fieldProps);

  await typeInto("Valor", text);
  await press("Guardar");

  expect(onSave.mock.calls).toEqual([[expected]]);
});

test.each([
  [DateField, "2027-03-05"],
  [TimeField, "23:45"],
])("%p submits the picked value as %s", async (Field, expected) => {
  const { onSave } = renderSheet(Field);

  await press("Valor");
  fireEvent(screen.getByTestId("date-picker"), "confirm", new Date(2027, 2, 5, 23, 45));
  await press("Guardar");

  expect(onSave.mock.calls[0][0].value).toBe(expected);
});

test.each([
  ["USD 100", "El importe está en otra moneda"],
  ["mucho", "Escribí un importe, por ejemplo 185.000"],
  ["0", "Tiene que ser mayor que cero"],
  ["10,5", "Tiene demasiados decimales"],
])("an amount in CLP refuses '%s'", async (text, expectedMessage) => {
  const { onSave } = renderSheet(AmountField, { currency: "CLP" });

  await typeInto("Valor", text);
  await press("Guardar");

  await waitForText(expectedMessage);
  expect(onSave).not.toHaveBeenCalled();
});

test("a server error appears beside its field and keeps the input", async () => {
  const { onSave, onClose } = renderSheet(AmountField, { currency: "ARS" });
  onSave.mockRejectedValue({ fields: [{ field: "value", code: "too_large" }] });

  await typeInto("Valor", "1200");
  await press("Guardar");

  await waitForText("Supera el máximo");
  expect(screen.getByLabelText("Valor")).toHaveDisplayValue("1.200");
  expect(onClose).not.toHaveBeenCalled();
});

test("a save that fails after the form has closed is still reported", async () => {
  const { onSave } = renderSheet(PercentageField);
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  let rejectSave;
  onSave.mockReturnValue(new Promise((_, reject) => (rejectSave = reject)));
  await press("Guardar");

  await screen.unmountAsync();
  rejectSave({ fields: [{ field: "value", code: "too_large" }] });

  await waitFor(() => expect(announce).toHaveBeenCalledWith("Supera el máximo"));
});

test("a double tap saves once", async () => {
  const { onSave, onClose } = renderSheet(PercentageField);
  const button = await screen.findByRole("button", { name: "Guardar" });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onSave).toHaveBeenCalledTimes(1);
});

test("an edited sheet stays open when the discard is declined", async () => {
  const { onClose } = renderSheet(PercentageField);

  await typeInto("Valor", "4");
  await press("Cerrar");
  await press("Seguir editando");

  expect(screen.getByLabelText("Valor")).toHaveDisplayValue("4");
  expect(onClose).not.toHaveBeenCalled();
});

import { createI18n } from "../../i18n/createI18n";
import { describePriceChange } from "./describePriceChange";

const context = { t: createI18n("es", "AR").t, formatMoney: (amount, code) => `${code} ${amount}` };

test.each([
  [100, "USD", 90, "Bajó a USD 90", "antes USD 100"],
  [100, "USD", 110, "Subió a USD 110", "antes USD 100"],
  [100, "ARS", 90, "Nuevo precio: USD 90", "antes ARS 100"],
  [null, null, 90, "Nuevo precio: USD 90", null],
  [100, "USD", null, "Quedó sin precio", "antes USD 100"],
])(
  "describes a change from %s %s to %s USD",
  (previousPrice, previousCurrency, price, title, detail) => {
    const details = { previousPrice, previousCurrency, price, currency: "USD" };

    expect(describePriceChange(details, context)).toMatchObject({ title, detail });
  },
);

import { createAgency, press, renderApp, typeInto, waitForText } from "../support";
import { fetchCharge, seedLease } from "../support/rentals";

async function openPaymentSheet() {
  const agency = await createAgency();
  await seedLease(agency);
  await renderApp({ agency, role: "rentals" });
  await press("Alquileres");
  await press(/: Por vencer$/);
  return agency;
}

test("check 7: a full payment, two taps from the grid, is paid and nets 900", async () => {
  const agency = await openPaymentSheet();

  await press("Registrar y emitir recibo");

  await waitForText("Recibo N.º 000001");
  await press("Volver");
  await waitForText("Al día");
  await press("Liquidaciones");
  await press(/Elsa Roldán/);
  await waitForText("Neto");
  await waitForText("$ 900");
  expect(await fetchCharge(agency)).toMatchObject({ status: "paid", paid: 1000 });
});

test("check 8: a payment above the balance is rejected with a message", async () => {
  const agency = await openPaymentSheet();

  await typeInto("Importe", "1.200");
  await press("Registrar y emitir recibo");

  await waitForText("El importe supera el saldo a esa fecha.");
  expect(await fetchCharge(agency)).toMatchObject({ status: "pending", paid: 0 });
});

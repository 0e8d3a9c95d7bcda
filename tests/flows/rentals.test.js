import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { parseISO } from "date-fns";

import {
  createAgency,
  fillForm,
  press,
  renderApp,
  seedClient,
  typeInto,
  waitForNoText,
  waitForText,
} from "../support";
import { getAgencyDate } from "../support/agenda";
import { fetchCharge, seedLease, seedRentalProperty } from "../support/rentals";

const LATE_LEASE = { lateDayCount: 7, monthlyRent: 500_000, dailyLateInterestPct: 0.5 };

async function openRentals(leaseValues, agencyValues) {
  const agency = await createAgency(agencyValues);
  const lease = await seedLease(agency, leaseValues);
  const app = await renderApp({ agency, role: "rentals" });
  await press(/^(Alquileres|Arriendos)$/);
  return { agency, lease, app };
}

test("the lease form previews the adjustments, then activates the lease", async () => {
  const agency = await createAgency();
  await seedRentalProperty(agency);
  await seedClient(agency, { name: "Tomás Vera" });
  await renderApp({ agency, role: "rentals" });
  await press("Alquileres");
  await press("Nuevo contrato");
  await press(/^Propiedad(?!es)/);
  await press(/Juncal 3055/);
  await press(/^Inquilino/);
  await press(/Tomás Vera/);
  await press("Siguiente");
  await press("Porcentaje");
  await fillForm({ "Alquiler mensual": "100.000", Comisión: "5", Aumento: "10" });
  await press("Siguiente");

  await waitForText("$ 121.000");
  await press("Guardar");

  await waitForText("Saldo del inquilino");
  expect((await agency.api.get("/leases")).items).toMatchObject([
    { status: "active", monthlyRent: 100_000, adjustPct: 10, adjustEveryMonths: 3 },
  ]);
});

test("an edit reprices the unpaid charge", async () => {
  const { agency } = await openRentals();
  await press(/^Juncal 3055/);
  await press("Editar");
  await press("Siguiente");
  await typeInto("Alquiler mensual", "1.200");
  await press("Siguiente");

  await press("Guardar");

  await waitForNoText("Editar contrato");
  expect(await fetchCharge(agency)).toMatchObject({ amount: 1200 });
});

test("late interest is shown before confirming, and the receipt prints it", async () => {
  const { app } = await openRentals(LATE_LEASE);
  await press(/: Vencido$/);
  await waitForText("Punitorios · 7 días");
  await waitForText("$ 517.500");

  await press("Registrar y emitir recibo");
  await press("Imprimir");

  const [receiptHtml] = app.services.calls.printHtml;
  expect(receiptHtml).toContain("$ 17.500");
  expect(receiptHtml).toContain("Documento no válido como factura.");
});

test("waived interest leaves the rent as the full payment", async () => {
  const { agency } = await openRentals(LATE_LEASE);
  await press(/: Vencido$/);
  await waitForText("$ 517.500");

  await press("No cobrar punitorios");
  await press("Registrar y emitir recibo");

  await waitForText("Recibo N.º 000001");
  expect(await fetchCharge(agency)).toMatchObject({ status: "paid", paid: 500_000 });
});

test("an offline payment is pending, and gets its receipt once the server accepts it", async () => {
  const { agency, app } = await openRentals(LATE_LEASE);
  await waitForText("Debe $ 500.000");
  await app.goOffline();
  await press(/: Vencido$/);
  await waitForText(/pueden sumarse a este saldo/);

  await press("Guardar pago");

  await waitForText("Pendiente");
  expect(screen.queryByText(/Recibo N/)).toBeNull();
  await app.goOnline();
  await waitForText("Debe $ 17.500");
  expect((await agency.api.get("/payments")).items).toMatchObject([{ receiptNumber: 1 }]);
});

test("a rent in UF is collected in pesos", async () => {
  await openRentals({ monthlyRent: 15.5, currency: "CLF" }, { country: "CL" });
  await press(/: Por vencer$/);
  await typeInto("Valor de la UF en pesos", "38.429,08");
  await waitForText("Se cobran $595.651");

  await press("Registrar y emitir recibo");

  await waitForText("$595.651");
});

test("a payment is voided with a reason", async () => {
  const { agency } = await openRentals();
  await press(/: Por vencer$/);
  await press("Registrar y emitir recibo");

  await press("Anular pago");
  await typeInto("Motivo", "Cheque rechazado");
  await press("Confirmar anulación");

  await waitForText("Recibo anulado. Motivo: Cheque rechazado");
  await waitFor(async () => expect((await fetchCharge(agency)).balance).toBe(1000));
});

test("a statement deducts a property cost, and is issued, paid out and shared", async () => {
  const { agency, lease, app } = await openRentals();
  const cost = { propertyId: lease.propertyId, concept: "Plomero", amount: 150, currency: "ARS" };
  await agency.api.post("/costs", cost);
  await agency.api.post("/payments", { chargeId: (await fetchCharge(agency)).id, amount: 1000 });
  await press("Liquidaciones");
  await press(/Elsa Roldán/);
  await press("Agregar descuento");
  await press(/Plomero/);
  await waitForText("$ 750");

  await press("Emitir liquidación");
  await press("Emitir");
  await press("Marcar como pagada");
  await press("Guardar");
  await waitForText(/^Pagada el/);
  await press("Enviar PDF");

  expect(app.services.calls.sharePdf).toMatchObject([
    { name: "Liquidación N.º 000001", html: expect.stringContaining("Plomero") },
  ]);
});

test("an ended lease shows its deposit and offers to list the property again", async () => {
  const { agency, lease } = await openRentals({ lateDayCount: 7, deposit: 2000 });
  await press(/^Juncal 3055/);
  await press("Finalizar");
  await press("Finalizar contrato");
  await waitForText("Depósito a devolver: $ 2.000");

  await press("Volver a ofrecer");

  await waitForNoText("Volver a ofrecer");
  expect((await agency.api.get(`/properties/${lease.propertyId}`)).status).toBe("available");
});

test("a missing index value is entered from its lease, which then shows the new rent", async () => {
  const agency = await createAgency();
  const start = getAgencyDate(agency, -10);
  const terms = { start, end: getAgencyDate(agency, 300), indexName: "ICL", adjustEveryMonths: 1 };
  await seedLease(agency, terms);
  await agency.api.post("/index-values", { indexName: "ICL", date: start, value: 10 });
  await renderApp({ agency, role: "rentals" });
  await press("Alquileres");
  await press(/^Juncal 3055/);

  await press(/ICL · /);
  await typeInto("Valor", "10,805");
  await press("Guardar");

  await waitForText("De $ 1.000 a $ 1.080,50");
});

test("a running lease is billed from this month unless the user chooses another", async () => {
  const agency = await createAgency();
  await seedLease(agency, { status: "draft", end: getAgencyDate(agency, 300) });
  await renderApp({ agency, role: "rentals" });
  await press("Alquileres");
  await press("Contratos");
  await press(/Juncal 3055/);
  await press("Editar");
  await press("Siguiente");
  await press(/^Inicio/);
  const start = parseISO(getAgencyDate(agency, -100));
  await fireEventAsync(screen.getByTestId("date-picker"), "confirm", start);
  await typeInto("Deuda anterior", "300");
  await press("Siguiente");
  await press("Guardar");

  await press("Activar contrato");

  await waitForText("$ 1.300");
});

test("Today prepares a WhatsApp reminder for an overdue rent", async () => {
  const agency = await createAgency();
  await seedLease(agency, LATE_LEASE);
  const app = await renderApp({ agency, role: "rentals" });

  await press("Recordar el pago a Tomás Vera");

  const [url] = app.services.calls.openUrl;
  expect(url).toContain("5491155550101");
  expect(decodeURIComponent(url)).toContain("un saldo de $ 500.000 más intereses por mora");
});

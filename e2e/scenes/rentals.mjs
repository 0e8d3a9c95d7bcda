async function findLease(app, q) {
  const { items } = await app.callApi("GET", `/leases?q=${encodeURIComponent(q)}`);
  return items[0];
}

async function openLease(app, q) {
  await app.navigate("LeaseDetail", { leaseId: (await findLease(app, q)).id });
}

async function openOverdueCharge(app) {
  const { items } = await app.callApi("GET", "/charges?status=overdue");
  await app.navigate("ChargeDetail", { chargeId: items[0].id });
}

async function openReceipt(app) {
  const { items } = await app.callApi("GET", "/payments");
  await app.navigate("Receipt", { paymentId: items.find((item) => !item.voidedAt).id });
}

async function openDraft(app) {
  const { items } = await app.callApi("GET", "/settlements?status=draft");
  const { ownerClientId, currency } = items.find((item) => item.deductions.length > 0);
  await app.navigate("DraftStatement", { ownerClientId, currency });
}

async function openStatement(app) {
  const { items } = await app.callApi("GET", "/statements?status=issued");
  await app.navigate("Statement", { statementId: items[0].id });
}

const openTab = (app) => app.navigate("Rentals");

async function openEditForm(app) {
  await app.navigate("LeaseForm", { leaseId: (await findLease(app, "Bulnes")).id });
}

/** A scene that opens a screen and then presses the controls with these translation keys. */
function defineScene(name, openScreen, ...keys) {
  async function open(app) {
    await openScreen(app);
    for (const key of keys) await app.pressTranslated(key);
  }
  return { name, open };
}

export default [
  defineScene("grid", openTab),
  defineScene("leases", openTab, "rentals.sections.leases"),
  defineScene("settlements", openTab, "rentals.sections.settlements"),
  defineScene("payment", (app) => openLease(app, "Aráoz"), "rentals.detail.collect"),
  defineScene("receipt", openReceipt),
  defineScene("void", openReceipt, "rentals.void.title"),
  defineScene("charge", openOverdueCharge),
  defineScene("charge-line", openOverdueCharge, "rentals.charge.addLine"),
  defineScene("lease", (app) => openLease(app, "Aráoz")),
  defineScene("lease-indexed", (app) => openLease(app, "Malabia")),
  defineScene("lease-ended", (app) => openLease(app, "Lavalleja")),
  defineScene("lease-end", (app) => openLease(app, "Aráoz"), "rentals.end.action"),
  defineScene("form", (app) => app.navigate("LeaseForm", {})),
  defineScene("form-terms", openEditForm, "common.next"),
  defineScene("form-schedule", openEditForm, "common.next", "common.next"),
  defineScene("index-values", (app) => app.navigate("IndexValues")),
  defineScene("index-value", (app) => app.navigate("IndexValues"), "rentals.indexes.add"),
  defineScene("draft", openDraft),
  defineScene("deduction", openDraft, "rentals.deduction.add"),
  defineScene("statement", openStatement),
  defineScene("payout", openStatement, "rentals.statement.markPaid"),
  defineScene("due-charges", (app) => app.navigate("DueCharges")),
  defineScene("ending-leases", (app) => app.navigate("UpcomingLeases", { event: "end" })),
];

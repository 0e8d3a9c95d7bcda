import { buildRenewal, listBillablePeriods, toLeaseTerms } from "./leaseValues";

test.each([
  ["2026-03-14", "2026-03-15"],
  ["2026-03-15", "2026-03-15"],
])("the renewal of a lease that ends on %s starts on %s and lasts as long", (end, start) => {
  const lease = { start: "2025-03-15", end, effectiveEnd: end, finalRent: 1210 };

  expect(buildRenewal(lease)).toMatchObject({ start, end: "2027-03-14", monthlyRent: 1210 });
});

test("a running lease can be billed from any month up to the next one", () => {
  const periods = listBillablePeriods({ start: "2025-01-31", end: "2026-01-30" }, "2025-03-10");

  expect(periods).toEqual(["2025-04", "2025-03", "2025-02", "2025-01"]);
});

test("the terms omit the values of an unselected adjustment method", () => {
  const values = {
    start: "2025-03-01",
    adjustmentMethod: "none",
    adjustPct: 10,
    indexLagMonths: 2,
  };

  expect(toLeaseTerms(values, "2025-03-10")).toMatchObject({
    adjustPct: null,
    indexName: null,
    indexLagMonths: 0,
    firstBilledPeriod: "2025-03",
  });
});

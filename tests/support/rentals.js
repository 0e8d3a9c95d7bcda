import { getAgencyDate } from "./agenda";
import { seedClient, seedProperty } from "./records";

export async function seedRentalProperty(agency) {
  const owner = await seedClient(agency, { name: "Elsa Roldán", phones: ["11 5555-0102"] });
  return seedProperty(agency, {
    address: "Juncal 3055",
    operation: "rent",
    price: 1000,
    currency: agency.defaultCurrency,
    ownerClientId: owner.id,
  });
}

/** An active lease with a single charge, which fell due `lateDayCount` days ago. */
export async function seedLease(agency, { lateDayCount = 0, ...values } = {}) {
  const property = await seedRentalProperty(agency);
  const tenant = await seedClient(agency, { name: "Tomás Vera" });
  return agency.api.post("/leases", {
    propertyId: property.id,
    tenantClientId: tenant.id,
    start: getAgencyDate(agency, -lateDayCount),
    end: getAgencyDate(agency, 20 - lateDayCount),
    monthlyRent: 1000,
    currency: agency.defaultCurrency,
    dueDay: 1,
    commissionPct: 10,
    status: "active",
    ...values,
  });
}

export async function fetchCharge(agency) {
  return (await agency.api.get("/charges")).items[0];
}

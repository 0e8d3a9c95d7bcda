import { createAgency } from "./createAgency";

/** Registers another agency, which invites `agency`. The partnership stays pending. */
export async function seedPartnerRequest(agency) {
  const partner = await createAgency({ name: "Alsina Bienes Raíces" });
  await partner.api.patch("/agency", { phone: "11 5555-0900" });
  const partnership = await partner.api.post("/partnerships", { agencyCode: agency.code });
  return { ...partner, partnershipId: partnership.id };
}

export async function seedPartner(agency) {
  const partner = await seedPartnerRequest(agency);
  await agency.api.post(`/partnerships/${partner.partnershipId}/accept`);
  return partner;
}

/** Everything that the app has written to the device's storage, as one string. */
export async function dumpStorage({ storage }) {
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

export function seedClient(agency, values) {
  return agency.api.post("/clients", { name: "Ana Núñez", phones: ["11 5555-0101"], ...values });
}

export function seedProperty(agency, values) {
  return agency.api.post("/properties", {
    address: "Honduras 5540",
    type: "apartment",
    operation: "sale",
    price: 120_000,
    currency: "USD",
    ...values,
  });
}

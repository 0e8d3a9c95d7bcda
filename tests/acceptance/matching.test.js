import { screen } from "@testing-library/react-native";

import {
  createAgency,
  fillForm,
  openNewPropertyForm,
  press,
  renderApp,
  saveNewProperty,
  seedClient,
  waitForText,
} from "../support";

const RENTAL_INTEREST = {
  operation: "rent",
  types: ["apartment"],
  minPrice: 200_000,
  maxPrice: 300_000,
  currency: "ARS",
  minRooms: 2,
};

async function saveRentalApartment(price) {
  const agency = await createAgency();
  await seedClient(agency, { name: "Ana Núñez", interests: [RENTAL_INTEREST] });
  await renderApp({ agency, role: "agent" });
  await openNewPropertyForm();
  await press("Alquiler");
  await fillForm({ Dirección: "Gorriti 4820", Precio: price });
  await saveNewProperty({ rooms: "3" });
  return agency;
}

test("check 2: a rental apartment within an interest's range creates a match and news", async () => {
  await saveRentalApartment("250.000");

  await waitForText("Ana Núñez");
  await press("Volver");
  await press("Hoy");
  await waitForText("1 cliente busca algo así");
});

test("check 3: the same apartment priced in dollars creates no match", async () => {
  const agency = await saveRentalApartment("USD 250.000");

  await waitForText("Nadie busca algo así todavía");
  await press("Volver");
  await press("Hoy");
  await waitForText("Ingresó Gorriti 4820");
  expect(screen.queryByText(/busca algo así/)).toBeNull();
  expect((await agency.api.get("/matches")).items).toEqual([]);
});

test("a price typed as U$S 185.000 reaches the matching client from Today", async () => {
  const agency = await createAgency();
  const interest = { operation: "sale", minPrice: 180_000, maxPrice: 190_000, currency: "USD" };
  await seedClient(agency, { name: "Diego Paz", interests: [interest] });
  await renderApp({ agency, role: "agent" });

  await press("Agregar propiedad");
  expect(screen.getByLabelText("Precio")).toHaveProp("keyboardType", "decimal-pad");
  await press("Escribir con letras");
  expect(screen.getByLabelText("Precio")).toHaveProp("keyboardType", "default");
  await fillForm({ Dirección: "Honduras 5540", Precio: "U$S 185.000" });
  await saveNewProperty();
  await waitForText("USD 185.000");
  await waitForText("Diego Paz");
  await press("Volver");

  await waitForText("coincidencia");
  expect((await agency.api.get("/matches")).items).toMatchObject([{ seen: false }]);
  await press(/1 cliente busca algo así/);
  await waitForText("Diego Paz");
});

import { screen, waitFor } from "@testing-library/react-native";

import {
  createAgency,
  fillForm,
  press,
  renderApp,
  seedProperty,
  typeInto,
  waitForText,
} from "../support";

async function openNewForm(agency) {
  const app = await renderApp({ agency });
  await press("Propiedades");
  await press("Agregar propiedad");
  return app;
}

async function openEditForm(agency) {
  const app = await renderApp({ agency });
  await press("Propiedades");
  await press(/Honduras 5540/);
  await press("Editar");
  return app;
}

async function fetchOnlyProperty(agency) {
  const { items } = await agency.api.get("/properties");
  expect(items).toHaveLength(1);
  return agency.api.get(`/properties/${items[0].id}`);
}

test("the three steps save every field, in the country's vocabulary", async () => {
  const agency = await createAgency({ country: "CL" });
  await openNewForm(agency);

  await press("Arriendo");
  await press("Casa");
  await fillForm({
    Dirección: "Los Leones 1200",
    Comuna: "Providencia",
    "Piso y unidad": "B",
    Precio: "15,5 UF",
    "m² cubiertos": "72,5",
    "m² totales": "1.200",
  });
  await press("Siguiente");
  await fillForm({
    Ambientes: "4",
    Dormitorios: "3",
    Baños: "2",
    "Gastos comunes": "90 lucas",
    Descripción: "Con patio",
  });
  await press("Siguiente");
  await press("Publicar en el sitio web");
  await press("Compartir con colegas");
  await press("Guardar");

  await waitForText("Casa en arriendo · gastos comunes $90.000");
  expect(await fetchOnlyProperty(agency)).toMatchObject({
    operation: "rent",
    type: "house",
    address: "Los Leones 1200",
    zone: "Providencia",
    unitNumber: "B",
    price: 15.5,
    currency: "CLF",
    coveredM2: 72.5,
    totalM2: 1200,
    rooms: 4,
    bedroomCount: 3,
    bathroomCount: 2,
    buildingFee: 90000,
    buildingFeeCurrency: "CLP",
    description: "Con patio",
    publishWeb: true,
    shared: true,
    status: "available",
  });
});

test("only an appraisal is saved without a price", async () => {
  const agency = await createAgency();
  await openNewForm(agency);
  await typeInto("Dirección", "Thames 1720");
  await press("Siguiente");
  await waitForText("Poné un precio o marcá «Todavía en tasación»");

  await press("Todavía en tasación");
  await press("Siguiente");
  await press("Siguiente");
  await press("Guardar");

  await waitForText("Sin precio");
  expect(await fetchOnlyProperty(agency)).toMatchObject({ status: "appraisal", price: null });
});

test("going back returns to the previous step, and then asks before discarding", async () => {
  await openNewForm(await createAgency());
  await fillForm({ Dirección: "Thames 1720", Precio: "142000" });
  await press("Siguiente");

  await press("Volver");
  expect(await screen.findByDisplayValue("142.000")).toBeOnTheScreen();
  await press("Volver");
  await press("Descartar");

  await waitForText("Todavía no hay propiedades");
});

test("photos are reordered and removed", async () => {
  const agency = await createAgency();
  await seedProperty(agency);
  await openEditForm(agency);
  for (const source of ["Elegir fotos", "Sacar foto", "Elegir fotos"]) await press(source);
  await press("Guardar");
  const photoIds = await waitFor(async () => {
    const { photos } = await fetchOnlyProperty(agency);
    expect(photos).toHaveLength(3);
    return photos.map(({ id }) => id);
  });

  await press("Editar");
  await press("Foto 3 de 3");
  await press("Usar de portada");
  await press("Foto 2 de 3");
  await press("Quitar foto");
  await press("Guardar");

  await waitFor(async () => {
    const { photos } = await fetchOnlyProperty(agency);
    expect(photos.map(({ id }) => id)).toEqual([photoIds[2], photoIds[1]]);
  });
});

test("discarding the form deletes the files of its new photos", async () => {
  const agency = await createAgency();
  await seedProperty(agency);
  const { services } = await openEditForm(agency);

  await press("Elegir fotos");
  await press("Cancelar");
  await press("Descartar");

  await waitFor(() => expect(services.photos.deletedUris).toHaveLength(1));
});

test("a denied photo permission shows a link to the settings", async () => {
  const agency = await createAgency();
  await seedProperty(agency);
  const { services } = await openEditForm(agency);
  services.photos.status = "denied";

  await press("Elegir fotos");
  await waitForText("Ochava no tiene permiso para ver tus fotos.");
  await press("Abrir ajustes");

  expect(services.calls.openSettings).toHaveLength(1);
});

test.each([
  [/Usar mi precio/, { price: 110000, currency: "USD", rooms: 3 }],
  [/Mantener el actual/, { price: 150000000, currency: "ARS", rooms: 3 }],
])("a price conflict resolved with %s keeps the other edits", async (choice, expected) => {
  const agency = await createAgency();
  const { id } = await seedProperty(agency);
  await openEditForm(agency);
  await fillForm({ Precio: "110000", Ambientes: "3" });
  await agency.api.patch(`/properties/${id}`, { price: 150000000, currency: "ARS" });

  await press("Guardar");
  await waitForText("$ 150.000.000");
  await press(choice);

  await waitForText("Cambios guardados");
  expect(await fetchOnlyProperty(agency)).toMatchObject(expected);
});

const QUERY = "depto 2 amb palermo hasta 190 mil usd";

async function typeSearch(app, text = QUERY) {
  await app.navigate("Search");
  await app.page.getByRole("searchbox").or(app.page.getByRole("search")).last().fill(text);
  await app.page.waitForTimeout(700);
}

async function openAreaSheet(app) {
  await typeSearch(app);
  await app.press("Palermo");
  await app.page.waitForTimeout(500);
}

async function applyArea(app) {
  await openAreaSheet(app);
  await app.pressTranslated("common.apply");
  await app.page.waitForTimeout(700);
}

async function typeAddress(app, address) {
  await app.navigate("PropertyForm");
  await app.fill(await app.translate("properties.fields.address"), address);
  await app.page.waitForTimeout(1000);
}

async function openLocation(app, q) {
  const { items } = await app.callApi("GET", `/properties?q=${q}`);
  await app.navigate("PropertyDetail", { propertyId: items[0].id });
  await app.page.getByLabel(await app.translate("search.directions")).scrollIntoViewIfNeeded();
}

export default [
  { name: "start", open: (app) => app.navigate("Search") },
  { name: "results", open: typeSearch },
  { name: "area", open: openAreaSheet },
  { name: "radius", open: applyArea },
  {
    name: "map",
    async open(app) {
      await app.navigate("Search", { showsMap: true });
      await app.page
        .getByText(/^USD \d+ (mil|k)$/)
        .first()
        .click();
    },
  },
  {
    name: "save",
    async open(app) {
      await typeSearch(app, "depto 2 amb 1 baño palermo con pileta hasta 190 mil");
      await app.pressTranslated("search.save.open");
    },
  },
  { name: "no-results", open: (app) => typeSearch(app, "casa 9 amb alquiler hasta 12.500.000") },
  {
    name: "offline",
    async open(app) {
      await app.setFaults({ offline: true });
      await typeSearch(app, "palermo");
    },
  },
  { name: "form-pin", open: (app) => typeAddress(app, "Honduras 5580") },
  { name: "form-approximate", open: (app) => typeAddress(app, "Mitre 450, Mercedes") },
  { name: "form-not-found", open: (app) => typeAddress(app, "Los Tilos 12") },
  {
    name: "form-pin-sheet",
    async open(app) {
      await typeAddress(app, "Honduras 5580");
      await app.pressTranslated("search.pin.place");
    },
  },
  { name: "location", open: (app) => openLocation(app, "Honduras") },
  { name: "location-missing", open: (app) => openLocation(app, "Padilla") },
];

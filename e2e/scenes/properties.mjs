async function openProperty(app, routeName = "PropertyDetail", params = {}) {
  const { items } = await app.callApi("GET", "/properties?q=Honduras");
  await app.navigate(routeName, { propertyId: items[0].id, ...params });
}

async function openFormStep(app, step) {
  await app.navigate("PropertyForm");
  await app.fill(await app.translate("properties.fields.address"), "Gorriti 4820");
  await app.fill(await app.translate("properties.fields.price"), "U$S 185.000");
  for (let index = 1; index < step; index += 1) await app.pressTranslated("common.next");
}

const openList = (app) => app.pressTranslated("navigation.tabs.Properties");

/** Returns a scene's `open` that calls `openScreen` and presses the control labelled `key`. */
function createPressAction(openScreen, key) {
  return async (app) => {
    await openScreen(app);
    await app.pressTranslated(key);
  };
}

export default [
  { name: "list", open: openList },
  { name: "list-empty", role: "newAdmin", open: openList },
  { name: "filter-type", open: createPressAction(openList, "properties.filters.type") },
  { name: "filter-price", open: createPressAction(openList, "properties.filters.price") },
  { name: "detail", open: openProperty },
  {
    name: "detail-scrolled",
    async open(app) {
      await openProperty(app);
      await app.scrollBy(650);
    },
  },
  {
    name: "detail-offline",
    async open(app) {
      await openProperty(app);
      await app.setFaults({ offline: true });
      await app.pressTranslated("properties.status.change");
      await app.pressTranslated("common.propertyStatuses.reserved");
    },
  },
  {
    name: "photo-viewer",
    async open(app) {
      await openProperty(app);
      await app.page.getByLabel(/^(Foto|Photo) 1 /).click();
    },
  },
  { name: "status", open: createPressAction(openProperty, "properties.status.change") },
  {
    name: "delete",
    async open(app) {
      await openProperty(app);
      await app.pressTranslated("common.moreActions");
      await app.pressTranslated("properties.detail.delete");
    },
  },
  {
    name: "form-basics",
    async open(app) {
      await openFormStep(app, 1);
      await app.fill(await app.translate("properties.fields.totalM2"), "-80");
      await app.pressTranslated("common.next");
    },
  },
  { name: "form-features", open: (app) => openFormStep(app, 2) },
  { name: "form-publishing", open: (app) => openFormStep(app, 3) },
  { name: "form-photos", open: (app) => openProperty(app, "PropertyForm", { photosOnly: true }) },
  { name: "matches", open: (app) => app.navigate("Matches") },
];

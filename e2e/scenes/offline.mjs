async function openOwnerPicker(app) {
  await app.navigate("PropertyForm");
  await app.pressTranslated("properties.fields.owner");
}

async function editPrice(app, property, price) {
  await app.navigate("PropertyForm", { propertyId: property.id });
  await app.setFaults({ offline: true });
  await app.fill(await app.translate("properties.fields.price"), price);
  await app.pressTranslated("common.save");
}

async function createClient(app, name) {
  await app.navigate("ClientForm");
  await app.fill(await app.translate("clients.fields.name"), name);
  await app.fill(await app.translate("clients.fields.phone"), "11 5555-0199");
  await app.pressTranslated("common.save");
}

/** Queues two price edits, and has the server refuse the first once the connection returns. */
async function openRejectedWrite(app) {
  const { items } = await app.callApi("GET", "/properties?q=Honduras");
  await editPrice(app, items[0], "179.000");
  await editPrice(app, items[0], "175.000");
  await app.setFaults({ refusalStatus: 403 });
  await app.waitForText(await app.translate("offline.rejectedCount", { count: 1 }));
  await app.setFaults({ offline: true });
  await createClient(app, "María de los Ángeles Fernández Etcheverry");
  await app.navigate("UnsentChanges");
}

/** Opens a record offline, after evicting the tab's first page so that only the compact list has it. */
function defineCompactDetailScene(resource, routeName, idName) {
  return {
    name: `compact-${resource}`,
    async open(app) {
      const { items } = await app.callApi("GET", `/${resource}/compact`);
      await app.setFaults({ offline: true });
      await app.page.evaluate((url) => {
        const keys = Object.keys(localStorage).filter((key) => key.includes(`"${url}"`));
        keys.forEach((key) => localStorage.removeItem(key));
      }, `/${resource}`);
      await app.page.reload();
      await app.page.waitForFunction(() => globalThis.preview?.isReady());
      await app.navigate(routeName, { [idName]: items.at(-1).id });
    },
  };
}

export default [
  defineCompactDetailScene("clients", "ClientDetail", "clientId"),
  defineCompactDetailScene("properties", "PropertyDetail", "propertyId"),
  {
    name: "search",
    async open(app) {
      await app.navigate("Clients");
      await app.setFaults({ offline: true });
      await app.page
        .getByLabel(await app.translate("common.search"), { exact: true })
        .last()
        .fill("ar");
      await app.waitForIdle();
    },
  },
  {
    name: "banner",
    async open(app) {
      await app.navigate("Clients");
      await app.setFaults({ offline: true });
      await createClient(app, "Carolina Vidal");
      await app.navigate("Clients");
    },
  },
  { name: "unsent-empty", open: (app) => app.navigate("UnsentChanges") },
  { name: "unsent", open: openRejectedWrite },
  {
    name: "unsent-edit",
    async open(app) {
      await openRejectedWrite(app);
      await app.pressTranslated("common.edit");
    },
  },
  { name: "client-picker", open: openOwnerPicker },
  {
    name: "client-picker-create",
    async open(app) {
      await openOwnerPicker(app);
      await app.pressTranslated("pickers.client.create");
    },
  },
];

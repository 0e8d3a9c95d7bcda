async function openLinkedProperty(app) {
  const { items } = await app.callApi("GET", "/properties?status=available&limit=1");
  await app.callApi("PUT", `/properties/${items[0].id}/link`);
  await app.navigate("PropertyDetail", { propertyId: items[0].id });
}

export default [
  { name: "settings", open: (app) => app.navigate("Website") },
  { name: "settings-off", role: "newAdmin", open: (app) => app.navigate("Website") },
  {
    name: "key",
    async open(app) {
      await app.callApi("DELETE", "/website/key");
      await app.navigate("Website");
      await app.pressTranslated("website.key.generate");
    },
  },
  {
    name: "property-link",
    async open(app) {
      await openLinkedProperty(app);
      await app.page.getByText(await app.translate("website.link.revoke")).scrollIntoViewIfNeeded();
    },
  },
];

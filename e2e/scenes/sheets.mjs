async function findPropertyId(app) {
  const { items } = await app.callApi("GET", "/agenda?done=true&order=desc");
  return items[0].propertyId;
}

async function openSendMenu(app) {
  await app.navigate("PropertyDetail", { propertyId: await findPropertyId(app) });
  await app.pressTranslated("sheets.send");
}

export default [
  { name: "send", open: openSendMenu },
  {
    name: "mail",
    async open(app) {
      await openSendMenu(app);
      await app.pressTranslated("sheets.options.mail.title");
    },
  },
  {
    name: "owner-report",
    open: async (app) => app.navigate("OwnerReport", { propertyId: await findPropertyId(app) }),
  },
];

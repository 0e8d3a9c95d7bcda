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
    name: "failed-mail",
    async open(app) {
      const today = await app.callApi("GET", "/today");
      const message = {
        id: "failed",
        recipient: "ana@example.com",
        subject: "Departamento en venta: Gorriti 4820, Palermo",
        createdAt: new Date().toISOString(),
      };
      const json = { ...today, failedMail: [message] };
      await app.page.route("**/today", (route) => route.fulfill({ json }));
      await app.callApi("POST", "/news/read", {});
      await app.page.getByText(message.recipient).click();
    },
  },
  {
    name: "owner-report",
    open: async (app) => app.navigate("OwnerReport", { propertyId: await findPropertyId(app) }),
  },
];

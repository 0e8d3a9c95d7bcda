async function findLatestCall(app) {
  const { items } = await app.callApi("GET", "/calls?limit=1");
  return items[0];
}

export default [
  { name: "list", open: (app) => app.navigate("Calls") },
  { name: "empty", role: "newAdmin", open: (app) => app.navigate("Calls") },
  {
    name: "form",
    async open(app) {
      await app.navigate("Calls");
      await app.pressTranslated("calls.newTitle");
    },
  },
  {
    name: "form-client",
    async open(app) {
      await app.navigate("ClientDetail", { clientId: (await findLatestCall(app)).clientId });
      await app.page.getByRole("radio", { name: await app.translate("calls.title") }).click();
      await app.pressTranslated("calls.newTitle");
      await app.pressTranslated("calls.results.wantsVisit");
      await app.pressTranslated("common.dayOffsets.3");
    },
  },
  {
    name: "detail",
    open: async (app) => app.navigate("Call", { callId: (await findLatestCall(app)).id }),
  },
];

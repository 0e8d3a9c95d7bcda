async function findId(app, path, isMatch = () => true) {
  const { items } = await app.callApi("GET", path);
  return items.find(isMatch).id;
}

const openScreen = (routeName) => (app) => app.navigate(routeName, {});

const openProperty =
  (address, routeName = "PropertyDetail") =>
  async (app) =>
    app.navigate(routeName, { propertyId: await findId(app, `/properties?q=${address}`) });

const openDeal = (stage) => async (app) =>
  app.navigate("DealDetail", { dealId: await findId(app, `/deals?stage=${stage}`) });

const openAppraisal = async (app) =>
  app.navigate("AppraisalDetail", { appraisalId: await findId(app, "/appraisals") });

const openSignboard = async (app) =>
  app.navigate("SignboardDetail", { signboardId: await findId(app, "/signboards") });

const pressKey = (key) => (app) => app.pressTranslated(key);

const pressText = (text) => (app) => app.press(text);

const scrollTo = (key) => async (app) => {
  const heading = app.page.getByRole("heading", { name: await app.translate(key), exact: true });
  await heading.last().evaluate((element) => element.scrollIntoView({ block: "center" }));
};

function defineScene(name, ...steps) {
  return {
    name,
    async open(app) {
      for (const step of steps) await step(app);
    },
  };
}

const openGorriti = openProperty("Gorriti 4820");
const openAppraisalForm = openProperty("Cabildo 2210", "AppraisalForm");

export default [
  defineScene("property-deals", openGorriti),
  defineScene(
    "property-marketing",
    openGorriti,
    pressKey("properties.detail.tabs.management"),
    scrollTo("ads.entry.title"),
  ),
  defineScene("property-held", openProperty("Zapiola"), pressKey("properties.status.change")),
  defineScene("today-reservation", scrollTo("deals.expiry.title")),
  defineScene("appraisal-form", openAppraisalForm),
  defineScene("appraisal-form-filled", openAppraisal, pressKey("common.edit")),
  defineScene("appraisal-stock", openAppraisalForm, pressKey("appraisals.pickFromStock")),
  defineScene("appraisal-detail", openAppraisal),
  defineScene("appraisal-report", openAppraisal, pressKey("appraisals.report.open")),
  defineScene("deals", openScreen("Deals")),
  { ...defineScene("deals-empty", openScreen("Deals")), role: "newAdmin" },
  defineScene("deal-form", openProperty("Thames 1720", "DealForm")),
  defineScene("deal-edit", openDeal("reserved"), pressKey("common.edit")),
  defineScene("deal-reserved", openDeal("reserved")),
  defineScene("deal-closed", openDeal("closed")),
  defineScene("deal-cancelled", openDeal("cancelled")),
  defineScene("deal-reserve", openDeal("offer"), pressKey("deals.actions.reserved")),
  defineScene("deal-close", openDeal("contract"), pressKey("deals.actions.closed")),
  defineScene(
    "deal-cancel",
    openDeal("offer"),
    pressKey("deals.otherStage"),
    pressKey("deals.actions.cancelled"),
  ),
  defineScene("deal-closing-tasks", openDeal("closed"), pressKey("deals.closing.review")),
  defineScene("signboards", openScreen("Signboards")),
  { ...defineScene("signboards-empty", openScreen("Signboards")), role: "newAdmin" },
  defineScene("signboard-form", openScreen("Signboards"), pressKey("signboards.newTitle")),
  defineScene("signboard-detail", openSignboard),
  defineScene("signboard-move", openSignboard, pressKey("signboards.actions.move")),
  defineScene("signboard-place", openGorriti, pressKey("signboards.action")),
  defineScene("ads", openScreen("Ads")),
  { ...defineScene("ads-empty", openScreen("Ads")), role: "newAdmin" },
  defineScene("ad-form", openScreen("Ads"), pressText("Instagram")),
  defineScene("costs", openScreen("Costs")),
  { ...defineScene("costs-empty", openScreen("Costs")), role: "newAdmin" },
  defineScene("cost-form", openGorriti, pressKey("costs.action")),
];

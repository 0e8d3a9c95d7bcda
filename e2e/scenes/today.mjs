export default [
  { name: "first-run", role: "newAdmin" },
  { name: "news" },
  { name: "quick-add", open: (app) => app.pressTranslated("common.add") },
  { name: "all-news", open: (app) => app.navigate("News") },
];

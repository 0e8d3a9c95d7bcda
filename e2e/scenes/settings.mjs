const role = "admin";

async function openMemberMenu(app) {
  await app.navigate("Staff");
  await app.press("Mateo Quiroga");
}

function defineMemberActionScene(name, action, submitKey) {
  return {
    name,
    role,
    async open(app) {
      await openMemberMenu(app);
      await app.pressTranslated(`settings.staff.actions.${action}.title`);
      if (submitKey) await app.pressTranslated(submitKey);
    },
  };
}

export default [
  { name: "menu", open: (app) => app.navigate("Settings") },
  { name: "agency", role, open: (app) => app.navigate("AgencyProfile") },
  { name: "currencies", role, open: (app) => app.navigate("Currencies") },
  {
    name: "staff",
    role,
    async open(app) {
      await app.callApi("POST", "/invites", { role: "agent" });
      await app.navigate("Staff");
    },
  },
  { name: "staff-member", role, open: openMemberMenu },
  defineMemberActionScene("staff-role", "role"),
  defineMemberActionScene("staff-deactivate", "deactivate"),
  defineMemberActionScene("staff-reset-code", "resetCode", "more.invite.create"),
  { name: "profile", open: (app) => app.navigate("Profile") },
  {
    name: "profile-name",
    async open(app) {
      await app.navigate("Profile");
      await app.pressTranslated("auth.name");
    },
  },
  { name: "password", open: (app) => app.navigate("ChangePassword") },
  {
    name: "language",
    async open(app) {
      await app.navigate("Settings");
      await app.pressTranslated("settings.language.title");
    },
  },
  { name: "delete-account", role: "agent", open: (app) => app.navigate("DeleteAccount") },
  { name: "delete-agency", role, open: (app) => app.navigate("DeleteAccount") },
];

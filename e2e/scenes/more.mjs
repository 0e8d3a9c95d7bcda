async function openInviteSheet(app) {
  await app.navigate("Staff");
  await app.pressTranslated("settings.staff.invite");
}

export default [
  { name: "menu", open: (app) => app.navigate("More") },
  { name: "invite", role: "admin", open: openInviteSheet },
  {
    name: "invite-code",
    role: "admin",
    async open(app) {
      await openInviteSheet(app);
      await app.pressTranslated("more.invite.create");
    },
  },
];

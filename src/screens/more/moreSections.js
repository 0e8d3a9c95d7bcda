/** The groups of More. EntryList documents the shape of an entry. */
export const moreSections = [
  {
    titleKey: "more.sections.work",
    entries: [
      { textPrefix: "more.entries.agenda", icon: "calendar-outline", route: "Agenda" },
      { textPrefix: "more.entries.calls", icon: "call-outline", route: "Calls" },
      { textPrefix: "more.entries.matches", icon: "sparkles-outline", route: "Matches" },
      { textPrefix: "more.entries.news", icon: "notifications-outline", route: "News" },
    ],
  },
  {
    titleKey: "more.sections.sales",
    entries: [
      { textPrefix: "deals.entry", icon: "pricetag-outline", route: "Deals", permission: "sales" },
      {
        textPrefix: "signboards.entry",
        icon: "flag-outline",
        route: "Signboards",
        permission: "sales",
      },
      { textPrefix: "ads.entry", icon: "megaphone-outline", route: "Ads", permission: "sales" },
      { textPrefix: "costs.entry", icon: "cash-outline", route: "Costs" },
    ],
  },
  {
    titleKey: "more.sections.agency",
    entries: [
      { textPrefix: "reports.entry", icon: "bar-chart-outline", route: "Reports" },
      {
        textPrefix: "expenses.entry",
        icon: "wallet-outline",
        route: "Expenses",
        permission: "administration",
      },
      { textPrefix: "sharing", icon: "git-network-outline", route: "Sharing", permission: "sales" },
    ],
  },
  {
    titleKey: "more.sections.general",
    entries: [
      {
        textPrefix: "more.entries.unsentChanges",
        icon: "cloud-upload-outline",
        route: "UnsentChanges",
      },
      { textPrefix: "more.entries.settings", icon: "settings-outline", route: "Settings" },
    ],
  },
];

import LanguageSheet from "./LanguageSheet";

const permission = "administration";

/** The groups of Settings. EntryList documents the shape of an entry. */
export const settingsSections = [
  {
    titleKey: "settings.sections.agency",
    entries: [
      {
        textPrefix: "settings.agency",
        icon: "business-outline",
        route: "AgencyProfile",
        permission,
      },
      { textPrefix: "settings.currencies", icon: "cash-outline", route: "Currencies", permission },
      { textPrefix: "settings.staff", icon: "people-outline", route: "Staff", permission },
      { textPrefix: "website", icon: "globe-outline", route: "Website", permission },
    ],
  },
  {
    titleKey: "settings.sections.data",
    entries: [
      { textPrefix: "imports.entry", icon: "download-outline", route: "Import", permission },
      { textPrefix: "imports.exportEntry", icon: "share-outline", route: "Export", permission },
    ],
  },
  {
    titleKey: "settings.sections.account",
    entries: [
      { textPrefix: "settings.profile", icon: "person-outline", route: "Profile" },
      { textPrefix: "settings.language", icon: "language-outline", Sheet: LanguageSheet },
    ],
  },
];

import { useTranslation } from "react-i18next";

import Section from "../../components/common/Section";
import { usePermittedItems } from "../../navigation/usePermittedItems";
import EntryList from "../more/EntryList";
import InviteSheet from "../more/InviteSheet";

/** Entries of EntryList. A step with a `doneField` is hidden once GET /today has it true. */
const FIRST_STEPS = [
  {
    textPrefix: "imports.entry",
    icon: "download-outline",
    route: "Import",
    permission: "administration",
  },
  {
    textPrefix: "today.firstSteps.addClient",
    icon: "person-add-outline",
    route: "ClientForm",
    doneField: "hasClients",
  },
  {
    textPrefix: "more.entries.invite",
    icon: "people-outline",
    Sheet: InviteSheet,
    permission: "administration",
    doneField: "hasColleagues",
  },
];

export default function FirstStepsSection({ today }) {
  const { t } = useTranslation();
  const steps = usePermittedItems(FIRST_STEPS).filter(({ doneField }) => !today[doneField]);

  // An agency of one person never invites anyone, so that step alone does not keep the section.
  if (steps.length === 0 || (today.hasProperties && today.hasClients)) return null;

  return (
    <Section title={t("today.firstSteps.title")}>
      <EntryList entries={steps} />
    </Section>
  );
}

import { useTranslation } from "react-i18next";

import Section from "../../components/common/Section";
import { usePermittedItems } from "../../navigation/usePermittedItems";
import EntryList from "./EntryList";

/** The `entries` that the member may open, under a title. Without any it renders nothing. */
export default function EntrySection({ titleKey, entries }) {
  const { t } = useTranslation();
  const permittedEntries = usePermittedItems(entries);
  if (permittedEntries.length === 0) return null;
  return (
    <Section title={t(titleKey)}>
      <EntryList entries={permittedEntries} />
    </Section>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ListRow from "../../components/common/ListRow";
import RowGroup from "../../components/common/RowGroup";

/**
 * A card of menu rows. An entry is `{textPrefix, icon, permission?}` with either `route`, the screen
 * to open, or `Sheet`, a component that takes `onClose`. Its texts are the translations
 * `<textPrefix>.title` and `<textPrefix>.description`.
 */
export default function EntryList({ entries }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheetEntry, setSheetEntry] = useState(null);

  function openEntry(entry) {
    if (entry.route) navigation.navigate(entry.route, {});
    else setSheetEntry(entry);
  }

  return (
    <>
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.textPrefix}
            hasChevron
            icon={entry.icon}
            title={t(`${entry.textPrefix}.title`)}
            subtitle={t(`${entry.textPrefix}.description`)}
            onPress={() => openEntry(entry)}
          />
        ))}
      </RowGroup>
      {sheetEntry && <sheetEntry.Sheet onClose={() => setSheetEntry(null)} />}
    </>
  );
}

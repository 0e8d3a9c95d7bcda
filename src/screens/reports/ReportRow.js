import { StyleSheet } from "react-native";

import AppText from "../../components/common/AppText";
import ListRow from "../../components/common/ListRow";
import { canOpenRecord, useOpenRecord } from "../../navigation/useOpenRecord";

/** The figure shares the title's line, which leaves the whole width to the other columns. */
export default function ReportRow({ row, title, value, subtitle, onOpenGroup }) {
  const openRecord = useOpenRecord();
  const hasRecord = canOpenRecord(row.recordType);
  const canOpen = hasRecord || "group" in row;
  const openRow = () => (hasRecord ? openRecord(row.recordType, row.recordId) : onOpenGroup(row));
  return (
    <ListRow
      title={title}
      titleAccessory={
        Boolean(value) && (
          <AppText bold tabular style={styles.value}>
            {value}
          </AppText>
        )
      }
      subtitle={subtitle}
      hasChevron={canOpen}
      onPress={canOpen ? openRow : undefined}
    />
  );
}

const styles = StyleSheet.create({ value: { marginLeft: "auto", flexShrink: 0 } });

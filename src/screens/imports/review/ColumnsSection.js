import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "../../../components/common/AppText";
import Badge from "../../../components/common/Badge";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import OptionSheet from "../../../components/modals/OptionSheet";
import { spacing } from "../../../styles/theme";
import { assignColumn, findField } from "./columnMapping";

/** The file's columns, each with its field and a sheet to change it. */
export default function ColumnsSection({ job, columnMapping, onChange }) {
  const { t } = useTranslation();
  const [openColumn, setOpenColumn] = useState(null);
  const { columns, fieldNames } = job;
  const getFieldLabel = (field) => t(field ? `imports.fields.${field}` : "imports.review.ignore");
  const formatSample = ({ sample }) => sample || t("imports.review.emptyColumn");

  function buildFieldOption(field) {
    const header = columnMapping[field];
    const isTaken = header && header !== openColumn.header;
    return {
      value: field,
      label: getFieldLabel(field),
      description: isTaken ? t("imports.review.assignedTo", { header }) : undefined,
    };
  }

  function renderColumn(column) {
    const field = findField(columnMapping, column.header);
    return (
      <ListRow
        key={column.header}
        hasChevron
        title={column.header}
        right={
          <Badge
            tone={field ? "primary" : "neutral"}
            label={getFieldLabel(field)}
            style={styles.badge}
          />
        }
        accessibilityLabel={`${column.header}: ${getFieldLabel(field)}`}
        onPress={() => setOpenColumn(column)}
      >
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {formatSample(column)}
        </AppText>
      </ListRow>
    );
  }

  return (
    <>
      <RowGroup dividerInset={spacing.lg}>{columns.map(renderColumn)}</RowGroup>
      {openColumn && (
        <OptionSheet
          title={openColumn.header}
          subtitle={formatSample(openColumn)}
          options={[null, ...fieldNames].map(buildFieldOption)}
          value={findField(columnMapping, openColumn.header)}
          onSelect={(field) =>
            onChange(assignColumn({ fieldNames, columnMapping }, openColumn.header, field))
          }
          onClose={() => setOpenColumn(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "45%" },
});

import { useTranslation } from "react-i18next";

import ExpandableRows from "./ExpandableRows";
import ListRow from "./ListRow";
import Section from "./Section";

/**
 * The related records of a detail screen. When there are none it shows a row that adds one if it
 * has an `emptyHint`, and nothing otherwise, also when it cannot be loaded offline. `children` go
 * below the rows.
 */
export default function RecordSection({
  title,
  query,
  renderRow,
  addLabel,
  emptyHint,
  onAdd,
  children,
}) {
  const { t } = useTranslation();
  const isEmpty = query.items.length === 0;
  const hasEmptyRow = Boolean(emptyHint && onAdd);
  const hasServerError = Boolean(query.error) && query.error.code !== "network_error";
  if (isEmpty && !hasEmptyRow && !hasServerError) return null;

  return (
    <Section
      title={title}
      actionLabel={t("common.add")}
      actionAccessibilityLabel={addLabel}
      onAction={!isEmpty || query.error ? onAdd : undefined}
    >
      <ExpandableRows
        query={query}
        renderRow={renderRow}
        emptyRow={
          <ListRow hasChevron icon="add" title={addLabel} subtitle={emptyHint} onPress={onAdd} />
        }
      />
      {children}
    </Section>
  );
}

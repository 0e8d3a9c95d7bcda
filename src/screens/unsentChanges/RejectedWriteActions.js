import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../../components/common/Button";
import useAction from "../../components/modals/useAction";
import { useMemberSync } from "../../offline/DataContext";
import { spacing } from "../../styles/theme";
import { getEditableFields } from "./writeFields";

function omitPreconditions({ body, preconditionFields }) {
  return Object.fromEntries(
    Object.entries(body).filter(([field]) => !preconditionFields.includes(field)),
  );
}

export default function RejectedWriteActions({ entry, onEdit }) {
  const { t, i18n } = useTranslation();
  const { queue } = useMemberSync();
  const [retryEntry] = useAction((body) => queue.retry(entry, body));

  if (entry.error.status === 409 && entry.preconditionFields) {
    return (
      <Button title={t("offline.overwrite")} onPress={() => retryEntry(omitPreconditions(entry))} />
    );
  }
  return (
    <View style={styles.row}>
      <Button
        variant="outline"
        title={t("common.retry")}
        onPress={() => retryEntry()}
        style={styles.button}
      />
      {getEditableFields(entry, i18n).length > 0 && (
        <Button title={t("common.edit")} onPress={onEdit} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 120 },
});

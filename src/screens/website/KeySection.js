import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useGenerateWebsiteKey, useRevokeWebsiteKey } from "../../api/website";
import Badge from "../../components/common/Badge";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import ListRow from "../../components/common/ListRow";
import Section from "../../components/common/Section";
import useAction from "../../components/modals/useAction";
import useFormatters from "../../i18n/useFormatters";
import KeySheet from "./KeySheet";

export default function KeySection({ keyCreatedAt }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [newKey, setNewKey] = useState(null);
  const hasKey = Boolean(keyCreatedAt);
  const warning = { message: t("website.key.warning"), isDestructive: true };
  const [generateKey, isGenerating] = useAction(useGenerateWebsiteKey(), {
    confirmation: hasKey && {
      ...warning,
      title: t("website.key.regenerateTitle"),
      confirmLabel: t("website.key.replace"),
    },
    onSuccess: ({ key }) => setNewKey(key),
  });
  const [revokeKey, isRevoking] = useAction(useRevokeWebsiteKey(), {
    confirmation: {
      ...warning,
      title: t("website.key.revokeTitle"),
      confirmLabel: t("website.key.revoke"),
    },
    successMessage: t("website.key.revoked"),
  });

  return (
    <Section title={t("website.key.title")}>
      <Card>
        <ListRow
          icon="key-outline"
          title={t("website.key.name")}
          titleAccessory={hasKey && <Badge label={t("website.key.active")} />}
          subtitle={
            hasKey
              ? t("website.key.created", { date: formatDateTime(keyCreatedAt) })
              : t("website.key.none")
          }
          style={styles.row}
        />
        <Button
          variant="outline"
          title={t(hasKey ? "website.key.regenerate" : "website.key.generate")}
          isLoading={isGenerating}
          onPress={generateKey}
        />
        {hasKey && (
          <Button
            variant="dangerText"
            title={t("website.key.revoke")}
            isLoading={isRevoking}
            onPress={revokeKey}
          />
        )}
      </Card>
      {newKey && <KeySheet websiteKey={newKey} onClose={() => setNewKey(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});

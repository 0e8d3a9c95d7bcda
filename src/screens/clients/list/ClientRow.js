import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/common/AppText";
import Avatar from "../../../components/common/Avatar";
import ListRow from "../../../components/common/ListRow";
import ProgressBar from "../../../components/common/ProgressBar";
import useInterestText from "../../../components/records/useInterestText";
import { useOpenRecord } from "../../../navigation/useOpenRecord";
import { spacing } from "../../../styles/theme";
import { joinParts } from "../../../utils/text";
import { formatRoles, getStageProgress } from "../clientOptions";

function ClientRow({ client }) {
  const { t } = useTranslation();
  const { formatSummary } = useInterestText();
  const openRecord = useOpenRecord();

  function formatCaption() {
    const interest = client.interests.find(({ active }) => active);
    if (interest) return formatSummary(interest);
    if (client.propertyCount > 0) {
      return joinParts([
        t("clients.roles.owner"),
        t("clients.propertyCount", { count: client.propertyCount }),
      ]);
    }
    return joinParts([formatRoles(t, client.roles), client.phones[0] ?? client.email]);
  }

  return (
    <ListRow
      left={<Avatar name={client.name} />}
      title={client.name}
      subtitle={formatCaption()}
      isPending={client.isPending}
      onPress={() => openRecord("client", client.id)}
    >
      <View style={styles.stage}>
        <ProgressBar progress={getStageProgress(client.stage)} style={styles.progress} />
        <AppText variant="caption" color="secondaryText">
          {t(`clients.stages.${client.stage}`)}
        </AppText>
      </View>
    </ListRow>
  );
}

export default memo(ClientRow);

const styles = StyleSheet.create({
  stage: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginTop: 2 },
  progress: { width: 100, flexShrink: 1 },
});

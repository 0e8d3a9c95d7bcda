import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useUpdateClient } from "../../../api/clients";
import AppText from "../../../components/common/AppText";
import Icon from "../../../components/common/Icon";
import ProgressBar from "../../../components/common/ProgressBar";
import Touchable from "../../../components/common/Touchable";
import OptionSheet from "../../../components/modals/OptionSheet";
import useAction from "../../../components/modals/useAction";
import { buildOptions } from "../../../i18n/buildOptions";
import { sizes, spacing } from "../../../styles/theme";
import { CLIENT_STAGES, getStageProgress } from "../clientOptions";

export default function ClientStage({ client }) {
  const { t } = useTranslation();
  const updateClient = useUpdateClient();
  const [isOpen, setIsOpen] = useState(false);
  const stageName = t(`clients.stages.${client.stage}`);
  const [changeStage] = useAction((stage) => updateClient(client, { stage }), {
    successMessage: t("clients.detail.stageSaved"),
  });

  return (
    <>
      <Touchable
        accessibilityLabel={`${t("clients.fields.stage")}: ${stageName}`}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <ProgressBar progress={getStageProgress(client.stage)} style={styles.progress} />
        <AppText bold color="primary">
          {stageName}
        </AppText>
        <Icon name="chevron-down" size={16} color="primary" />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={t("clients.fields.stage")}
        options={buildOptions(t, "clients.stages", CLIENT_STAGES)}
        value={client.stage}
        onSelect={(stage) => stage !== client.stage && changeStage(stage)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginVertical: -spacing.sm,
  },
  progress: { flex: 1, marginRight: spacing.sm },
});

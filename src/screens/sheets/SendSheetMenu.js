import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useCompactClient } from "../../api/clients";
import { useRecordSheetDelivery } from "../../api/sheets";
import ListRow from "../../components/common/ListRow";
import BottomSheet from "../../components/modals/BottomSheet";
import useAction from "../../components/modals/useAction";
import ClientPickerField from "../../components/records/ClientPickerField";
import usePropertyText from "../../components/records/usePropertyText";
import { colors, spacing } from "../../styles/theme";
import SheetMailForm from "./SheetMailForm";
import useSendOptions from "./useSendOptions";

export default function SendSheetMenu({ property, onClose }) {
  const { t } = useTranslation();
  const { formatAddress } = usePropertyText();
  const { control } = useForm({ defaultValues: { clientId: null } });
  const client = useCompactClient(useWatch({ control, name: "clientId" }));
  const recordDelivery = useRecordSheetDelivery();
  const [isComposingMail, setIsComposingMail] = useState(false);
  const [activeName, setActiveName] = useState(null);
  const options = useSendOptions({
    property,
    client,
    onComposeMail: () => setIsComposingMail(true),
  });

  async function finishSending(channel) {
    onClose();
    if (client) await recordDelivery({ property, client, channel });
  }

  const [selectOption, isSending] = useAction(async ({ name, channel, send }) => {
    setActiveName(name);
    if (await send()) await finishSending(channel);
  });

  return (
    <>
      <BottomSheet title={t("sheets.send")} subtitle={formatAddress(property)} onClose={onClose}>
        <ClientPickerField
          control={control}
          name="clientId"
          label={t("sheets.client")}
          placeholder={t("agenda.fields.clientPlaceholder")}
          hint={t("sheets.clientHint")}
        />
        <View style={styles.options}>
          {options.map((option) => (
            <ListRow
              key={option.name}
              icon={option.icon}
              title={t(`sheets.options.${option.name}.title`)}
              subtitle={t(`sheets.options.${option.name}.description`)}
              right={
                isSending &&
                activeName === option.name && <ActivityIndicator color={colors.primary} />
              }
              onPress={() => selectOption(option)}
              style={styles.option}
            />
          ))}
        </View>
      </BottomSheet>
      {isComposingMail && (
        <SheetMailForm
          property={property}
          client={client}
          onSent={onClose}
          onDraftSent={() => finishSending("mail")}
          onClose={() => setIsComposingMail(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.lg },
  option: { paddingVertical: spacing.sm },
});

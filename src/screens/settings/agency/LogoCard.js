import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDeleteLogo, useUploadLogo } from "../../../api/agency";
import AppText from "../../../components/common/AppText";
import Button from "../../../components/common/Button";
import Card from "../../../components/common/Card";
import IconButton from "../../../components/common/IconButton";
import PermissionNotice from "../../../components/common/PermissionNotice";
import { showToast } from "../../../components/modals/toast";
import useAction from "../../../components/modals/useAction";
import { useServices } from "../../../services/ServicesContext";
import { useAgency } from "../../../stores/session";
import { spacing } from "../../../styles/theme";
import AgencyLogo from "./AgencyLogo";

/** Saves each change at once, apart from the form around it. */
export default function LogoCard() {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { logoUrl } = useAgency();
  const uploadLogo = useUploadLogo();
  const [isDenied, setIsDenied] = useState(false);

  const [replaceLogo, isUploading] = useAction(async () => {
    const result = await photos.pickLogo();
    setIsDenied(result.status === "denied");
    if (result.status !== "picked") return;
    await uploadLogo(result.photos[0].uri);
    showToast(t("settings.logo.saved"));
  });
  const [deleteLogo] = useAction(useDeleteLogo(), {
    confirmation: {
      title: t("settings.logo.deleteTitle"),
      message: t("settings.logo.deleteMessage"),
      confirmLabel: t("common.clear"),
      isDestructive: true,
    },
    successMessage: t("settings.logo.deleted"),
  });

  return (
    <Card>
      <View style={styles.row}>
        <AgencyLogo size={72} />
        <View style={styles.flexible}>
          <AppText variant="row">{t("settings.logo.title")}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t("settings.logo.hint")}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          variant="outline"
          icon="image-outline"
          title={t(logoUrl ? "settings.logo.replace" : "settings.logo.pick")}
          isLoading={isUploading}
          onPress={() => replaceLogo()}
          style={styles.flexible}
        />
        {Boolean(logoUrl) && (
          <IconButton
            icon="trash-outline"
            tone="error"
            label={t("settings.logo.delete")}
            onPress={() => deleteLogo()}
          />
        )}
      </View>
      {isDenied && <PermissionNotice message={t("properties.photos.libraryDenied")} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  flexible: { flex: 1 },
});

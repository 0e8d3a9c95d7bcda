import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "../../../components/common/Icon";
import { useServices } from "../../../services/ServicesContext";
import { useAgency } from "../../../stores/session";
import { colors, radii } from "../../../styles/theme";

export default function AgencyLogo({ size }) {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const { logoUrl } = useAgency();
  return (
    <View style={[styles.frame, !logoUrl && styles.empty, { width: size, height: size }]}>
      {logoUrl ? (
        <Image
          accessible
          accessibilityLabel={t("settings.logo.title")}
          source={{ uri: apiUrl + logoUrl }}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="business-outline" size={size / 2} color="primary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.thumbnail,
  },
  empty: { backgroundColor: colors.primaryTint },
});

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "../../components/common/AppText";
import Icon from "../../components/common/Icon";
import Touchable from "../../components/common/Touchable";
import { colors, radii, sizes, spacing } from "../../styles/theme";
import useSearchPlaceholder from "./useSearchPlaceholder";

/** Looks like a SearchField, and opens the search screen. */
export default function SearchLauncher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placeholder = useSearchPlaceholder();
  return (
    <Touchable
      accessibilityLabel={t("search.open")}
      onPress={() => navigation.navigate("Search")}
      style={styles.field}
    >
      <Icon name="search-outline" size={20} color="secondaryText" />
      <AppText variant="input" color="secondaryText" numberOfLines={1} style={styles.text}>
        {placeholder}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});

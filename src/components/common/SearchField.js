import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { colors, radii, sizes, spacing, typography } from "../../styles/theme";
import Icon from "./Icon";
import IconButton from "./IconButton";

/** `outlined` is for light backgrounds, such as a sheet. */
export default function SearchField({ value, onChangeText, placeholder, outlined, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.field, outlined && styles.outlined]}>
      <Icon name="search-outline" size={20} color="secondaryText" />
      <TextInput
        accessibilityRole="search"
        accessibilityLabel={t("common.search")}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.6}
        maxLength={200}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        returnKeyType="search"
        style={styles.input}
        value={value}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          color="secondaryText"
          label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.inputBorder },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});

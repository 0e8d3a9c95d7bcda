import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "../../styles/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import Touchable from "../common/Touchable";
import FieldFrame from "./FieldFrame";
import InputBox from "./InputBox";

/** Looks like an input and opens a picker. `text` is the chosen value; `onClear` makes it removable. */
export default function PickerInput({
  label,
  text,
  placeholder,
  hint,
  errorText,
  icon = "chevron-down",
  disabled,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const isClearable = Boolean(text && onClear) && !disabled;
  return (
    <FieldFrame label={label} hint={hint} errorText={errorText}>
      <InputBox hasError={Boolean(errorText)}>
        <Touchable
          accessibilityLabel={label}
          accessibilityValue={{ text: text || undefined }}
          accessibilityHint={errorText || hint}
          disabled={disabled}
          onPress={onPress}
          style={styles.target}
        >
          <AppText
            variant="input"
            color={text && !disabled ? "text" : "secondaryText"}
            numberOfLines={2}
            style={styles.text}
          >
            {text || placeholder || t("common.select")}
          </AppText>
          {!isClearable && !disabled && <Icon name={icon} size={20} />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            color="secondaryText"
            label={t("common.remove", { name: label })}
            onPress={onClear}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
});

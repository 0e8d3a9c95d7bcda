import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { colors, sizes, spacing, typography } from "../../styles/theme";
import AppText from "../common/AppText";
import FieldFrame from "./FieldFrame";
import InputBox from "./InputBox";

/** A labelled text input that is not bound to a form. `left` and `right` go inside its border. */
export default function Input({
  label,
  hint,
  errorText,
  left,
  right,
  suffix,
  onFocus,
  onBlur,
  multiline,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorText={errorText}>
      <InputBox isFocused={isFocused} hasError={Boolean(errorText)}>
        {left}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={errorText || hint}
          maxFontSizeMultiplier={1.6}
          multiline={multiline}
          placeholderTextColor={colors.secondaryText}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, multiline && styles.multiline]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <AppText color="secondaryText" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {right}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: "top",
  },
  suffix: { paddingRight: spacing.md },
});

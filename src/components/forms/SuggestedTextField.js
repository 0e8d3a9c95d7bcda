import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import Input from "./Input";
import useField from "./useField";

/** Free text, with one-tap `suggestions` (strings) under it. */
export default function SuggestedTextField({ label, placeholder, suggestions, ...fieldProps }) {
  const { value, onChange, onBlur, registerInput, errorText } = useField(fieldProps);
  return (
    <View style={styles.field}>
      <Input
        ref={registerInput}
        label={label}
        placeholder={placeholder}
        errorText={errorText}
        maxLength={200}
        value={value ?? ""}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      <ChipRow wrap>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === value}
            onPress={() => onChange(suggestion)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});

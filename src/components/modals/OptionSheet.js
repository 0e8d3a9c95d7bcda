import { StyleSheet } from "react-native";

import { sizes, spacing } from "../../styles/theme";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import BottomSheet from "./BottomSheet";

/** A single choice among `options`, a list of `{value, label, description?}`. */
export default function OptionSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  return (
    <BottomSheet onClose={onClose} contentStyle={styles.content} {...sheetProps}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            right={
              <Icon
                name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                size={24}
                color={isSelected ? "primary" : "inputBorder"}
              />
            }
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
            style={styles.row}
          />
        );
      })}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: spacing.sm },
  row: { minHeight: sizes.control, paddingVertical: spacing.sm },
});

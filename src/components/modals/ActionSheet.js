import { StyleSheet } from "react-native";

import { spacing } from "../../styles/theme";
import ListRow from "../common/ListRow";
import BottomSheet from "./BottomSheet";

/** `actions` is a list of `{label, icon, onPress, description?, isDestructive?}`; falsy entries are skipped. */
export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  return (
    <BottomSheet onClose={onClose} contentStyle={styles.content} {...sheetProps}>
      {actions.filter(Boolean).map(({ label, description, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          titleColor={isDestructive ? "error" : "text"}
          subtitle={description}
          icon={icon}
          tone={isDestructive ? "error" : "primary"}
          accessibilityLabel={label}
          accessibilityHint={description}
          onPress={() => {
            onClose();
            onPress();
          }}
          style={styles.row}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: spacing.sm },
  row: { paddingVertical: spacing.sm },
});

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "../../components/common/Icon";
import Touchable from "../../components/common/Touchable";
import { sizes } from "../../styles/theme";

export default function DoneButton({ title, isDone, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={t("agenda.doneLabel", { title })}
      aria-checked={isDone}
      onPress={onPress}
      style={styles.button}
    >
      <Icon
        name={isDone ? "checkmark-circle" : "ellipse-outline"}
        size={26}
        color={isDone ? "primary" : "inputBorder"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});

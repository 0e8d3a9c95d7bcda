import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes } from "../../styles/theme";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

/** Switches an amount to the full keyboard, because a numeric keypad cannot type "U$S 185 mil". */
export default function KeyboardToggle({ hasLetterKeys, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={t(`common.form.${hasLetterKeys ? "showNumberKeys" : "showLetterKeys"}`)}
      onPress={onPress}
      style={styles.button}
    >
      <AppText bold variant="caption" color="primary">
        {hasLetterKeys ? "123" : "abc"}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
});

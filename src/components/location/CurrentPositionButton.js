import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, sizes } from "../../styles/theme";
import IconButton from "../common/IconButton";

/** For the `right` slot of an input. `currentPosition` comes from useCurrentPosition. */
export default function CurrentPositionButton({ currentPosition: { isLocating, locate } }) {
  const { t } = useTranslation();
  if (isLocating) {
    return (
      <ActivityIndicator
        accessibilityLabel={t("search.position.locating")}
        color={colors.primary}
        style={styles.indicator}
      />
    );
  }
  return (
    <IconButton
      icon="locate-outline"
      color="primary"
      label={t("search.position.use")}
      onPress={locate}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { width: sizes.touchTarget },
});

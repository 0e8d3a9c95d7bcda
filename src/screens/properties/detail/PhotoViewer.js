import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import IconButton from "../../../components/common/IconButton";
import Portal from "../../../components/modals/Portal";
import { colors, spacing } from "../../../styles/theme";
import PhotoPager from "./PhotoPager";

export default function PhotoViewer({ photos, initialIndex, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <Portal onClose={onClose}>
      <View style={styles.viewer}>
        <PhotoPager
          photos={photos}
          height={height}
          initialIndex={initialIndex}
          contentFit="contain"
          counterBottom={insets.bottom + spacing.xl}
          photoStyle={styles.photo}
        />
        <IconButton
          icon="close"
          tone="overlay"
          label={t("common.close")}
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.header },
  photo: { backgroundColor: colors.header },
  closeButton: { position: "absolute", left: spacing.lg },
});

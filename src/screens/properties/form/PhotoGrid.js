import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../../components/common/Badge";
import Touchable from "../../../components/common/Touchable";
import ActionSheet from "../../../components/modals/ActionSheet";
import RecordPhoto from "../../../components/records/RecordPhoto";
import { radii, spacing } from "../../../styles/theme";

export default function PhotoGrid({ photos, disabled, onMove, onRemove }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const formatPosition = (index) =>
    t("properties.photos.position", { position: index + 1, total: photos.length });

  function buildActions(index) {
    return [
      index > 0 && {
        icon: "star-outline",
        label: t("properties.photos.makeCover"),
        onPress: () => onMove(index, 0),
      },
      index > 1 && {
        icon: "arrow-back-outline",
        label: t("properties.photos.moveEarlier"),
        onPress: () => onMove(index, index - 1),
      },
      index < photos.length - 1 && {
        icon: "arrow-forward-outline",
        label: t("properties.photos.moveLater"),
        onPress: () => onMove(index, index + 1),
      },
      {
        icon: "trash-outline",
        label: t("properties.photos.remove"),
        isDestructive: true,
        onPress: () => onRemove(index),
      },
    ];
  }

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          accessibilityLabel={formatPosition(index)}
          disabled={disabled}
          onPress={() => setSelectedIndex(index)}
          style={styles.cell}
        >
          <RecordPhoto url={photo.thumbnailUrl} style={styles.photo} />
          {index === 0 && (
            <Badge tone="solid" label={t("properties.photos.cover")} style={styles.badge} />
          )}
        </Touchable>
      ))}
      {selectedIndex !== null && (
        <ActionSheet
          title={formatPosition(selectedIndex)}
          actions={buildActions(selectedIndex)}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
  photo: { aspectRatio: 1, overflow: "hidden", borderRadius: radii.thumbnail },
  badge: { position: "absolute", top: spacing.sm, left: spacing.sm },
});

import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "../../../components/common/Button";
import Icon from "../../../components/common/Icon";
import RecordPhoto from "../../../components/records/RecordPhoto";
import { colors, spacing } from "../../../styles/theme";
import { isPartnerProperty } from "../../../utils/properties";
import PhotoPager from "./PhotoPager";
import PhotoViewer from "./PhotoViewer";

const PHOTO_HEIGHT = 244;
const EMPTY_HEIGHT = 184;
const CARD_OVERLAP = 48;

export default function PropertyGallery({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const [viewerIndex, setViewerIndex] = useState(null);
  const { id: propertyId, photos, coverThumbnailUrl } = property;

  if (photos.length === 0 && !coverThumbnailUrl) {
    return (
      <View style={[styles.gallery, styles.empty, { height: top + EMPTY_HEIGHT }]}>
        {isPartnerProperty(property) ? (
          <Icon name="home-outline" size={48} color="primaryMuted" />
        ) : (
          <Button
            variant="inverse"
            icon="camera-outline"
            title={t("properties.photos.add")}
            onPress={() => navigation.push("PropertyForm", { propertyId, photosOnly: true })}
          />
        )}
      </View>
    );
  }

  const height = top + PHOTO_HEIGHT;
  return (
    <View style={styles.gallery}>
      {/* Offline, a property that was seen only in a list has a cover but no photo list. */}
      {photos.length === 0 ? (
        <RecordPhoto url={coverThumbnailUrl} style={{ height }} />
      ) : (
        <PhotoPager
          photos={photos}
          height={height}
          counterBottom={CARD_OVERLAP + spacing.sm}
          onPressPhoto={setViewerIndex}
        />
      )}
      <LinearGradient
        colors={[colors.photoOverlay, colors.transparent]}
        style={[styles.statusBarScrim, { height: top + spacing.xl }]}
      />
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { marginHorizontal: -spacing.lg, marginBottom: -CARD_OVERLAP - spacing.lg },
  empty: {
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: CARD_OVERLAP + spacing.xl,
    backgroundColor: colors.header,
  },
  statusBarScrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});

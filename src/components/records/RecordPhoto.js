import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { usePhotoSource } from "../../api/photos";
import { colors } from "../../styles/theme";
import Icon from "../common/Icon";

// A partner's photos are not cached on disk, where they would outlast a revocation.
const PARTNER_URL_PREFIX = "/shared/";

/** A photo on the server or on the device, over an icon that shows until it has loaded. */
export default function RecordPhoto({
  url,
  style,
  accessibilityLabel,
  placeholderIcon = "home-outline",
  contentFit = "cover",
}) {
  const source = usePhotoSource(url);
  return (
    <View
      accessible={Boolean(accessibilityLabel)}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={[styles.frame, style]}
    >
      <Icon name={placeholderIcon} size={28} color="primaryMuted" />
      {source && (
        <Image
          source={source}
          cachePolicy={url.startsWith(PARTNER_URL_PREFIX) ? "memory" : "memory-disk"}
          contentFit={contentFit}
          recyclingKey={url}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.primaryTint,
  },
});

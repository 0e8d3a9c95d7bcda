import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import Badge from "../../../components/common/Badge";
import RecordPhoto from "../../../components/records/RecordPhoto";
import { spacing } from "../../../styles/theme";

export default function PhotoPager({
  photos,
  height,
  initialIndex = 0,
  counterBottom,
  contentFit,
  photoStyle,
  onPressPhoto,
}) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const position = Math.min(Math.max(scrolledIndex + 1, 1), photos.length);

  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        data={photos}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        initialNumToRender={1}
        initialScrollIndex={initialIndex}
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <Pressable
            accessibilityRole={onPressPhoto ? "imagebutton" : "image"}
            accessibilityLabel={t("properties.photos.position", {
              position: index + 1,
              total: photos.length,
            })}
            onPress={() => onPressPhoto?.(index)}
          >
            <RecordPhoto
              url={item.url}
              contentFit={contentFit}
              style={[{ width, height }, photoStyle]}
            />
          </Pressable>
        )}
      />
      <Badge
        tone="overlay"
        label={`${position} / ${photos.length}`}
        style={[styles.counter, { bottom: counterBottom }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: "absolute", right: spacing.lg },
});

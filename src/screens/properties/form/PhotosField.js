import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { v4 as createUuid } from "uuid";

import Button from "../../../components/common/Button";
import PermissionNotice from "../../../components/common/PermissionNotice";
import FieldFrame from "../../../components/forms/FieldFrame";
import useField from "../../../components/forms/useField";
import useAction from "../../../components/modals/useAction";
import { useServices } from "../../../services/ServicesContext";
import { spacing } from "../../../styles/theme";
import PhotoGrid from "./PhotoGrid";

const MAX_PHOTO_COUNT = 40;

/** The value is a list of `{id, thumbnailUrl}`. A photo that is not saved yet also has a `uri`. */
export default function PhotosField({ control, name }) {
  const { t } = useTranslation();
  const { photos: photoService } = useServices();
  const {
    value: photos,
    onChange,
    errorText,
  } = useField({
    control,
    name,
    validate: (value) => value.length <= MAX_PHOTO_COUNT || "too_many_photos",
  });
  const [deniedSource, setDeniedSource] = useState(null);

  const [pickPhotos, isPicking] = useAction(async (source) => {
    const result =
      source === "camera"
        ? await photoService.takeWithCamera()
        : await photoService.pickFromLibrary();
    setDeniedSource(result.status === "denied" ? source : null);
    if (result.status !== "picked") return;
    onChange([
      ...photos,
      ...result.photos.map(({ uri }) => ({ id: createUuid(), uri, thumbnailUrl: uri })),
    ]);
  });

  function movePhoto(index, targetIndex) {
    const reorderedPhotos = photos.filter((_, otherIndex) => otherIndex !== index);
    reorderedPhotos.splice(targetIndex, 0, photos[index]);
    onChange(reorderedPhotos);
  }

  function removePhoto(index) {
    if (photos[index].uri) photoService.deleteFile(photos[index].uri);
    onChange(photos.filter((_, otherIndex) => otherIndex !== index));
  }

  return (
    <FieldFrame
      label={t("properties.photos.title")}
      hint={photos.length > 0 ? t("properties.photos.hint") : undefined}
      errorText={errorText}
    >
      <View style={styles.content}>
        <View style={styles.buttons}>
          <Button
            variant="outline"
            icon="images-outline"
            title={t("properties.photos.pick")}
            isLoading={isPicking}
            onPress={() => pickPhotos("library")}
            style={styles.button}
          />
          <Button
            variant="outline"
            icon="camera-outline"
            title={t("properties.photos.take")}
            disabled={isPicking}
            onPress={() => pickPhotos("camera")}
            style={styles.button}
          />
        </View>
        {deniedSource && (
          <PermissionNotice message={t(`properties.photos.${deniedSource}Denied`)} />
        )}
        {photos.length > 0 && (
          <PhotoGrid
            photos={photos}
            disabled={isPicking}
            onMove={movePhoto}
            onRemove={removePhoto}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});

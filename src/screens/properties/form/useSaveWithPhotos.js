import { useEffect, useRef } from "react";

import { useAddPhoto, useDeletePhoto, useReorderPhotos } from "../../../api/photos";
import { useServices } from "../../../services/ServicesContext";

/**
 * Returns a function that calls `saveFields(values)` and then queues the changes to the form's
 * `photos`. When the form is discarded, the files of its new photos are deleted.
 */
export default function useSaveWithPhotos(form, saveFields) {
  const { photos: photoService } = useServices();
  const addPhoto = useAddPhoto();
  const deletePhoto = useDeletePhoto();
  const reorderPhotos = useReorderPhotos();
  // Updated after each write, so that a retry does not repeat it.
  const progressRef = useRef({
    savedIds: form.getValues("photos").map(({ id }) => id),
    isSaving: false,
  });

  useEffect(() => {
    const progress = progressRef.current;
    return () => {
      if (progress.isSaving) return;
      for (const { id, uri } of form.getValues("photos")) {
        if (uri && !progress.savedIds.includes(id)) photoService.deleteFile(uri);
      }
    };
  }, [form, photoService]);

  async function savePhotos(property, photos) {
    const progress = progressRef.current;
    const photoIds = photos.map(({ id }) => id);
    for (const removedId of progress.savedIds.filter((id) => !photoIds.includes(id))) {
      await deletePhoto(property, removedId);
      progress.savedIds = progress.savedIds.filter((id) => id !== removedId);
    }
    for (const photo of photos.filter(({ id }) => !progress.savedIds.includes(id))) {
      await addPhoto(property, photo);
      progress.savedIds.push(photo.id);
    }
    if (photoIds.join() !== progress.savedIds.join()) await reorderPhotos(property, photoIds);
  }

  return async function saveProperty(values) {
    progressRef.current.isSaving = true;
    try {
      const result = await saveFields(values);
      if (result) await savePhotos({ id: result.id, address: values.address }, values.photos);
      return result;
    } finally {
      progressRef.current.isSaving = false;
    }
  };
}

import { useMemo } from "react";

import { useServices } from "../services/ServicesContext";
import { sortRecords } from "../offline/effects";
import { useSessionSelector } from "../stores/session";
import { useQueuedWrite } from "./core/useWrite";
import { buildCreate, buildDelete } from "./core/writes";

const resource = "photos";

function getParent(property) {
  return { resource: "properties", where: { id: property.id }, field: "photos" };
}

/** The expo-image source of a server path, which needs the token, or of a file on the device. */
export function usePhotoSource(url) {
  const { apiUrl, photos } = useServices();
  const accessToken = useSessionSelector((session) => session.credentials?.accessToken);
  return useMemo(() => {
    if (!url) return null;
    if (!url.startsWith("/")) return { uri: photos.resolveUri(url) };
    // The key keeps a downloaded photo in the disk cache when the token changes.
    const headers = { Authorization: `Bearer ${accessToken}` };
    return { uri: apiUrl + url, headers, cacheKey: url };
  }, [apiUrl, photos, url, accessToken]);
}

/** The queue takes over the file at `uri`, and deletes it after the upload. */
export function useAddPhoto() {
  return useQueuedWrite((property, { id, uri }) => ({
    ...buildCreate({
      resource,
      url: `/properties/${property.id}/photos`,
      values: { id },
      label: property.address,
      preview: { url: uri, thumbnailUrl: uri },
      parent: getParent(property),
    }),
    fileUri: uri,
  }));
}

export function useDeletePhoto() {
  return useQueuedWrite((property, photoId) =>
    buildDelete({
      resource,
      url: `/properties/${property.id}/photos/${photoId}`,
      record: { id: photoId },
      label: property.address,
      parent: getParent(property),
    }),
  );
}

export function useReorderPhotos() {
  return useQueuedWrite((property, photoIds) => ({
    type: "photos.reorder",
    label: property.address,
    // Not the property's id: this write waits for uploads, and the property's edits must not.
    recordId: `${property.id}/photo-order`,
    method: "PUT",
    url: `/properties/${property.id}/photo-order`,
    body: { photoIds },
    effects: [sortRecords(resource, photoIds, getParent(property))],
  }));
}

import { useDataRuntime } from "../offline/DataContext";
import { buildUploadRequest } from "../offline/sendEntry";
import { useServices } from "../services/ServicesContext";
import { useAgency } from "../stores/session";
import { useOnlineWrite } from "./core/useWrite";
import { getChangedValues } from "./core/writes";

/** An online write that answers with the agency, which replaces the session's at once. */
function useAgencyWrite(buildRequest) {
  const { updateProfile } = useDataRuntime();
  const sendRequest = useOnlineWrite(buildRequest);
  return async (...parameters) => updateProfile({ agency: await sendRequest(...parameters) });
}

/** `agency` is the record as it was when the form opened. */
export function useUpdateAgency() {
  return useAgencyWrite((agency, values) => ({
    method: "PATCH",
    url: "/agency",
    data: getChangedValues(agency, values),
  }));
}

/** Uploads the file at `uri`, and deletes it whatever the outcome. */
export function useUploadLogo() {
  const { photos } = useServices();
  const sendUpload = useAgencyWrite((upload) => ({
    method: "PUT",
    url: "/agency/logo",
    ...upload,
  }));
  return async (uri) => {
    try {
      await sendUpload(await buildUploadRequest({ fileUri: uri, body: {} }, photos));
    } finally {
      await photos.deleteFile(uri);
    }
  };
}

export function useDeleteLogo() {
  const { updateProfile } = useDataRuntime();
  const agency = useAgency();
  const sendRequest = useOnlineWrite(() => ({ method: "DELETE", url: "/agency/logo" }));
  return async () => {
    await sendRequest();
    await updateProfile({ agency: { ...agency, logoUrl: null } });
  };
}

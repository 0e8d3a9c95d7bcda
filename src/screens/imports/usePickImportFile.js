import { ApiError } from "../../api/ApiError";
import useAction from "../../components/modals/useAction";
import { useServices } from "../../services/ServicesContext";

const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** Returns a function that opens the picker. A file past the server's limit is never uploaded. */
export default function usePickImportFile(onPick) {
  const { documentPicker } = useServices();
  const [pickFile] = useAction(async () => {
    const file = await documentPicker.pickFile();
    if (file?.size > MAX_FILE_BYTES) throw new ApiError({ code: "import_file_too_large" });
    if (file) onPick(file);
  });
  return pickFile;
}

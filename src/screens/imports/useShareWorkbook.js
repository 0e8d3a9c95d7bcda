import { useDownloadWorkbook } from "../../api/imports";
import useAction from "../../components/modals/useAction";
import { useLocale } from "../../i18n/LocaleContext";
import { useServices } from "../../services/ServicesContext";

const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** Returns `[shareWorkbook, isDownloading]`. The workbook is in the app's language. */
export default function useShareWorkbook({ url, params, name }) {
  const { language } = useLocale();
  const { sharing } = useServices();
  const downloadWorkbook = useDownloadWorkbook();
  return useAction(async () => {
    const bytes = new Uint8Array(await downloadWorkbook(url, { ...params, language }));
    await sharing.shareFile({ name, mimeType: XLSX_MIME_TYPE, bytes });
  });
}

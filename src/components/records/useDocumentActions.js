import useTextContext from "../../i18n/useTextContext";
import { useServices } from "../../services/ServicesContext";
import { useAgency } from "../../stores/session";
import useAction from "../modals/useAction";

/** `render` receives `{t, agency, apiUrl, ...formatters}` and returns the document's HTML. */
export default function useDocumentActions(render, name) {
  const { apiUrl, printing } = useServices();
  const context = { ...useTextContext(), apiUrl, agency: useAgency() };
  const [printDocument, isPrinting] = useAction(() => printing.printHtml(render(context)));
  const [shareDocument, isSharing] = useAction(() =>
    printing.sharePdf({ html: render(context), name }),
  );
  return { printDocument, isPrinting, shareDocument, isSharing };
}

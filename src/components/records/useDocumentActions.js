import { useTranslation } from "react-i18next";

import useAction from "../modals/useAction";
import useFormatters from "../../i18n/useFormatters";
import { useServices } from "../../services/ServicesContext";
import { useAgency } from "../../stores/session";

/** `render` receives `{t, agency, apiUrl, ...formatters}` and returns the document's HTML. */
export default function useDocumentActions(render, name) {
  const { t } = useTranslation();
  const { apiUrl, printing } = useServices();
  const context = { t, apiUrl, agency: useAgency(), ...useFormatters() };
  const [printDocument, isPrinting] = useAction(() => printing.printHtml(render(context)));
  const [shareDocument, isSharing] = useAction(() =>
    printing.sharePdf({ html: render(context), name }),
  );
  return { printDocument, isPrinting, shareDocument, isSharing };
}

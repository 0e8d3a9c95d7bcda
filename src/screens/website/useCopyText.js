import { useTranslation } from "react-i18next";

import useAction from "../../components/modals/useAction";
import { useServices } from "../../services/ServicesContext";

export default function useCopyText(text) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const [copyText] = useAction(() => clipboard.copyText(text), {
    successMessage: t("website.copied"),
  });
  return copyText;
}

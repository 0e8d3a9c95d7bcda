import { useTranslation } from "react-i18next";

import { useServices } from "../../services/ServicesContext";
import Notice from "./Notice";

/** Explains a denied device permission, and opens the settings where it is granted. */
export default function PermissionNotice({ message }) {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Notice
      message={message}
      actionLabel={t("common.openSettings")}
      onAction={() => links.openSettings()}
    />
  );
}

import { useTranslation } from "react-i18next";

import { useServices } from "../../services/ServicesContext";
import Notice from "../common/Notice";

/** Says why `currentPosition`, from useCurrentPosition, gave no position. */
export default function PositionNotice({ currentPosition: { status, locate } }) {
  const { t } = useTranslation();
  const { links } = useServices();
  if (status !== "denied" && status !== "unavailable") return null;

  const isDenied = status === "denied";
  return (
    <Notice
      icon="locate-outline"
      message={t(`search.position.${status}`)}
      actionLabel={t(isDenied ? "common.openSettings" : "common.retry")}
      onAction={isDenied ? () => links.openSettings() : locate}
    />
  );
}

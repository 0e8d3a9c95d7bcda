import { useTranslation } from "react-i18next";

import { translateError } from "../../i18n/translateError";
import Notice from "../common/Notice";

/** Offers to repeat a failed `lookup`, from useAddressLookup. */
export default function LookupErrorNotice({ lookup: { error, retry } }) {
  const { t } = useTranslation();
  if (!error) return null;

  const isOffline = error.code === "network_error";
  return (
    <Notice
      icon={isOffline ? "cloud-offline-outline" : undefined}
      message={isOffline ? t("search.lookup.offline") : translateError(t, error)}
      actionLabel={t("common.retry")}
      onAction={retry}
    />
  );
}

import { useTranslation } from "react-i18next";

import Button from "../../components/common/Button";
import Notice from "../../components/common/Notice";
import BottomSheet from "../../components/modals/BottomSheet";
import useAction from "../../components/modals/useAction";
import { useServices } from "../../services/ServicesContext";
import TextPanel from "./TextPanel";
import useCopyText from "./useCopyText";

export default function KeySheet({ websiteKey, onClose }) {
  const { t } = useTranslation();
  const { apiUrl, sharing } = useServices();
  const copyKey = useCopyText(websiteKey);
  const [shareKey] = useAction(() =>
    sharing.shareText(t("website.key.message", { apiUrl, key: websiteKey })),
  );

  return (
    <BottomSheet title={t("website.key.name")} onClose={onClose}>
      <Notice message={t("website.key.shownOnce")} />
      <TextPanel text={websiteKey} />
      <Button icon="copy-outline" title={t("website.key.copy")} onPress={copyKey} />
      <Button
        variant="outline"
        icon="share-outline"
        title={t("website.key.share")}
        onPress={shareKey}
      />
    </BottomSheet>
  );
}

import { useTranslation } from "react-i18next";

import QuickActions from "../../components/common/QuickActions";
import useAction from "../../components/modals/useAction";
import usePhoneLinks from "../../components/records/usePhoneLinks";
import { useServices } from "../../services/ServicesContext";
import TextPanel from "./TextPanel";
import useCopyText from "./useCopyText";

export default function LinkPanel({ url }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { openUrl } = usePhoneLinks();
  const copyUrl = useCopyText(url);
  const [shareUrl] = useAction(() => sharing.shareText(url));

  return (
    <>
      <TextPanel text={url} />
      <QuickActions
        actions={[
          { icon: "open-outline", label: t("website.link.open"), onPress: () => openUrl(url) },
          { icon: "copy-outline", label: t("website.link.copy"), onPress: copyUrl },
          { icon: "share-outline", label: t("website.link.share"), onPress: shareUrl },
        ]}
      />
    </>
  );
}

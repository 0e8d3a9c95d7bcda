import { useTranslation } from "react-i18next";

import ActionBar from "../../../components/common/ActionBar";
import Button from "../../../components/common/Button";
import useAction from "../../../components/modals/useAction";
import usePropertyText from "../../../components/records/usePropertyText";
import { useServices } from "../../../services/ServicesContext";
import ChangeStatusButton from "./ChangeStatusButton";

export default function PropertyActionBar({ property }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { formatListing } = usePropertyText();
  const [shareListing] = useAction(() => sharing.shareText(formatListing(property)));

  return (
    <ActionBar>
      <ChangeStatusButton property={property} />
      <Button icon="share-outline" title={t("properties.detail.share")} onPress={shareListing} />
    </ActionBar>
  );
}

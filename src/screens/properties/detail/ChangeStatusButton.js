import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useChangePropertyStatus } from "../../../api/properties";
import Button from "../../../components/common/Button";
import ActionSheet from "../../../components/modals/ActionSheet";
import { showToast } from "../../../components/modals/toast";
import useAction from "../../../components/modals/useAction";
import useConfirm from "../../../components/modals/useConfirm";
import useDealStatusGuard from "../../deals/useDealStatusGuard";

const STATUS_ICONS = {
  available: "checkmark-circle-outline",
  reserved: "bookmark-outline",
  sold: "ribbon-outline",
  rented: "key-outline",
  withdrawn: "archive-outline",
};

export default function ChangeStatusButton({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const dealGuard = useDealStatusGuard(property.id);
  const [isOpen, setIsOpen] = useState(false);
  const [changeStatus, isChanging] = useAction(useChangePropertyStatus(), {
    successMessage: t("properties.status.changed"),
  });

  function openSheet() {
    if (dealGuard.bindingDeal) dealGuard.offerBindingDeal();
    else setIsOpen(true);
  }

  async function selectStatus(status) {
    if (status === "available" && property.price == null) {
      showToast(t("properties.status.priceRequired"), "error");
      navigation.push("PropertyForm", { propertyId: property.id });
      return;
    }
    if (!(await dealGuard.confirmOfferCancellation(status))) return;
    const soldConfirmation = {
      title: t("properties.status.soldTitle"),
      message: t("properties.status.soldMessage"),
    };
    if (status !== "sold" || (await confirm(soldConfirmation))) changeStatus(property, status);
  }

  return (
    <>
      <Button
        variant="inverse"
        title={t("properties.status.change")}
        disabled={isChanging}
        onPress={openSheet}
      />
      <ActionSheet
        visible={isOpen}
        title={t("properties.status.change")}
        subtitle={t(`properties.status.${property.hasActiveLease ? "leased" : "current"}`, {
          status: t(`common.propertyStatuses.${property.status}`),
        })}
        onClose={() => setIsOpen(false)}
        actions={property.allowedStatuses.map((status) => ({
          icon: STATUS_ICONS[status],
          label: t(`common.propertyStatuses.${status}`),
          description: t(`properties.status.descriptions.${status}`),
          onPress: () => selectStatus(status),
        }))}
      />
    </>
  );
}

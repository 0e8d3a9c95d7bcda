import { useTranslation } from "react-i18next";

import { useDeals } from "../../api/deals";
import useConfirm from "../../components/modals/useConfirm";
import { useOpenRecord } from "../../navigation/useOpenRecord";
import { useHasPermission } from "../../stores/session";
import { isBindingDeal } from "../../utils/deals";
import { isOnMarket } from "../../utils/properties";

/** Explains, before a status change or a reservation is queued, what the property's deals make of it. */
export default function useDealStatusGuard(propertyId) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const openRecord = useOpenRecord();
  const deals = useDeals({ propertyId }, { enabled: useHasPermission("sales") }).items;
  const bindingDeal = deals.find(isBindingDeal);
  const offerCount = deals.filter(({ stage }) => stage === "offer").length;

  async function offerBindingDeal() {
    const isConfirmed = await confirm({
      title: t("deals.guard.heldTitle"),
      message: t("deals.guard.heldMessage", { name: bindingDeal.clientName }),
      confirmLabel: t("deals.guard.open"),
    });
    if (isConfirmed) openRecord("deal", bindingDeal.id);
  }

  /** Resolves false if `status` would cancel open offers and the member declines. */
  async function confirmOfferCancellation(status) {
    if (offerCount === 0 || isOnMarket({ status })) return true;
    return confirm({
      title: t("deals.guard.offersTitle", { count: offerCount }),
      message: t("deals.guard.offersMessage"),
      isDestructive: true,
    });
  }

  return { bindingDeal, offerBindingDeal, confirmOfferCancellation };
}

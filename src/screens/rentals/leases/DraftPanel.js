import { useActivateLease } from "../../../api/leases";
import AppText from "../../../components/common/AppText";
import Button from "../../../components/common/Button";
import FigurePanel from "../../../components/common/FigurePanel";
import useAction from "../../../components/modals/useAction";
import useTextContext from "../../../i18n/useTextContext";

export default function DraftPanel({ lease }) {
  const { t, formatMoney } = useTextContext();
  const activateLease = useActivateLease();
  const [activate, isActivating] = useAction(() => activateLease(lease), {
    successMessage: t("rentals.detail.activated"),
  });
  return (
    <FigurePanel
      label={t("rentals.fields.monthlyRent")}
      value={formatMoney(lease.monthlyRent, lease.currency)}
    >
      <AppText color="secondaryText">{t("rentals.detail.draftMessage")}</AppText>
      <Button title={t("rentals.detail.activate")} isLoading={isActivating} onPress={activate} />
    </FigurePanel>
  );
}

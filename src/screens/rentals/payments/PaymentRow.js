import { useNavigation } from "@react-navigation/native";

import Badge from "../../../components/common/Badge";
import ListRow from "../../../components/common/ListRow";
import { getReceiptTitle } from "../../../documents/receipt";
import useTextContext from "../../../i18n/useTextContext";
import { joinParts } from "../../../utils/text";

export default function PaymentRow({ payment }) {
  const { t, formatMoney, formatDay } = useTextContext();
  const navigation = useNavigation();
  const { id: paymentId, receiptNumber, voidedAt } = payment;
  return (
    <ListRow
      icon={voidedAt ? "close" : "receipt-outline"}
      tone={voidedAt ? "neutral" : "primary"}
      title={formatMoney(payment.amount, payment.currency)}
      titleColor={voidedAt ? "secondaryText" : "text"}
      subtitle={joinParts([
        receiptNumber ? getReceiptTitle(payment, t) : t("rentals.payment.noReceiptYet"),
        formatDay(payment.paidOn),
      ])}
      right={voidedAt && <Badge label={t("rentals.chargeStatuses.void")} tone="neutral" />}
      isPending={payment.isPending}
      onPress={() =>
        receiptNumber
          ? navigation.navigate("Receipt", { paymentId })
          : navigation.navigate("UnsentChanges")
      }
    />
  );
}

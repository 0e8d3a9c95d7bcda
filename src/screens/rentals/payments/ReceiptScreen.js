import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useReceipt } from "../../../api/payments";
import AppText from "../../../components/common/AppText";
import Button from "../../../components/common/Button";
import DetailRow from "../../../components/common/DetailRow";
import FigurePanel from "../../../components/common/FigurePanel";
import ListRow from "../../../components/common/ListRow";
import Notice from "../../../components/common/Notice";
import PendingMark from "../../../components/common/PendingMark";
import QueryState from "../../../components/common/QueryState";
import RowGroup from "../../../components/common/RowGroup";
import Screen from "../../../components/common/Screen";
import ScrollContent from "../../../components/common/ScrollContent";
import SummaryPanel from "../../../components/common/SummaryPanel";
import DocumentBar from "../../../components/records/DocumentBar";
import {
  getReceiptFigure,
  getReceiptTitle,
  listReceiptItems,
  listReceiptNotes,
  renderReceipt,
} from "../../../documents/receipt";
import useTextContext from "../../../i18n/useTextContext";
import { spacing } from "../../../styles/theme";
import { formatLeaseAddress } from "../../../utils/rentals";
import VoidSheet from "./VoidSheet";

function ReceiptContent({ receipt }) {
  const context = useTextContext();
  const { t, formatMoney, formatLongDate } = context;
  const navigation = useNavigation();
  const [isVoiding, setIsVoiding] = useState(false);
  const lines = listReceiptItems(receipt, context).map(({ label, amount }) => ({
    label,
    value: formatMoney(amount, receipt.currency),
  }));

  return (
    <>
      <FigurePanel
        {...getReceiptFigure(receipt, context)}
        color={receipt.voidedAt ? "secondaryText" : "primary"}
      >
        {receipt.isPending && <PendingMark />}
        {receipt.voidedAt && (
          <Notice
            tone="error"
            message={t("rentals.receipt.voidNotice", { reason: receipt.voidReason })}
          />
        )}
        <SummaryPanel lines={lines} />
        <AppText variant="caption" color="secondaryText">
          {listReceiptNotes(receipt, context).join(" ")}
        </AppText>
      </FigurePanel>
      <RowGroup>
        <ListRow
          hasChevron
          icon="key-outline"
          title={formatLeaseAddress(receipt)}
          subtitle={receipt.tenantName}
          onPress={() => navigation.navigate("LeaseDetail", { leaseId: receipt.leaseId })}
        />
      </RowGroup>
      <RowGroup dividerInset={spacing.lg}>
        <DetailRow label={t("rentals.fields.paidOn")} value={formatLongDate(receipt.paidOn)} />
        <DetailRow
          label={t("rentals.fields.method")}
          value={t(`rentals.methods.${receipt.method}`)}
        />
        <DetailRow label={t("rentals.receipt.member")} value={receipt.memberName} />
      </RowGroup>
      <AppText variant="caption" color="secondaryText" centered>
        {t("rentals.receipt.notInvoice")}
      </AppText>
      {!receipt.voidedAt && (
        <Button
          variant="dangerText"
          icon="close-circle-outline"
          title={t("rentals.void.title")}
          onPress={() => setIsVoiding(true)}
        />
      )}
      {isVoiding && <VoidSheet receipt={receipt} onClose={() => setIsVoiding(false)} />}
    </>
  );
}

export default function ReceiptScreen({ route }) {
  const { t } = useTranslation();
  const query = useReceipt(route.params.paymentId);
  const receipt = query.data;
  const title = receipt ? getReceiptTitle(receipt, t) : t("rentals.receipt.name");

  return (
    <Screen
      title={title}
      actionBar={
        receipt && (
          <DocumentBar name={title} render={(context) => renderReceipt(receipt, context)} />
        )
      }
    >
      <ScrollContent overlap={Boolean(receipt)} onRefresh={query.refresh}>
        <QueryState query={query}>{() => <ReceiptContent receipt={receipt} />}</QueryState>
      </ScrollContent>
    </Screen>
  );
}

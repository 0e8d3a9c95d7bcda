import { useTranslation } from "react-i18next";

import IconButton from "../../../components/common/IconButton";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import useTextContext from "../../../i18n/useTextContext";
import MissingValuesSection from "../indexes/MissingValuesSection";
import useTenantMessages from "../useTenantMessages";

function AdjustmentRow({ lease, adjustment, titleKey }) {
  const { t, formatMoney, formatDate } = useTextContext();
  const { sendAdjustmentNotice } = useTenantMessages();
  const isKnown = adjustment.rent !== null;
  return (
    <ListRow
      icon="trending-up-outline"
      tone={isKnown ? "primary" : "neutral"}
      title={t(titleKey, { date: formatDate(adjustment.date) })}
      subtitle={
        isKnown
          ? t("rentals.adjustments.change", {
              previousRent: formatMoney(adjustment.previousRent, lease.currency),
              rent: formatMoney(adjustment.rent, lease.currency),
            })
          : t("rentals.adjustments.awaitsIndex", { index: lease.indexName })
      }
      action={
        isKnown && (
          <IconButton
            icon="logo-whatsapp"
            tone="primary"
            label={t("rentals.adjustments.notify", { date: formatDate(adjustment.date) })}
            onPress={() => sendAdjustmentNotice(lease, adjustment)}
          />
        )
      }
    />
  );
}

export default function AdjustmentsSection({ lease }) {
  const { t } = useTranslation();
  const { nextAdjustment, lastAdjustment, missingValues } = lease;
  return (
    <>
      <MissingValuesSection missingValues={missingValues} />
      {(nextAdjustment || lastAdjustment) && (
        <Section title={t("rentals.adjustments.title")}>
          <RowGroup>
            {nextAdjustment && (
              <AdjustmentRow
                lease={lease}
                adjustment={nextAdjustment}
                titleKey="rentals.adjustments.next"
              />
            )}
            {lastAdjustment && (
              <AdjustmentRow
                lease={lease}
                adjustment={lastAdjustment}
                titleKey="rentals.adjustments.last"
              />
            )}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

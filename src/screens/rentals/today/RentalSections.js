import { useNavigation } from "@react-navigation/native";

import { useOverlaidCharges } from "../../../api/charges";
import DetailRow from "../../../components/common/DetailRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import useTextContext from "../../../i18n/useTextContext";
import { joinParts } from "../../../utils/text";
import DueChargeRow from "./DueChargeRow";
import UpcomingLeaseRow from "./UpcomingLeaseRow";

function ExcerptSection({ title, excerpt, onSeeAll, children }) {
  const { t } = useTextContext();
  if (excerpt.items.length === 0) return null;
  return (
    <Section
      title={title}
      actionLabel={t("common.seeAll")}
      onAction={excerpt.hasMore ? onSeeAll : undefined}
    >
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}

/** The rentals part of Today. `rentals` is the field of that name in GET /today. */
export default function RentalSections({ rentals }) {
  const { t, formatMoney } = useTextContext();
  const navigation = useNavigation();
  const charges = useOverlaidCharges(rentals.dueCharges.items);
  const overdueTexts = rentals.overdueTotals.map(({ amount, currency }) =>
    formatMoney(amount, currency),
  );
  const excerptsByEvent = { adjustment: rentals.adjustingLeases, end: rentals.endingLeases };

  return (
    <>
      <ExcerptSection
        title={t("rentals.today.dueTitle")}
        excerpt={rentals.dueCharges}
        onSeeAll={() => navigation.navigate("DueCharges")}
      >
        {charges.map((charge) => (
          <DueChargeRow key={charge.id} charge={charge} />
        ))}
        {overdueTexts.length > 0 && (
          <DetailRow label={t("rentals.today.overdueTotal")} value={joinParts(overdueTexts)} />
        )}
      </ExcerptSection>
      {Object.entries(excerptsByEvent).map(([event, excerpt]) => (
        <ExcerptSection
          key={event}
          title={t(`rentals.today.upcoming.${event}`)}
          excerpt={excerpt}
          onSeeAll={() => navigation.navigate("UpcomingLeases", { event })}
        >
          {excerpt.items.map((lease) => (
            <UpcomingLeaseRow key={lease.id} lease={lease} event={event} />
          ))}
        </ExcerptSection>
      ))}
    </>
  );
}

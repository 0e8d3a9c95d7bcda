import { useNavigation } from "@react-navigation/native";

import { useOverlaidCharges } from "../../../api/charges";
import DetailRow from "../../../components/common/DetailRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import { joinParts } from "../../../utils/text";
import useTextContext from "../useTextContext";
import DueChargeRow from "./DueChargeRow";
import UpcomingLeaseRow from "./UpcomingLeaseRow";

function PageSection({ title, page, onSeeAll, children }) {
  const { t, formatCount } = useTextContext();
  if (page.items.length === 0) return null;
  return (
    <Section
      title={title}
      count={formatCount(page.totalCount)}
      actionLabel={t("common.seeAll")}
      onAction={page.nextCursor ? onSeeAll : undefined}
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
  const pagesByEvent = { adjustment: rentals.adjustingLeases, end: rentals.endingLeases };

  return (
    <>
      <PageSection
        title={t("rentals.today.dueTitle")}
        page={rentals.dueCharges}
        onSeeAll={() => navigation.navigate("DueCharges")}
      >
        {charges.map((charge) => (
          <DueChargeRow key={charge.id} charge={charge} />
        ))}
        {overdueTexts.length > 0 && (
          <DetailRow label={t("rentals.today.overdueTotal")} value={joinParts(overdueTexts)} />
        )}
      </PageSection>
      {Object.entries(pagesByEvent).map(([event, page]) => (
        <PageSection
          key={event}
          title={t(`rentals.today.upcoming.${event}`)}
          page={page}
          onSeeAll={() => navigation.navigate("UpcomingLeases", { event })}
        >
          {page.items.map((lease) => (
            <UpcomingLeaseRow key={lease.id} lease={lease} event={event} />
          ))}
        </PageSection>
      ))}
    </>
  );
}

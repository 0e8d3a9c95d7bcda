import { useNavigation } from "@react-navigation/native";

import { useCreateNextCharge } from "../../../api/charges";
import ExpandableRows from "../../../components/common/ExpandableRows";
import ListRow from "../../../components/common/ListRow";
import Section from "../../../components/common/Section";
import useAction from "../../../components/modals/useAction";
import useTextContext from "../../../i18n/useTextContext";
import ChargeRow from "../charges/ChargeRow";

export default function ChargesSection({ lease, query }) {
  const { t, formatPeriod } = useTextContext();
  const navigation = useNavigation();
  const createNextCharge = useCreateNextCharge();
  const { advancePeriod } = lease;

  const [billNextCharge] = useAction(() => createNextCharge(lease), {
    confirmation: advancePeriod && {
      title: t("rentals.detail.advanceTitle", { period: formatPeriod(advancePeriod) }),
      message: t("rentals.detail.advanceMessage"),
    },
    onSuccess: (charge) => navigation.navigate("ChargeDetail", { chargeId: charge.id }),
  });

  return (
    <Section
      title={t("rentals.detail.charges")}
      actionLabel={t("rentals.detail.advance")}
      onAction={advancePeriod ? billNextCharge : undefined}
    >
      <ExpandableRows
        query={query}
        renderRow={(charge) => <ChargeRow key={charge.id} charge={charge} />}
        emptyRow={
          <ListRow
            icon="calendar-outline"
            tone="neutral"
            title={t("rentals.detail.noCharges")}
            subtitle={t("rentals.detail.noChargesMessage")}
          />
        }
      />
    </Section>
  );
}

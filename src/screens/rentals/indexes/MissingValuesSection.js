import { useState } from "react";

import Badge from "../../../components/common/Badge";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import useTextContext from "../../../i18n/useTextContext";
import { formatLeaseAddress } from "../../../utils/rentals";
import { joinParts } from "../../../utils/text";
import formatIndexDate from "./formatIndexDate";
import IndexValueSheet from "./IndexValueSheet";

function formatWaitingLeases({ leases, leaseCount }, t) {
  const otherCount = leaseCount - leases.length;
  return joinParts([
    ...leases.map(formatLeaseAddress),
    otherCount > 0 && t("rentals.indexes.otherLeases", { count: otherCount }),
  ]);
}

export default function MissingValuesSection({ missingValues }) {
  const context = useTextContext();
  const { t } = context;
  const [openValue, setOpenValue] = useState(null);
  return (
    <>
      {missingValues.length > 0 && (
        <Section title={t("rentals.indexes.missing")} count={missingValues.length}>
          <RowGroup>
            {missingValues.map((value) => (
              <ListRow
                key={`${value.indexName} ${value.date}`}
                icon="alert"
                tone="attention"
                title={joinParts([value.indexName, formatIndexDate(value, context)])}
                subtitle={value.leases && formatWaitingLeases(value, t)}
                right={<Badge label={t("rentals.indexes.enter")} />}
                onPress={() => setOpenValue(value)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {openValue && <IndexValueSheet record={openValue} onClose={() => setOpenValue(null)} />}
    </>
  );
}

import { useTranslation } from "react-i18next";

import AppText from "../../../components/common/AppText";
import Avatar from "../../../components/common/Avatar";
import ListRow from "../../../components/common/ListRow";
import Section from "../../../components/common/Section";
import useInterestText from "../../../components/records/useInterestText";
import usePropertyText from "../../../components/records/usePropertyText";
import { formatUnitAddress } from "../../../utils/properties";
import { joinParts } from "../../../utils/text";
import StaticRows from "../report/StaticRows";

function PropertyPreview({ record }) {
  const { t } = useTranslation();
  const { formatPrice, formatSize, formatTypeAndOperation } = usePropertyText();
  const { address, zone, status, ownerName } = record;
  return (
    <ListRow
      icon="home-outline"
      title={formatUnitAddress(record)}
      subtitle={joinParts([
        formatTypeAndOperation(record),
        zone !== address && zone,
        formatSize(record),
        ownerName && t("imports.review.owner", { name: ownerName }),
      ])}
    >
      <AppText bold tabular>
        {joinParts([
          formatPrice(record),
          status !== "available" && t(`common.propertyStatuses.${status}`),
        ])}
      </AppText>
    </ListRow>
  );
}

function ClientPreview({ record: { name, phones, email, interests } }) {
  const { formatCriteria, formatTitle } = useInterestText();
  const [interest] = interests;
  return (
    <ListRow left={<Avatar name={name} />} title={name} subtitle={joinParts([...phones, email])}>
      {interest && (
        <AppText variant="caption">
          {joinParts([formatTitle(interest), formatCriteria(interest)])}
        </AppText>
      )}
    </ListRow>
  );
}

export default function PreviewRowsSection({ job: { resourceType, previewRows } }) {
  const { t } = useTranslation();
  const Preview = resourceType === "properties" ? PropertyPreview : ClientPreview;
  if (previewRows.length === 0) return null;
  return (
    <Section title={t("imports.review.sample")}>
      <StaticRows
        items={previewRows}
        renderRow={(record) => <Preview key={record.row} record={record} />}
      />
    </Section>
  );
}

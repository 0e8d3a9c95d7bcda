import { useTranslation } from "react-i18next";

import { useCompactClient } from "../../../api/clients";
import Avatar from "../../../components/common/Avatar";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import usePhoneLinks from "../../../components/records/usePhoneLinks";
import { useOpenRecord } from "../../../navigation/useOpenRecord";
import { formatLeaseAddress } from "../../../utils/rentals";
import { joinParts } from "../../../utils/text";

export default function PartiesSection({ lease }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { dialPhone } = usePhoneLinks();
  const owner = useCompactClient(lease.ownerClientId) ?? lease.owner;
  const { guarantorName, guarantorPhone } = lease;

  const renderClient = (clientId, name = "", roleKey) => (
    <ListRow
      hasChevron
      left={<Avatar name={name} />}
      title={name}
      subtitle={t(roleKey)}
      onPress={() => openRecord("client", clientId)}
    />
  );

  return (
    <Section title={t("rentals.form.steps.parties")}>
      <RowGroup>
        <ListRow
          hasChevron
          icon="home-outline"
          title={formatLeaseAddress(lease)}
          subtitle={t("rentals.fields.property")}
          onPress={() => openRecord("property", lease.propertyId)}
        />
        {renderClient(lease.tenantClientId, lease.tenantName, "rentals.fields.tenant")}
        {renderClient(lease.ownerClientId, owner?.name, "rentals.fields.owner")}
        {Boolean(guarantorName || guarantorPhone) && (
          <ListRow
            icon="shield-checkmark-outline"
            tone="neutral"
            title={guarantorName || guarantorPhone}
            subtitle={joinParts([
              t("rentals.fields.guarantorName"),
              guarantorName && guarantorPhone,
            ])}
            onPress={guarantorPhone ? () => dialPhone(guarantorPhone) : undefined}
          />
        )}
      </RowGroup>
    </Section>
  );
}

import { useTranslation } from "react-i18next";

import { useMembers } from "../../../api/members";
import DetailRow from "../../../components/common/DetailRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import { spacing } from "../../../styles/theme";

export default function ClientInfoSection({ client }) {
  const { t } = useTranslation();
  const { items: members } = useMembers();
  const valuesByField = {
    phone: client.phones.join("\n"),
    email: client.email,
    agent: members.find(({ id }) => id === client.agentId)?.name,
    taxId: client.taxId,
    notes: client.notes,
  };

  return (
    <Section title={t("clients.detail.details")}>
      <RowGroup dividerInset={spacing.lg}>
        {Object.entries(valuesByField).map(([field, value]) =>
          value ? (
            <DetailRow key={field} label={t(`clients.fields.${field}`)} value={value} />
          ) : null,
        )}
      </RowGroup>
    </Section>
  );
}

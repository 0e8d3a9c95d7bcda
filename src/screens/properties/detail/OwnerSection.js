import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Avatar from "../../../components/common/Avatar";
import IconButton from "../../../components/common/IconButton";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import { useOpenRecord } from "../../../navigation/useOpenRecord";
import { useHasPermission } from "../../../stores/session";
import useLoggedCall from "../../calls/useLoggedCall";

export default function OwnerSection({
  property: { id: propertyId, owner, ownerClientId, referenceNumber },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const [startCall, callSheet] = useLoggedCall();
  // The server builds the report, and gives a property its number when it first receives it.
  const hasReport = useHasPermission("sales") && Boolean(referenceNumber);
  if (ownerClientId && !owner && !hasReport) return null;
  const [phone] = owner?.phones ?? [];

  return (
    <Section title={t("properties.fields.owner")}>
      <RowGroup>
        {owner && (
          <ListRow
            left={<Avatar name={owner.name} />}
            title={owner.name}
            subtitle={phone ?? owner.email}
            onPress={() => openRecord("client", owner.id)}
            action={
              phone && (
                <IconButton
                  icon="call-outline"
                  tone="primary"
                  label={t("properties.detail.callOwner", { name: owner.name })}
                  onPress={() => startCall(phone, { clientId: owner.id, propertyId })}
                />
              )
            }
          />
        )}
        {!ownerClientId && (
          <ListRow
            hasChevron
            icon="person-add-outline"
            title={t("properties.detail.addOwner")}
            onPress={() => navigation.push("PropertyForm", { propertyId })}
          />
        )}
        {hasReport && (
          <ListRow
            hasChevron
            icon="stats-chart-outline"
            title={t("ownerReport.title")}
            subtitle={t("ownerReport.description")}
            onPress={() => navigation.push("OwnerReport", { propertyId })}
          />
        )}
      </RowGroup>
      {callSheet}
    </Section>
  );
}

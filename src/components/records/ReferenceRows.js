import { useTranslation } from "react-i18next";

import { useOpenRecord } from "../../navigation/useOpenRecord";
import { joinParts } from "../../utils/text";
import Avatar from "../common/Avatar";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";

/** The client and the property that `record` names. Each row opens its record. */
export default function ReferenceRows({ record }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { clientId, clientName, phone, propertyId, propertyAddress, propertyZone } = record;
  if (!clientId && !propertyId) return null;

  return (
    <RowGroup>
      {clientId && (
        <ListRow
          hasChevron
          left={<Avatar name={clientName ?? ""} />}
          title={clientName}
          subtitle={joinParts([t("agenda.fields.client"), phone])}
          onPress={() => openRecord("client", clientId)}
        />
      )}
      {propertyId && (
        <ListRow
          hasChevron
          icon="home-outline"
          title={propertyAddress}
          subtitle={joinParts([t("agenda.fields.property"), propertyZone])}
          onPress={() => openRecord("property", propertyId)}
        />
      )}
    </RowGroup>
  );
}

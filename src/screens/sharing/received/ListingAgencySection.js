import { useTranslation } from "react-i18next";

import Avatar from "../../../components/common/Avatar";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import { joinParts } from "../../../utils/text";
import useContactActions from "../useContactActions";

export default function ListingAgencySection({ agency }) {
  const { t } = useTranslation();
  const contactActions = useContactActions(agency);
  const { name, phone, email, licenceNumber } = agency;

  return (
    <Section title={t("sharing.detail.agency")}>
      <RowGroup>
        <ListRow
          left={<Avatar name={name} />}
          title={name}
          subtitle={joinParts([
            licenceNumber && t("sharing.detail.licence", { number: licenceNumber }),
            !phone && !email && t("sharing.detail.noContact"),
          ])}
        />
        {Boolean(phone) && (
          <ListRow icon="call-outline" title={phone} onPress={contactActions.call.onPress} />
        )}
        {Boolean(email) && (
          <ListRow icon="mail-outline" title={email} onPress={contactActions.email.onPress} />
        )}
      </RowGroup>
    </Section>
  );
}

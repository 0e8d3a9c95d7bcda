import { useTranslation } from "react-i18next";

import Avatar from "../../../components/common/Avatar";
import IconButton from "../../../components/common/IconButton";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import useAction from "../../../components/modals/useAction";
import { useOpenRecord } from "../../../navigation/useOpenRecord";
import { useServices } from "../../../services/ServicesContext";
import { buildCallUrl } from "../../../utils/phones";

export default function OwnerSection({ property: { owner } }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const [openUrl] = useAction(useServices().links.openUrl);
  if (!owner) return null;
  const [phone] = owner.phones ?? [];

  return (
    <Section title={t("properties.fields.owner")}>
      <RowGroup>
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
                onPress={() => openUrl(buildCallUrl(phone))}
              />
            )
          }
        />
      </RowGroup>
    </Section>
  );
}

import { useTranslation } from "react-i18next";

import ActionBar from "../../../components/common/ActionBar";
import Button from "../../../components/common/Button";
import { useAgency } from "../../../stores/session";
import useContactActions from "../useContactActions";

export default function ContactActionBar({ property }) {
  const { t } = useTranslation();
  const message = t("sharing.detail.message", {
    name: useAgency().name,
    address: property.address,
    number: property.referenceNumber,
  });
  const { call, whatsApp, email } = useContactActions(property.agency, message);
  const actions = [call, whatsApp || email].filter(Boolean);

  return (
    <ActionBar>
      {actions.map(({ icon, label, onPress }, index) => (
        <Button
          key={label}
          variant={index === actions.length - 1 ? "primary" : "inverse"}
          icon={icon}
          title={label}
          onPress={onPress}
        />
      ))}
    </ActionBar>
  );
}

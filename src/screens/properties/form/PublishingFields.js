import { useTranslation } from "react-i18next";

import Card from "../../../components/common/Card";
import Divider from "../../../components/common/Divider";
import SwitchField from "../../../components/forms/SwitchField";

const UNPUBLISHABLE_STATUSES = ["sold", "rented"];

export default function PublishingFields({ control, status }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SwitchField
        control={control}
        name="publishWeb"
        label={t("properties.fields.publishWeb")}
        hint={t("properties.fields.publishWebHint")}
        disabled={UNPUBLISHABLE_STATUSES.includes(status)}
      />
      <Divider inset={0} />
      <SwitchField
        control={control}
        name="shared"
        label={t("properties.fields.shared")}
        hint={t("properties.fields.sharedHint")}
      />
    </Card>
  );
}

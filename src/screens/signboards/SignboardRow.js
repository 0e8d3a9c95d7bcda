import { memo } from "react";
import { useTranslation } from "react-i18next";

import Badge from "../../components/common/Badge";
import ListRow from "../../components/common/ListRow";
import useFormatters from "../../i18n/useFormatters";
import { useOpenRecord } from "../../navigation/useOpenRecord";
import { joinParts } from "../../utils/text";
import { STATUS_STYLES } from "./statusStyles";

function SignboardRow({ signboard, showsLocation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openRecord = useOpenRecord();
  const { code, size, status, propertyAddress, placedAt } = signboard;
  const { icon, tone } = STATUS_STYLES[status];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={code}
      titleAccessory={
        showsLocation && <Badge tone={tone} label={t(`signboards.statuses.${status}`)} />
      }
      subtitle={joinParts([
        (showsLocation && propertyAddress) || size,
        placedAt && t("signboards.since", { date: formatDate(placedAt) }),
      ])}
      isPending={signboard.isPending}
      hasChevron={!showsLocation}
      onPress={() => openRecord("signboard", signboard.id)}
    />
  );
}

export default memo(SignboardRow);

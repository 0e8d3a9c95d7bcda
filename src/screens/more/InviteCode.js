import { useTranslation } from "react-i18next";

import CodePanel from "../../components/common/CodePanel";
import useFormatters from "../../i18n/useFormatters";
import { useAgency } from "../../stores/session";

export default function InviteCode({ invite: { code, expiresAt } }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const agency = useAgency();
  const date = formatLongDate(expiresAt);
  return (
    <CodePanel
      code={code}
      note={t("more.invite.expiry", { date })}
      shareLabel={t("more.invite.share")}
      shareMessage={t("more.invite.message", { agency: agency.name, code, date })}
    />
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCreateResetCode } from "../../../api/members";
import AppText from "../../../components/common/AppText";
import Button from "../../../components/common/Button";
import CodePanel from "../../../components/common/CodePanel";
import BottomSheet from "../../../components/modals/BottomSheet";
import useAction from "../../../components/modals/useAction";
import useFormatters from "../../../i18n/useFormatters";

export default function ResetCodeSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [resetCode, setResetCode] = useState(null);
  const [createResetCode, isCreating] = useAction(useCreateResetCode(), {
    onSuccess: setResetCode,
  });

  return (
    <BottomSheet
      title={t("settings.staff.actions.resetCode.title")}
      subtitle={member.name}
      onClose={onClose}
    >
      {resetCode ? (
        <CodePanel
          code={resetCode.code}
          note={t("settings.resetCode.expiry", { time: formatTime(resetCode.expiresAt) })}
          shareLabel={t("settings.resetCode.share")}
          shareMessage={t("settings.resetCode.message", {
            code: resetCode.code,
            email: member.email,
          })}
        />
      ) : (
        <>
          <AppText>{t("settings.resetCode.explanation")}</AppText>
          <Button
            title={t("more.invite.create")}
            isLoading={isCreating}
            onPress={() => createResetCode(member)}
          />
        </>
      )}
    </BottomSheet>
  );
}

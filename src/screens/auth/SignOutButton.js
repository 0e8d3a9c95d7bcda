import { useTranslation } from "react-i18next";

import { useSignOut } from "../../api/auth";
import Button from "../../components/common/Button";
import useAction from "../../components/modals/useAction";
import { useIsOnline, useUnsentEntries } from "../../offline/DataContext";

export default function SignOutButton() {
  const { t } = useTranslation();
  const unsentCount = useUnsentEntries().length;
  const isOnline = useIsOnline();
  const confirmation = {
    title: t("auth.signOut.confirmTitle"),
    message:
      unsentCount > 0
        ? t("auth.signOut.unsent", { count: unsentCount })
        : t("auth.signOut.offline"),
    confirmLabel: t("auth.signOut.confirm"),
    isDestructive: true,
  };
  const [signOut] = useAction(useSignOut(), {
    confirmation: unsentCount > 0 || !isOnline ? confirmation : undefined,
  });
  return (
    <Button
      variant="dangerText"
      icon="log-out-outline"
      title={t("auth.signOut.title")}
      onPress={() => signOut()}
    />
  );
}

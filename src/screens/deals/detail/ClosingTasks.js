import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAds, useStopAd } from "../../../api/ads";
import { useMoveSignboard, useSignboards } from "../../../api/signboards";
import Button from "../../../components/common/Button";
import Notice from "../../../components/common/Notice";
import SwitchRow from "../../../components/forms/SwitchRow";
import BottomSheet from "../../../components/modals/BottomSheet";
import useAction from "../../../components/modals/useAction";
import useFormatters from "../../../i18n/useFormatters";
import { getAdState } from "../../../utils/ads";
import { toggleItem } from "../../../utils/records";

/** One `{id, label, run}` for each signboard and unfinished ad of the property. */
export function useClosingTasks(propertyId) {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const signboards = useSignboards({ propertyId }).items;
  const ads = useAds({ propertyId }).items.filter((ad) => getAdState(ad, today) !== "finished");
  const moveSignboard = useMoveSignboard();
  const stopAd = useStopAd();

  return [
    ...signboards.map((signboard) => ({
      id: signboard.id,
      label: t("deals.closing.collectSignboard", { code: signboard.code }),
      run: () => moveSignboard(signboard, null),
    })),
    ...ads.map((ad) => ({
      id: ad.id,
      label: t("deals.closing.stopAd", { medium: ad.medium }),
      run: () => stopAd(ad),
    })),
  ];
}

function ClosingTasksSheet({ tasks, onClose }) {
  const { t } = useTranslation();
  const [skippedIds, setSkippedIds] = useState([]);
  const selectedTasks = tasks.filter(({ id }) => !skippedIds.includes(id));

  async function runSelectedTasks() {
    const results = await Promise.all(selectedTasks.map((task) => task.run()));
    return { isPending: results.some((result) => result.isPending) };
  }
  const [runTasks, isRunning] = useAction(runSelectedTasks, {
    successMessage: t("common.saved"),
    onSuccess: onClose,
  });

  return (
    <BottomSheet
      title={t("deals.closing.title")}
      subtitle={t("deals.closing.message")}
      onClose={onClose}
      footer={
        <>
          <Button
            title={t("common.confirm")}
            disabled={selectedTasks.length === 0}
            isLoading={isRunning}
            onPress={runTasks}
          />
          <Button variant="text" title={t("deals.closing.later")} onPress={onClose} />
        </>
      }
    >
      {tasks.map(({ id, label }) => (
        <SwitchRow
          key={id}
          label={label}
          value={!skippedIds.includes(id)}
          onChange={() => setSkippedIds(toggleItem(skippedIds, id))}
        />
      ))}
    </BottomSheet>
  );
}

/** Reminds of the `tasks` that a closed deal left, and offers them in a sheet while `isOpen`. */
export default function ClosingTasks({ tasks, isOpen, onChangeOpen }) {
  const { t } = useTranslation();
  if (tasks.length === 0) return null;
  return (
    <>
      <Notice
        message={t("deals.closing.notice")}
        actionLabel={t("deals.closing.review")}
        onAction={() => onChangeOpen(true)}
      />
      {isOpen && <ClosingTasksSheet tasks={tasks} onClose={() => onChangeOpen(false)} />}
    </>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeal, useDeleteDeal } from "../../api/deals";
import { useProperty } from "../../api/properties";
import ActionBar from "../../components/common/ActionBar";
import Button from "../../components/common/Button";
import Notice from "../../components/common/Notice";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import ActionSheet from "../../components/modals/ActionSheet";
import DeleteRecordButton from "../../components/records/DeleteRecordButton";
import ReferenceRows from "../../components/records/ReferenceRows";
import { goBackIfFocused } from "../../navigation/goBackIfFocused";
import { useHasPermission } from "../../stores/session";
import { getLaterStages, isBindingDeal } from "../../utils/deals";
import { isOnMarket } from "../../utils/properties";
import ClosingTasks, { useClosingTasks } from "./detail/ClosingTasks";
import DealHistorySection from "./detail/DealHistorySection";
import DealSummary from "./detail/DealSummary";
import DealTermsSection from "./detail/DealTermsSection";
import StageSheet from "./detail/StageSheet";
import { STAGE_STYLES } from "./stageStyles";
import useDealStatusGuard from "./useDealStatusGuard";

function StageActionBar({ deal, onSelectStage }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [nextStage, ...laterStages] = getLaterStages(deal);
  const otherActions = [...laterStages, "cancelled"].map((stage) => ({
    icon: STAGE_STYLES[stage].icon,
    label: t(`deals.actions.${stage}`),
    isDestructive: stage === "cancelled",
    onPress: () => onSelectStage(stage),
  }));

  return (
    <>
      <ActionBar>
        <Button
          variant="inverse"
          title={t("deals.otherStage")}
          onPress={() => setIsMenuOpen(true)}
        />
        <Button title={t(`deals.actions.${nextStage}`)} onPress={() => onSelectStage(nextStage)} />
      </ActionBar>
      <ActionSheet
        visible={isMenuOpen}
        title={t("deals.otherStage")}
        actions={otherActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

function DealDetail({ deal, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdministrator = useHasPermission("administration");
  const property = useProperty(deal.propertyId).data;
  // Read at every stage, so that the tasks are in the cache when a deal closes offline.
  const closingTasks = useClosingTasks(deal.propertyId);
  const deleteDeal = useDeleteDeal();
  const { bindingDeal, offerBindingDeal } = useDealStatusGuard(deal.propertyId);
  const isBlocked = deal.stage === "offer" && Boolean(bindingDeal) && bindingDeal.id !== deal.id;
  const [targetStage, setTargetStage] = useState(null);
  const [isClosingOpen, setIsClosingOpen] = useState(false);
  const isClosed = deal.stage === "closed";
  const isRelisted = Boolean(property) && isOnMarket(property);
  const editAction = {
    icon: "create-outline",
    label: t("common.edit"),
    onPress: () => navigation.push("DealForm", { dealId: deal.id }),
  };

  // The server refuses it too, but offline its answer would come after the deposit was taken.
  function selectStage(stage) {
    if (isBlocked && stage !== "cancelled") offerBindingDeal();
    else setTargetStage(stage);
  }

  function finishStageChange() {
    setIsClosingOpen(targetStage === "closed");
    setTargetStage(null);
  }

  return (
    <Screen
      title={t("deals.detailTitle")}
      subtitle={t(`common.operations.${deal.operation}`)}
      headerActions={[editAction]}
      actionBar={
        getLaterStages(deal).length > 0 && (
          <StageActionBar deal={deal} onSelectStage={selectStage} />
        )
      }
    >
      <ScrollContent overlap onRefresh={onRefresh}>
        <DealSummary deal={deal} />
        {isBlocked && (
          <Notice message={t("deals.guard.heldNotice", { name: bindingDeal.clientName })} />
        )}
        {isClosed && !isRelisted && (
          <ClosingTasks
            tasks={closingTasks}
            isOpen={isClosingOpen}
            onChangeOpen={setIsClosingOpen}
          />
        )}
        <ReferenceRows record={deal} />
        <DealTermsSection deal={deal} property={property} />
        <DealHistorySection dealId={deal.id} />
        {!isBindingDeal(deal) && (!isClosed || isAdministrator) && (
          <DeleteRecordButton
            textPrefix="deals.delete"
            onDelete={() => deleteDeal(deal)}
            onSuccess={() => goBackIfFocused(navigation)}
          />
        )}
      </ScrollContent>
      {targetStage && (
        <StageSheet
          deal={deal}
          stage={targetStage}
          onSuccess={finishStageChange}
          onClose={() => setTargetStage(null)}
        />
      )}
    </Screen>
  );
}

export default function DealDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useDeal(route.params.dealId);
  if (query.data) return <DealDetail deal={query.data} onRefresh={query.refresh} />;
  return (
    <Screen title={t("deals.detailTitle")}>
      <QueryState padded query={query} />
    </Screen>
  );
}

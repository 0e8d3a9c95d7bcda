import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDealCounts, useDeals, useDealTotals } from "../../api/deals";
import Chip from "../../components/common/Chip";
import ChipRow from "../../components/common/ChipRow";
import EmptyState from "../../components/common/EmptyState";
import FigurePanel from "../../components/common/FigurePanel";
import FloatingButton from "../../components/common/FloatingButton";
import PagedList from "../../components/common/PagedList";
import Screen from "../../components/common/Screen";
import SegmentedControl from "../../components/common/SegmentedControl";
import { buildOptions } from "../../i18n/buildOptions";
import useFormatters from "../../i18n/useFormatters";
import { useSession } from "../../stores/session";
import { DEAL_STAGES } from "../../utils/deals";
import { joinParts } from "../../utils/text";
import DealRow from "./DealRow";

export default function DealsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { member } = useSession();
  const [stage, setStage] = useState("offer");
  const [audience, setAudience] = useState("all");
  const agentId = audience === "own" ? member.id : undefined;
  const query = useDeals({ stage, agentId });
  const totals = useDealTotals(query, { stage, agentId });
  const getServerCount = useDealCounts({ agentId });
  const getCount = (item) =>
    item === stage && query.isComplete ? query.items.length : getServerCount(item);
  const openForm = () => navigation.push("DealForm", {});

  const header = (
    <>
      <ChipRow>
        {DEAL_STAGES.map((item) => (
          <Chip
            key={item}
            accessibilityRole="radio"
            label={joinParts([t(`deals.stageLists.${item}`), getCount(item)])}
            isSelected={item === stage}
            onPress={() => setStage(item)}
          />
        ))}
      </ChipRow>
      {totals.map(({ currency, count, price, commission }) => (
        <FigurePanel
          key={currency}
          label={t("deals.total", { count })}
          value={formatMoney(price, currency)}
          note={
            stage !== "cancelled" &&
            t(
              stage === "closed" ? "deals.commission.earnedNote" : "deals.commission.expectedNote",
              {
                amount: formatMoney(commission, currency),
              },
            )
          }
        />
      ))}
    </>
  );

  return (
    <Screen
      title={t("deals.entry.title")}
      headerContent={
        <SegmentedControl
          inverse
          label={t("deals.fields.agent")}
          options={buildOptions(t, "deals.audiences", ["all", "own"])}
          value={audience}
          onChange={setAudience}
        />
      }
      floatingButton={<FloatingButton label={t("deals.newTitle")} onPress={openForm} />}
    >
      <PagedList
        query={query}
        header={header}
        title={t(`deals.stageLists.${stage}`)}
        renderItem={({ item }) => <DealRow deal={item} />}
        emptyState={
          <EmptyState
            icon="pricetag-outline"
            title={t(`deals.emptyTitles.${stage}`)}
            message={t("deals.emptyMessage")}
            actionIcon="add"
            actionLabel={t("deals.add")}
            onAction={openForm}
          />
        }
      />
    </Screen>
  );
}

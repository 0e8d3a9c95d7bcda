import { useToday } from "../../api/today";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import { useHasPermission } from "../../stores/session";
import ExpiringReservationsSection from "../deals/ExpiringReservationsSection";
import RentalSections from "../rentals/today/RentalSections";
import FailedMailSection from "../sheets/FailedMailSection";
import AgendaSections from "./AgendaSections";
import FirstRunPrompt from "./FirstRunPrompt";
import FirstStepsSection from "./FirstStepsSection";
import NewsSection from "./NewsSection";
import QuickAddButton from "./QuickAddButton";
import TodayStats from "./TodayStats";
import { useTodayAgenda } from "./useTodayAgenda";
import { useTodayHeader } from "./useTodayHeader";

export default function TodayScreen() {
  const query = useToday();
  const agenda = useTodayAgenda(query.data);
  const headerProps = useTodayHeader(query.data);
  const canSell = useHasPermission("sales");
  const isFirstRun = query.data?.hasProperties === false;

  return (
    <Screen {...headerProps} floatingButton={!isFirstRun && <QuickAddButton />}>
      <ScrollContent overlap onRefresh={query.refresh}>
        <QueryState query={query}>
          {(today) => (
            <>
              {isFirstRun ? <FirstRunPrompt /> : <TodayStats counts={{ ...today, ...agenda }} />}
              <FailedMailSection today={today} />
              <AgendaSections agenda={agenda} isFirstRun={isFirstRun} />
              <ExpiringReservationsSection today={today} />
              <FirstStepsSection today={today} />
              {/* News are mostly matches, so they precede the rentals only for a member who sells. */}
              {canSell && <NewsSection today={today} />}
              {today.rentals && <RentalSections rentals={today.rentals} />}
              {!canSell && <NewsSection today={today} />}
            </>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}

import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAgendaRange } from "../../api/agenda";
import Chip from "../../components/common/Chip";
import ChipRow from "../../components/common/ChipRow";
import EmptyState from "../../components/common/EmptyState";
import FloatingButton from "../../components/common/FloatingButton";
import Notice from "../../components/common/Notice";
import PagedList from "../../components/common/PagedList";
import PeriodStepper from "../../components/common/PeriodStepper";
import Screen from "../../components/common/Screen";
import SegmentedControl from "../../components/common/SegmentedControl";
import { buildOptions } from "../../i18n/buildOptions";
import useFormatters from "../../i18n/useFormatters";
import { useSession } from "../../stores/session";
import { addCalendarDays } from "../../utils/dates";
import { capitalizeText } from "../../utils/text";
import AgendaRow from "./AgendaRow";
import useAgendaActions from "./useAgendaActions";
import useAgendaText from "./useAgendaText";
import WeekStrip from "./WeekStrip";

function listWeekDates(date) {
  const mondayOffset = 1 - getISODay(parseISO(date));
  return Array.from({ length: 7 }, (_, index) => addCalendarDays(date, mondayOffset + index));
}

/** A day is read from its week, so that changing days is instant, unless the week has more pages. */
function useAgendaView({ view, date, weekDates, memberId }) {
  const { splitTimestamp } = useFormatters();
  const weekRange = { from: weekDates[0], to: weekDates[6] };
  const weekQuery = useAgendaRange({ ...weekRange, memberId });
  const range = view === "day" && weekQuery.hasMore ? { from: date, to: date } : weekRange;
  const query = useAgendaRange({ ...range, memberId });
  const items = query.items.filter(
    (item) => view === "week" || splitTimestamp(item.start).date === date,
  );
  return { weekItems: weekQuery.items, query: { ...query, items } };
}

export default function AgendaScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const { formatPattern, getToday } = useFormatters();
  const { formatDayHeading } = useAgendaText();
  const [actions, sheets] = useAgendaActions();
  const [view, setView] = useState(route.params?.view ?? "day");
  const [date, setDate] = useState(getToday);
  const [isOwnOnly, setIsOwnOnly] = useState(true);
  const weekDates = listWeekDates(date);
  const memberId = isOwnOnly ? member?.id : undefined;
  const { weekItems, query } = useAgendaView({ view, date, weekDates, memberId });
  // The prefetched agenda holds only the member's items, and none before the current week.
  const isIncomplete = query.isServedByUpcoming && (!isOwnOnly || weekDates[6] < getToday());
  const openForm = () => navigation.push("AgendaItemForm", { date });

  function selectDay(selectedDate) {
    setDate(selectedDate);
    setView("day");
  }

  return (
    <Screen
      title={t("agenda.title")}
      headerRight={
        <PeriodStepper
          label={capitalizeText(formatPattern(date, "MMM yyyy"))}
          onPrevious={() => setDate(addCalendarDays(date, -7))}
          onNext={() => setDate(addCalendarDays(date, 7))}
        />
      }
      headerContent={
        <>
          <SegmentedControl
            inverse
            label={t("agenda.views.label")}
            options={buildOptions(t, "agenda.views", ["day", "week"])}
            value={view}
            onChange={setView}
          />
          <WeekStrip
            dates={weekDates}
            items={weekItems}
            selectedDate={view === "day" ? date : null}
            onSelect={selectDay}
          />
        </>
      }
      floatingButton={<FloatingButton label={t("agenda.newTitle")} onPress={openForm} />}
    >
      <PagedList
        query={query}
        header={
          <>
            <ChipRow>
              <Chip
                accessibilityRole="radio"
                label={t("agenda.scopes.own")}
                isSelected={isOwnOnly}
                onPress={() => setIsOwnOnly(true)}
              />
              <Chip
                accessibilityRole="radio"
                label={t("agenda.scopes.everyone")}
                isSelected={!isOwnOnly}
                onPress={() => setIsOwnOnly(false)}
              />
              {date !== getToday() && (
                <Chip
                  icon="today-outline"
                  label={t("agenda.goToToday")}
                  onPress={() => setDate(getToday())}
                />
              )}
            </ChipRow>
            {isIncomplete && (
              <Notice icon="cloud-offline-outline" message={t("agenda.offlineNotice")} />
            )}
          </>
        }
        getGroupTitle={(item) => formatDayHeading(item.start)}
        renderItem={({ item }) => <AgendaRow item={item} actions={actions} />}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={t(`agenda.empty.${view}`)}
            message={t("agenda.empty.message")}
            actionIcon="add"
            actionLabel={t("agenda.add")}
            onAction={openForm}
          />
        }
      />
      {sheets}
    </Screen>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useProperty } from "../../api/properties";
import { useOwnerReport } from "../../api/sheets";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import ListRow from "../../components/common/ListRow";
import QueryState from "../../components/common/QueryState";
import RowGroup from "../../components/common/RowGroup";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import Section from "../../components/common/Section";
import SegmentedControl from "../../components/common/SegmentedControl";
import StatRow from "../../components/common/StatRow";
import DocumentBar from "../../components/records/DocumentBar";
import usePropertyText from "../../components/records/usePropertyText";
import { renderOwnerReport } from "../../documents/ownerReport";
import { buildOptions } from "../../i18n/buildOptions";
import useTextContext from "../../i18n/useTextContext";
import { useSession } from "../../stores/session";
import { spacing } from "../../styles/theme";
import { addCalendarDays } from "../../utils/dates";
import { describeOwnerReport } from "./describeOwnerReport";

const PERIOD_DAY_COUNTS = { all: null, quarter: 90, month: 30 };

function ReportSection({ title, rows, note }) {
  return (
    <Section title={title}>
      <RowGroup dividerInset={spacing.lg}>
        {rows.map((row, index) => (
          <ListRow
            key={index}
            title={row.title}
            subtitle={row.detail}
            right={
              <AppText variant="caption" color="secondaryText" tabular>
                {row.value}
              </AppText>
            }
          />
        ))}
        {note && <ListRow title={note} titleColor="secondaryText" />}
      </RowGroup>
    </Section>
  );
}

function ReportActions({ content }) {
  const { t } = useTranslation();
  return (
    <DocumentBar
      name={`${content.title} ${content.location}`}
      shareLabel={t("ownerReport.share")}
      render={({ agency, apiUrl }) => renderOwnerReport({ content, agency, apiUrl })}
    />
  );
}

export default function OwnerReportScreen({ route }) {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const { member } = useSession();
  const text = { ...useTextContext(), ...usePropertyText() };
  const [period, setPeriod] = useState("all");
  const dayCount = PERIOD_DAY_COUNTS[period];
  const query = useOwnerReport(propertyId, {
    from: dayCount && addCalendarDays(text.getToday(), 1 - dayCount),
  });
  const { data: property } = useProperty(propertyId);
  const content =
    query.data && property && describeOwnerReport({ report: query.data, property, member, text });

  return (
    <Screen
      title={t("ownerReport.title")}
      subtitle={property?.address}
      headerContent={
        <SegmentedControl
          inverse
          label={t("calls.filters.period")}
          options={buildOptions(t, "ownerReport.periods", Object.keys(PERIOD_DAY_COUNTS))}
          value={period}
          onChange={setPeriod}
        />
      }
      actionBar={content && <ReportActions content={content} />}
    >
      <ScrollContent overlap>
        <QueryState query={{ ...query, data: content }}>
          {({ stats, sections }) => (
            <>
              <Card>
                <StatRow stats={stats} />
              </Card>
              {sections.map((section) => (
                <ReportSection key={section.name} {...section} />
              ))}
            </>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}

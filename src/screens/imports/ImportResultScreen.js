import { useTranslation } from "react-i18next";

import { useImport } from "../../api/imports";
import ActionBar from "../../components/common/ActionBar";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import { translateError } from "../../i18n/translateError";
import { getListDestination } from "./importText";
import ImportCounts from "./report/ImportCounts";
import ImportProgress from "./report/ImportProgress";
import RowErrorsSection from "./report/RowErrorsSection";
import WarningsSection from "./report/WarningsSection";
import useRecordCountText from "./useRecordCountText";

function Outcome({ job: { status, failureCode, resourceType, importedCount } }) {
  const { t } = useTranslation();
  const formatCount = useRecordCountText();

  if (status === "failed") {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t("imports.result.failed")}
        message={translateError(t, { code: failureCode })}
      />
    );
  }
  if (importedCount === 0) {
    return <EmptyState icon="copy-outline" tone="neutral" title={t("imports.result.nothing")} />;
  }
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      title={t("imports.result.completed", { records: formatCount(resourceType, importedCount) })}
      message={resourceType === "properties" && t("imports.result.private")}
    />
  );
}

function JobReport({ job }) {
  const { t } = useTranslation();
  if (job.status === "running") {
    return (
      <ImportProgress
        job={job}
        title={t("imports.result.running")}
        hint={t("imports.result.runningHint")}
      />
    );
  }
  return (
    <>
      <Outcome job={job} />
      <ImportCounts job={job} />
      <RowErrorsSection job={job} />
      <WarningsSection job={job} />
    </>
  );
}

export default function ImportResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useImport(route.params.importId);
  const job = query.data;

  const actionBar = job && job.status !== "running" && (
    <ActionBar>
      <Button
        title={t(`imports.result.open.${job.resourceType}`)}
        onPress={() => navigation.navigate(...getListDestination(job.resourceType))}
      />
    </ActionBar>
  );

  return (
    <Screen title={t("imports.result.title")} subtitle={job?.fileName} actionBar={actionBar}>
      <QueryState padded query={query}>
        {() => (
          <ScrollContent overlap>
            <JobReport job={job} />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

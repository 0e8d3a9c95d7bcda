import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCreateImport } from "../../api/imports";
import ActionBar from "../../components/common/ActionBar";
import Button from "../../components/common/Button";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import SegmentedControl from "../../components/common/SegmentedControl";
import useConfirmDiscard from "../../components/forms/useConfirmDiscard";
import useAction from "../../components/modals/useAction";
import { buildOptions } from "../../i18n/buildOptions";
import ImportCounts from "./report/ImportCounts";
import ImportProgress from "./report/ImportProgress";
import RowErrorsSection from "./report/RowErrorsSection";
import WarningsSection from "./report/WarningsSection";
import ColumnsSection from "./review/ColumnsSection";
import DefaultsSection from "./review/DefaultsSection";
import FileNotices from "./review/FileNotices";
import PreviewError from "./review/PreviewError";
import PreviewRowsSection from "./review/PreviewRowsSection";
import useImportPreview from "./review/useImportPreview";
import usePickImportFile from "./usePickImportFile";
import useRecordCountText from "./useRecordCountText";

const INITIAL_OPTIONS = { defaults: {} };

export default function ImportReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { file, resourceType } = route.params;
  const formatCount = useRecordCountText();
  const confirmDiscard = useConfirmDiscard();
  const createImport = useCreateImport();
  const [view, setView] = useState("preview");
  const [options, setOptions] = useState(INITIAL_OPTIONS);
  const { job, runningJob, isCurrent, error, retry } = useImportPreview({
    file,
    resourceType,
    options,
  });

  const pickFile = usePickImportFile((nextFile) =>
    navigation.replace("ImportReview", { file: nextFile, resourceType }),
  );
  // With the preview's id as the key, confirming again after a lost response finds the same job.
  const [confirmImport, isConfirming] = useAction(
    () => createImport({ file, resourceType, options, idempotencyKey: job.id }),
    { onSuccess: ({ id }) => navigation.replace("ImportResult", { importId: id }) },
  );
  usePreventRemove(Boolean(options.columnMapping), async ({ data: { action } }) => {
    if (action.type === "REPLACE" || (await confirmDiscard())) navigation.dispatch(action);
  });

  function renderContent() {
    if (error) return <PreviewError error={error} onPickFile={pickFile} onRetry={retry} />;
    // The columns of another sheet must not be edited.
    if (!job || (options.sheetName && options.sheetName !== job.sheetName)) {
      return <ImportProgress job={runningJob} title={t("imports.review.reading")} />;
    }
    if (view === "columns") {
      return (
        <ColumnsSection
          job={job}
          columnMapping={options.columnMapping ?? job.columnMapping}
          onChange={(columnMapping) => setOptions({ ...options, columnMapping })}
        />
      );
    }
    return (
      <>
        <ImportCounts job={job} />
        <FileNotices
          job={job}
          onShowColumns={() => setView("columns")}
          onChangeSheet={(sheetName) => setOptions({ defaults: options.defaults, sheetName })}
        />
        <DefaultsSection
          job={job}
          defaults={options.defaults}
          onChange={(defaults) => setOptions({ ...options, defaults })}
        />
        <RowErrorsSection job={job} />
        <WarningsSection job={job} />
        <PreviewRowsSection job={job} />
      </>
    );
  }

  const hasPreview = Boolean(job) && !error;
  const viewSwitch = hasPreview && (
    <SegmentedControl
      inverse
      label={t("imports.review.views")}
      options={buildOptions(t, "imports.review", ["preview", "columns"])}
      value={view}
      onChange={setView}
    />
  );
  const actionBar = hasPreview && (
    <ActionBar>
      <Button
        title={
          job.validCount > 0
            ? t("imports.review.confirm", { records: formatCount(resourceType, job.validCount) })
            : t("imports.review.nothing")
        }
        disabled={!isCurrent || job.validCount === 0}
        isLoading={!isCurrent || isConfirming}
        onPress={confirmImport}
      />
    </ActionBar>
  );

  return (
    <Screen
      title={t("imports.review.title")}
      subtitle={file.name}
      headerContent={viewSwitch}
      actionBar={actionBar}
    >
      <ScrollContent key={view} overlap>
        {renderContent()}
      </ScrollContent>
    </Screen>
  );
}

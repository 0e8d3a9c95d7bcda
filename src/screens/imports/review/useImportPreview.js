import { useEffect, useMemo, useState } from "react";

import { useCreateImport, useImport } from "../../../api/imports";

/**
 * Runs a dry run whenever the file or the options change. `job` is the latest one that completed,
 * so the screen keeps its content meanwhile; `isCurrent` says that it reflects these options.
 */
export default function useImportPreview({ file, resourceType, options }) {
  const createImport = useCreateImport();
  const [retryCount, setRetryCount] = useState(0);
  const [upload, setUpload] = useState(null);
  const [completedJob, setCompletedJob] = useState(null);
  const request = useMemo(
    () => ({ file, resourceType, options: { ...options, dryRun: true }, retryCount }),
    [file, resourceType, options, retryCount],
  );

  useEffect(() => {
    let isLatest = true;
    createImport(request).then(
      ({ id }) => isLatest && setUpload({ request, id }),
      (error) => isLatest && setUpload({ request, error }),
    );
    return () => {
      isLatest = false;
    };
  }, [createImport, request]);

  const currentUpload = upload?.request === request ? upload : null;
  const { data: currentJob, error: pollError } = useImport(currentUpload?.id);
  const isCurrent = currentJob?.status === "completed";
  if (isCurrent && currentJob.id !== completedJob?.id) setCompletedJob(currentJob);
  const jobError = currentJob?.failureCode && { code: "unknown" };

  return {
    job: completedJob,
    runningJob: currentJob,
    isCurrent,
    error: currentUpload?.error ?? pollError ?? jobError,
    retry: () => setRetryCount(retryCount + 1),
  };
}

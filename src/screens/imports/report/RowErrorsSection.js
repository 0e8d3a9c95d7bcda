import { useTranslation } from "react-i18next";

import AppText from "../../../components/common/AppText";
import ListRow from "../../../components/common/ListRow";
import Section from "../../../components/common/Section";
import useAction from "../../../components/modals/useAction";
import { translateError } from "../../../i18n/translateError";
import { useServices } from "../../../services/ServicesContext";
import { joinParts } from "../../../utils/text";
import { formatErrorLocation } from "../importText";
import StaticRows from "./StaticRows";

export default function RowErrorsSection({ job }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const title = t("imports.errorsTitle");

  const [shareErrors] = useAction(() => {
    const lines = job.rowErrors.map((error) =>
      joinParts([formatErrorLocation(t, job, error), error.value, translateError(t, error)]),
    );
    const text = [job.fileName, ...lines].join("\n");
    return sharing.shareFile({ name: `${title}.txt`, mimeType: "text/plain", text });
  });

  function renderError(error) {
    return (
      <ListRow
        key={error.row}
        icon="close-circle-outline"
        tone="error"
        title={formatErrorLocation(t, job, error)}
        subtitle={translateError(t, error)}
      >
        {Boolean(error.value) && (
          <AppText variant="caption" numberOfLines={2}>
            “{error.value}”
          </AppText>
        )}
      </ListRow>
    );
  }

  if (job.rowErrors.length === 0) return null;
  return (
    <Section title={title} actionLabel={t("imports.result.shareErrors")} onAction={shareErrors}>
      <StaticRows items={job.rowErrors} renderRow={renderError} />
    </Section>
  );
}

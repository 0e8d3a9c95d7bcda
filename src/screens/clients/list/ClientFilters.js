import { useTranslation } from "react-i18next";

import Chip from "../../../components/common/Chip";
import ChipRow from "../../../components/common/ChipRow";
import FilterChip from "../../../components/common/FilterChip";
import { buildOptions } from "../../../i18n/buildOptions";
import { useSession } from "../../../stores/session";
import { OPERATIONS, PROPERTY_TYPES } from "../../../utils/properties";
import { CLIENT_STAGES } from "../clientOptions";

export default function ClientFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const { member } = useSession();

  const getSelectProps = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });
  const getToggleProps = (name, value) => ({
    accessibilityRole: "checkbox",
    isSelected: filters[name] === value,
    onPress: () => onChange({ ...filters, [name]: filters[name] === value ? null : value }),
  });

  return (
    <ChipRow>
      <FilterChip
        label={t("clients.list.operationFilter")}
        options={buildOptions(t, "clients.operations", OPERATIONS)}
        {...getSelectProps("operation")}
      />
      <FilterChip
        label={t("clients.fields.stage")}
        options={buildOptions(t, "clients.stages", CLIENT_STAGES)}
        {...getSelectProps("stage")}
      />
      <Chip label={t("clients.list.ownFilter")} {...getToggleProps("agentId", member.id)} />
      <FilterChip
        label={t("clients.list.typeFilter")}
        options={buildOptions(t, "common.propertyTypes", PROPERTY_TYPES)}
        {...getSelectProps("type")}
      />
      <Chip label={t("clients.list.roleFilter")} {...getToggleProps("role", "owner")} />
    </ChipRow>
  );
}

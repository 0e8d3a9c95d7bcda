import { useState } from "react";
import { useTranslation } from "react-i18next";

import Chip from "../../components/common/Chip";
import ChipRow from "../../components/common/ChipRow";
import FieldFrame from "../../components/forms/FieldFrame";
import Input from "../../components/forms/Input";
import useField from "../../components/forms/useField";
import { buildResultOptions } from "./callOptions";

/** One-tap results, and a text input for any other. */
export default function CallResultField(fieldProps) {
  const { t } = useTranslation();
  const { value, onChange, errorText } = useField(fieldProps);
  const options = buildResultOptions(t);
  const [isCustom, setIsCustom] = useState(
    Boolean(value) && !options.some((option) => option.value === value),
  );

  function selectResult(result, { custom }) {
    setIsCustom(custom);
    onChange(result);
  }

  return (
    <FieldFrame label={t("calls.fields.result")} errorText={errorText}>
      <ChipRow wrap>
        {options.map((option) => {
          const isSelected = !isCustom && option.value === value;
          return (
            <Chip
              key={option.value}
              accessibilityRole="radio"
              label={option.label}
              isSelected={isSelected}
              onPress={() => selectResult(isSelected ? "" : option.value, { custom: false })}
            />
          );
        })}
        <Chip
          accessibilityRole="radio"
          label={t("calls.results.other")}
          isSelected={isCustom}
          onPress={() => !isCustom && selectResult("", { custom: true })}
        />
      </ChipRow>
      {isCustom && (
        <Input
          autoFocus={!value}
          accessibilityLabel={t("calls.fields.otherResult")}
          placeholder={t("calls.fields.otherResult")}
          value={value}
          onChangeText={onChange}
        />
      )}
    </FieldFrame>
  );
}

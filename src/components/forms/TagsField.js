import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { matchesSearchQuery } from "../../utils/matchesSearchQuery";
import { foldText } from "../../utils/text";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import IconButton from "../common/IconButton";
import Input from "./Input";
import useField from "./useField";

const MAX_SUGGESTION_COUNT = 6;

function appendTags(tags, text) {
  const candidates = [...tags, ...text.split(",").map((tag) => tag.trim())].filter(Boolean);
  const foldedTags = candidates.map(foldText);
  return candidates.filter((_, index) => foldedTags.indexOf(foldedTags[index]) === index);
}

/** The value is an array of strings. It includes the text being typed, so that saving keeps it. */
export default function TagsField({ label, hint, placeholder, suggestions = [], ...fieldProps }) {
  const { t } = useTranslation();
  const { value, onChange, errorText } = useField(fieldProps);
  const [draft, setDraft] = useState(null);
  const tags = draft?.tags ?? value ?? [];
  const text = draft?.text ?? "";

  function updateTags(nextTags, nextText = "") {
    setDraft(nextText ? { tags: nextTags, text: nextText } : null);
    onChange(appendTags(nextTags, nextText));
  }

  const commitText = () => updateTags(appendTags(tags, text));
  const visibleSuggestions = suggestions
    .filter((suggestion) => matchesSearchQuery([suggestion], text) && !tags.includes(suggestion))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View>
      <Input
        label={label}
        hint={hint}
        placeholder={placeholder}
        errorText={errorText}
        autoCapitalize="words"
        submitBehavior="submit"
        value={text}
        onChangeText={(nextText) => updateTags(tags, nextText)}
        onSubmitEditing={commitText}
        right={
          Boolean(text) && (
            <IconButton icon="add" color="primary" label={t("common.add")} onPress={commitText} />
          )
        }
      />
      <ChipRow wrap>
        {tags.map((tag) => (
          <Chip
            key={tag}
            isSelected
            label={tag}
            onRemove={() =>
              updateTags(
                tags.filter((other) => other !== tag),
                text,
              )
            }
          />
        ))}
        {visibleSuggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            icon="add"
            label={suggestion}
            onPress={() => updateTags(appendTags(tags, suggestion))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

"""Sheet titles, headers and values in the reader's language."""

import tomllib
from importlib.resources import files

SPANISH_LABELS = tomllib.loads(files(__package__).joinpath("es.toml").read_text(encoding="utf-8"))


def get_label(section: str, name: str, language: str) -> str:
    """Without a Spanish label, and in English, a name is shown in words and a value as it is."""
    english_label = name if section == "values" else name.replace("_", " ").capitalize()
    labels = SPANISH_LABELS[section] if language == "es" else {}
    return str(labels.get(name, english_label))

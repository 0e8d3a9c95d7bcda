import unicodedata


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents and with single spaces, for comparison."""
    if text.isascii():
        return " ".join(text.lower().split())
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    letters = (character for character in decomposed if not unicodedata.combining(character))
    return " ".join("".join(letters).split())


def quote_fts_phrase(text: str) -> str:
    """Return `text` as one FTS5 phrase, so that none of it is read as query syntax."""
    return '"' + text.replace("\0", " ").replace('"', '""') + '"'

"""Normalises the phone numbers of a source."""

import re

import phonenumbers

_DEFAULT_REGION = "ES"
_SEPARATOR_PATTERN = re.compile(r"[;,/|]|\s(?:y|e|o|ou|or)\s|(?<=\d{3}) ?- ?(?=\d{9})")
_SHORT_NUMBER_PATTERN = re.compile(r"[01]\d\d")
# A spreadsheet can format a phone as a number with thousands separators.
_GROUPED_NUMBER_PATTERN = re.compile(r"\b([6-9]\d\d),(\d{3}),(\d{3})\b")


def parse_phones(text: str) -> list[str]:
    """Return the distinct valid numbers in `text`: E.164, or short numbers such as 112."""
    parts = _split_numbers(text)
    # Beside a full number, three digits are an extension or a fragment.
    if all(map(_SHORT_NUMBER_PATTERN.fullmatch, parts)):
        return list(dict.fromkeys(parts))
    phones = [
        phonenumbers.format_number(match.number, phonenumbers.PhoneNumberFormat.E164)
        for part in parts
        for match in phonenumbers.PhoneNumberMatcher(part, _DEFAULT_REGION)
    ]
    return list(dict.fromkeys(phones))


def parse_phones_strictly(text: str) -> list[str]:
    """Like `parse_phones`, but empty if any number in `text` is invalid."""
    numbers = [part for part in _split_numbers(text) if re.search(r"\d", part)]
    return parse_phones(text) if all(map(parse_phones, numbers)) else []


def _split_numbers(text: str) -> list[str]:
    text = _GROUPED_NUMBER_PATTERN.sub(r"\1\2\3", text)
    return [part.strip() for part in _SEPARATOR_PATTERN.split(text) if part.strip()]

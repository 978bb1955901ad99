"""Normalises the phone numbers of a source."""

import re

import phonenumbers

_DEFAULT_REGION = "ES"
_SEPARATOR_PATTERN = re.compile(r"[;,/|]|\s(?:y|e|o|ou|or)\s|(?<=\d{3}) ?- ?(?=\d{9})")
_SHORT_NUMBER_PATTERN = re.compile(r"[01]\d\d")


def parse_phones(text: str) -> list[str]:
    """Return the distinct valid numbers in `text`: E.164, or a short number such as 112."""
    phones = [phone for part in _SEPARATOR_PATTERN.split(text) for phone in _parse_part(part)]
    return list(dict.fromkeys(phones))


def _parse_part(text: str) -> list[str]:
    if _SHORT_NUMBER_PATTERN.fullmatch(text.strip()):
        return [text.strip()]
    return [
        phonenumbers.format_number(match.number, phonenumbers.PhoneNumberFormat.E164)
        for match in phonenumbers.PhoneNumberMatcher(text, _DEFAULT_REGION)
    ]

"""Rewrites the registers' street addresses as they are signposted."""

import re

_GALICIAN_STREET_TYPES = {
    "CALLE": "RUA",
    "C/": "RUA",
    "R/": "RUA",
    "PLAZA": "PRAZA",
    "CARRETERA": "ESTRADA",
    "CAMINO": "CAMIÑO",
    "AVDA.": "AVENIDA",
}
_STREET_TYPE = "(?:R[UÚ]A|PRAZA|ESTRADA|CAMIÑO|AVENIDA|TRAVES[IÍ]A|LUGAR|PASEO|BARRIO|RONDA)"
_ARTICLE = "(?:OS?|AS?)"
_PREPOSITION = r"(?:D(?:E|EL|OS?|AS?)(?: L\w+)?)"

# Each pattern with its replacement, applied in order to the upper-case address.
_REWRITES = [
    # "CALLE RUA MAIOR" and "AVENIDA AVENIDA IRIDA" name the street type twice.
    (rf"^(?:{_STREET_TYPE} (?={_STREET_TYPE} )|(\w+) (?=\1 ))", ""),
    # "RUA CONCELLO (DO)" and "PAINZA (A)" end in their particle.
    (rf"^({_STREET_TYPE}) (.+) \(({_PREPOSITION}|{_ARTICLE})\)", r"\1 \3 \2"),
    (rf"^(.+) \(({_ARTICLE})\)", r"\2 \1"),
    (rf" \({_PREPOSITION}\)", ""),
    # The floor, the mark of a missing number, and the number sign with leading zeros.
    (r",? PISO .*", ""),
    (r"[, ]*(?:\bN[º°] ?)?\bS/N\b", ""),
    (r"[, ]*\bN[º°]\.? ?", ", "),
    (r"\b0+(?=\d)", ""),
]


def clean_address(text: str, hamlet: str = "") -> str:
    """Return the address in upper case. One without a street name gets `hamlet` instead."""
    first_word, _, rest = re.sub(r"^([CR]/)", r"\1 ", text.upper()).partition(" ")
    address = f"{_GALICIAN_STREET_TYPES.get(first_word, first_word)} {rest.strip()}"
    for pattern, replacement in _REWRITES:
        address = re.sub(pattern, replacement, address)
    address = address.strip(" ,-")
    if re.search(r"[^\W\d]{3}", address):
        return address
    return ", ".join(filter(None, [hamlet.upper(), address])) if hamlet else ""

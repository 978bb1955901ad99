"""Compares and respells names."""

import re
import unicodedata
from collections import Counter, defaultdict
from collections.abc import Iterable
from functools import lru_cache

_WORD_PATTERN = re.compile(r"[^\W\d_]+")
_ROMAN_NUMERAL_PATTERN = re.compile(r"(?=..)X{0,3}(IX|IV|V?I{0,3})")
_REMOVE_ACCENTS = str.maketrans("áéíóúü", "aeiouu")
_MIN_SPELLING_SHARE = 0.6

_PREPOSITIONS = frozenset(
    ["de", "do", "da", "dos", "das", "del", "e", "y", "en", "no", "na", "ao", "al", "of", "and"]
)
_ARTICLES = frozenset(["o", "a", "os", "as", "el", "la", "los", "las", "the"])
PARTICLES = _PREPOSITIONS | _ARTICLES
_ACRONYMS = frozenset(
    ["pac", "hm", "ac", "nh", "pr", "cis", "usm", "cof", "ies", "ceip", "chuou", "bbva"]
)
# Words of the registers that a guide with few imports cannot learn from other names.
_COMMON_WORDS = [
    "saúde", "público", "pública", "clínico", "clínica", "policlínico", "médico", "médicas",
    "marítimo", "cirúrxico", "psiquiátrico", "pediátricas", "oncolóxico", "atención", "pensión",
    "rúa", "travesía", "polígono", "urbanización", "estación", "constitución", "maría", "josé",
    "xosé", "ramón", "nicolás", "álvaro", "rosalía", "concepción", "fátima", "lázaro", "río",
    "garcía", "fernández", "gonzález", "lópez", "martínez", "pérez", "rodríguez", "domínguez",
    "república", "mártires", "exército", "ejército", "héroes", "díaz", "sánchez", "vázquez",
]  # fmt: skip


@lru_cache(maxsize=65_536)
def fold_text(text: str) -> str:
    """Return the lower-case words of `text` without accents or punctuation."""
    letters = unicodedata.normalize("NFKD", text.casefold())
    unaccented = "".join(letter for letter in letters if not unicodedata.combining(letter))
    return " ".join(re.findall(r"[^\W_]+", unaccented))


class Speller:
    """Restores the case and accents that registers drop, from names that are spelled properly."""

    def __init__(self, place_names: Iterable[str], other_names: Iterable[str]) -> None:
        self._spellings = (
            _find_dominant_spellings(other_names)
            | _find_dominant_spellings(place_names)
            | _find_dominant_spellings(_COMMON_WORDS)
        )

    def respell_text(self, text: str) -> str:
        """Return single-case `text` in title case with accents; mixed-case text is kept."""
        if not (text.islower() or re.sub("[ºª]", "", text).isupper()):
            return text
        title = _WORD_PATTERN.sub(self._respell_word, text)
        return title.replace("Centro de Saúde", "Centro de saúde")

    def _respell_word(self, match: re.Match[str]) -> str:
        word = match[0].lower()
        has_vowel = re.search("[aeiouyáéíóúº]", word)
        if (
            word in _ACRONYMS
            or not (has_vowel or len(word) == 1)
            or _ROMAN_NUMERAL_PATTERN.fullmatch(match[0])
        ):
            return match[0]
        preceding_text = match.string[: match.start()].lower()
        previous_word = preceding_text.split()[-1] if preceding_text.strip() else ""
        is_inside_phrase = previous_word.isalpha() and match.end() < len(match.string)
        if is_inside_phrase and word in _PREPOSITIONS:
            return word
        if previous_word == "de" and word in ("la", "las", "los"):
            return word
        if word == "s" and preceding_text.endswith(("'", "’")):
            return word
        return self._spellings.get(word, re.sub("cion$", "ción", word)).capitalize()


def _find_dominant_spellings(names: Iterable[str]) -> dict[str, str]:
    """Map each unaccented word to its accented form, where most of `names` agree on one."""
    counts: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for name in names:
        for word in _WORD_PATTERN.findall(name.lower()):
            counts[word.translate(_REMOVE_ACCENTS)][word] += 1
    spellings = {}
    for unaccented_word, counter in counts.items():
        [(word, count)] = counter.most_common(1)
        if count >= _MIN_SPELLING_SHARE * counter.total() and unaccented_word not in PARTICLES:
            spellings[unaccented_word] = word
    return spellings

import re
import unicodedata

from kirkit.domain.phones import PHONE_CHARACTERS, normalize_phone

# str.lower() leaves ı as it is, and turns İ into two code points.
TURKISH_FOLDING = str.maketrans("İIıŞşĞğÜüÖöÇç", "iiissgguuoocc")


def fold_text(text: str) -> str:
    """Return `text` in lower case, without diacritics and with single spaces."""
    decomposed = unicodedata.normalize("NFD", text.translate(TURKISH_FOLDING).lower())
    return " ".join("".join(character for character in decomposed if not unicodedata.combining(character)).split())


def build_search_text(name: str, *phones: str | None) -> str:
    """Return the folded name, then each number's digits in international and Turkish national form."""
    words = [fold_text(name)]
    for phone in filter(None, phones):
        words.append(phone.removeprefix("+"))
        if phone.startswith("+90"):
            words.append("0" + phone.removeprefix("+90"))
    return " ".join(words)


def get_search_terms(query: str) -> list[str]:
    """Return the substrings that a search text must all contain. A spaced phone number is one term."""
    phone = normalize_phone(query)
    if phone is not None:
        return [phone.removeprefix("+")]
    digits = re.sub(r"[^0-9]", "", query)
    if digits and PHONE_CHARACTERS.fullmatch(query):
        return [digits]
    return fold_text(query).split()

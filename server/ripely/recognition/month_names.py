"""English and French month names and their abbreviations, in lower case."""

import re

_PATTERNS = [
    "jan(?:uary|v|vier)?",
    "feb(?:ruary)?|f[eé]vr?(?:ier)?",
    "mar(?:ch|s)?",
    "apr(?:il)?|avr(?:il)?",
    "may|mai",
    "june?|juin",
    "july?|juil(?:l|let)?",
    "aug(?:ust)?|ao[uû]t?",
    "sept?(?:ember|embre)?",
    "oct(?:ober|obre)?",
    "nov(?:ember|embre)?",
    "d[eé]c(?:ember|embre)?",
]
MONTH_NAME_PATTERN = "|".join(_PATTERNS)


def parse_month_name(name: str) -> int:
    """Return the month, from 1 to 12, of a `name` that matches MONTH_NAME_PATTERN."""
    return next(month for month, pattern in enumerate(_PATTERNS, 1) if re.fullmatch(pattern, name))

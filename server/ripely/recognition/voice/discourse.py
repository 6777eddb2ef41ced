"""Removes what the speaker took back, negated or said in passing."""

from collections.abc import Sequence
from dataclasses import replace

from ripely.catalog.vocabulary import Language
from ripely.recognition.voice.amounts import AmountPhrase
from ripely.recognition.voice.lexicon import Role
from ripely.recognition.voice.names import Element, NamePhrase
from ripely.recognition.voice.tokenizer import PUNCTUATION, Token

VERB_FINAL_LANGUAGES = (Language.JA, Language.KO)
LIST_ROLES = (Role.CONJUNCTION, Role.SEPARATOR)
EXCLUSION_ROLES = (Role.EXCLUDE_NEXT, Role.PURPOSE)
CORRECTION_ROLES = (Role.CORRECTION, Role.AMOUNT_CORRECTION, Role.ALTERNATIVE, *EXCLUSION_ROLES)


def apply_corrections(elements: Sequence[Element], language: Language) -> list[Element]:
    """Resolve "two apples, no, three" and "milk, I mean oat milk"."""
    corrected: list[Element] = []
    markers: list[Token] = []
    for index, element in enumerate(elements):
        if isinstance(element, Token):
            if element.role in CORRECTION_ROLES or (markers and element.role is Role.SEPARATOR):
                markers.append(element)
            else:
                corrected += [*markers, element]
                markers = []
            continue
        following = elements[index + 1] if index + 1 < len(elements) else None
        if not (markers and correct_phrase(corrected, element, following, markers, language)):
            corrected += [*markers, element]
        markers = []
    return corrected


def correct_phrase(
    preceding: list[Element],
    phrase: AmountPhrase | NamePhrase,
    following: Element | None,
    markers: Sequence[Token],
    language: Language,
) -> bool:
    """Replace the phrase in `preceding` that `phrase` corrects. Return whether there is one."""
    while preceding and isinstance(preceding[-1], Token) and preceding[-1].role is Role.SEPARATOR:
        preceding.pop()
    is_explicit = any(marker.role is Role.CORRECTION for marker in markers)
    match preceding[-2:], phrase:
        case [*_, AmountPhrase() as previous], AmountPhrase():
            preceding[-1] = correct_amount(previous, phrase)
        case [AmountPhrase() as previous, NamePhrase() as name], AmountPhrase():
            if not isinstance(following, NamePhrase) or language in VERB_FINAL_LANGUAGES:
                preceding[-2] = correct_amount(previous, phrase)
            elif is_explicit or following.food == name.food:
                preceding[-2:] = [correct_amount(previous, phrase)]
            else:
                return False
        case [*_, NamePhrase()], NamePhrase() if is_explicit:
            preceding[-1] = phrase
        case [NamePhrase() as name, AmountPhrase()], NamePhrase() if is_explicit:
            if name.food != phrase.food:
                return False
            preceding[-2:] = [phrase]
        case _:
            return False
    return True


def correct_amount(previous: AmountPhrase, correction: AmountPhrase) -> AmountPhrase:
    """Keep the unit when only the number is said again."""
    unit = correction.amount.unit or previous.amount.unit
    return replace(correction, amount=replace(correction.amount, unit=unit), is_article=False)


def is_negated(elements: Sequence[Element], index: int, amounts: Sequence[AmountPhrase]) -> bool:
    """Return whether the name at `index` is governed by a term such as "didn't get".

    Weaker terms apply only without `amounts`: "no, two apples" names apples.
    """
    previous_index, next_index = find_first_alternative(elements, index) - 1, index + 1
    while previous_index >= 0 and (
        elements[previous_index] in amounts or get_role(elements, previous_index) is Role.LINK
    ):
        previous_index -= 1
    while next_index < len(elements) and elements[next_index] in amounts:
        next_index += 1
    # A reason may intervene, as in 비싸서 안 샀어.
    while get_role(elements, next_index) is Role.STOP_WORD:
        next_index += 1
    # A determiner may intervene, as in "didn't get any milk".
    if not amounts and get_role(elements, previous_index) is Role.SEPARATOR:
        previous_index -= 1

    previous_role, next_role = get_role(elements, previous_index), get_role(elements, next_index)
    if previous_role is Role.NEGATE_NEXT or next_role is Role.NEGATE_PREVIOUS:
        return True
    return not amounts and (previous_role in EXCLUSION_ROLES or next_role is Role.EXCLUDE_PREVIOUS)


def find_first_alternative(elements: Sequence[Element], index: int) -> int:
    """Return the index of "milk" for that of "eggs" in "milk or eggs", and otherwise `index`."""
    while True:
        match elements[max(index - 3, 0) : index]:
            case [*_, NamePhrase(), Token(role=Role.ALTERNATIVE)]:
                index -= 2
            case [NamePhrase(), Token(role=Role.ALTERNATIVE), Token(role=Role.LINK)]:
                index -= 3
            case _:
                return index


def is_in_list_position(elements: Sequence[Element], index: int, language: Language) -> bool:
    """Return whether the name at `index` stands where an item does.

    It does next to "and" or "bought", after another name, or alone.
    "Costco" in "at Costco" does not.
    """
    step = 1 if language in VERB_FINAL_LANGUAGES else -1
    governor_role, other_role = get_role(elements, index + step), get_role(elements, index - step)
    if governor_role is not None:
        return governor_role in LIST_ROLES
    follows_name = index > 0 and isinstance(elements[index - 1], NamePhrase)
    # A verb on the other side has a subject there, as in "Sarah brought".
    is_listed = other_role is Role.CONJUNCTION or is_punctuation(elements, index - step)
    return is_listed or follows_name or len(elements) == 1


def is_punctuation(elements: Sequence[Element], index: int) -> bool:
    element = elements[index] if 0 <= index < len(elements) else None
    return isinstance(element, Token) and element.meaning is PUNCTUATION


def get_role(elements: Sequence[Element], index: int) -> Role | None:
    """Return None for a name, an amount or an index outside the sentence."""
    element = elements[index] if 0 <= index < len(elements) else None
    return element.role if isinstance(element, Token) else None

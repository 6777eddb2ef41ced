"""Turns a speech recogniser's transcript into draft items."""

import re
import unicodedata
from collections.abc import Sequence

from ripely.catalog.matching import match_food
from ripely.catalog.vocabulary import Language
from ripely.core.schemas import MAX_NAME_LENGTH, MAX_QUANTITY
from ripely.recognition.count_units import get_count_unit, get_purchase_unit
from ripely.recognition.drafts import DraftItem, RecognitionResult
from ripely.recognition.voice.amounts import AmountPhrase, combine_amounts, group_amounts
from ripely.recognition.voice.attachment import attach_amounts, get_name
from ripely.recognition.voice.discourse import apply_corrections, is_in_list_position, is_negated
from ripely.recognition.voice.lexicon import CURRENCY_SIGNS, Role
from ripely.recognition.voice.names import Element, NamePhrase, group_names, restore_name_parts
from ripely.recognition.voice.tokenizer import tokenize_text

MIN_FUZZY_SCORE = 0.75
EXACT_CONFIDENCE = 0.95
PARTIAL_CONFIDENCE = 0.7
UNKNOWN_CONFIDENCE = 0.4


def parse_transcript(text: str, language: Language) -> RecognitionResult:
    """Return a draft for each item named in `text`; other names are in `skipped_lines`."""
    text = normalize_transcript(text)
    elements = parse_elements(text, language)
    amounts_by_name_index = attach_amounts(elements, language)
    distribute_amounts(amounts_by_name_index)

    result = RecognitionResult(draft_items=[])
    for index, name in enumerate(elements):
        if not isinstance(name, NamePhrase):
            continue
        amounts = amounts_by_name_index[index]
        draft = create_draft(text, name, amounts, language)
        is_item = amounts or is_item_without_amount(name, elements, index, language)
        if draft and is_item and not is_negated(elements, index, amounts):
            result.draft_items.append(draft)
        else:
            result.skipped_lines.append(text[name.start : name.end])
    return result


def is_item_without_amount(
    name: NamePhrase, elements: Sequence[Element], index: int, language: Language
) -> bool:
    if name.food:
        return True
    return name.end - name.start > 1 and is_in_list_position(elements, index, language)


def normalize_transcript(text: str) -> str:
    # French groups thousands with a no-break space, which NFKC would turn into a word boundary.
    text = re.sub(r"(?<=\d)[\u00a0\u202f](?=\d{3}(?!\d))", "", text)
    # Grams and millilitres have no three decimals, so 1.500 g groups thousands.
    text = re.sub(r"(?<=[1-9])[.,](?=\d{3} ?(?:g|gr|grams?|grammes?|ml)\b)", "", text)
    # A number token would lose the leading zero of "1 kg 050".
    text = re.sub(r"(?<=\d) ?(kg|kilos?) (0\d\d?)\b", r".\2 \1", text)
    # NFKC would turn 1½ into 11⁄2.
    text = unicodedata.normalize("NFKC", re.sub("(?=[¼-¾⅓⅔])", " ", text))
    # The grammar expects a unit after its number, so $5 becomes 5$.
    text = re.sub(rf"(?<!\d)([{CURRENCY_SIGNS}])(\d+(?:[.,]\d+)*)", r"\2\1", text)
    return " ".join(text.replace("\n", ", ").split())


def parse_elements(text: str, language: Language) -> list[Element]:
    """Return the names and amounts of `text` in order, with the tokens between them."""
    tokens = restore_name_parts(tokenize_text(text, language), language)
    tokens = [token for token in tokens if token.role is not Role.HESITATION]
    elements = apply_corrections(group_names(text, list(group_amounts(tokens)), language), language)
    # An article or a unit without a number is an amount only next to what it counts.
    return [
        element
        for index, element in enumerate(elements)
        if not isinstance(element, AmountPhrase) or is_meaningful(element, elements, index)
    ]


def is_meaningful(phrase: AmountPhrase, elements: Sequence[Element], index: int) -> bool:
    if phrase.is_article:
        return get_name(elements, index + 1) is not None
    return phrase.amount.quantity is not None or phrase.amount.unit is not None


def distribute_amounts(amounts_by_name_index: dict[int, list[AmountPhrase]]) -> None:
    """Copy an amount such as "two each" to the names before it that have none."""
    shared: list[AmountPhrase] = []
    for index, amounts in reversed(amounts_by_name_index.items()):
        if amounts:
            shared = [phrase for phrase in amounts if phrase.applies_to_each]
        else:
            amounts_by_name_index[index] = shared


def create_draft(
    text: str, name: NamePhrase, amounts: Sequence[AmountPhrase], language: Language
) -> DraftItem | None:
    """Return None when the quantity is zero or exceeds MAX_QUANTITY."""
    amount = combine_amounts([phrase.amount for phrase in amounts])
    quantity = 1 if amount.quantity is None else round(amount.quantity, 3)
    if not 0 < quantity <= MAX_QUANTITY:
        return None

    spoken_name = text[name.start : name.end][:MAX_NAME_LENGTH]
    food = name.food
    if food is None and len(spoken_name) > 1:
        match = match_food(spoken_name, language)
        food = match.food if match and match.score >= MIN_FUZZY_SCORE else None
    if food and name.is_exact:
        draft_name, confidence = food.names[language], EXACT_CONFIDENCE
    else:
        draft_name = (spoken_name[0].upper() + spoken_name[1:])[:MAX_NAME_LENGTH]
        confidence = PARTIAL_CONFIDENCE if food else UNKNOWN_CONFIDENCE

    phrases: list[NamePhrase | AmountPhrase] = [name, *amounts]
    return DraftItem(
        name=draft_name,
        food_id=food.id if food else None,
        source_text=text[min(p.start for p in phrases) : max(p.end for p in phrases)],
        quantity=quantity,
        unit=amount.unit or (get_count_unit(food) if amount.quantity else get_purchase_unit(food)),
        confidence=confidence,
    )

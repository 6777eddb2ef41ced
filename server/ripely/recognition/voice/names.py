"""Groups foods and unknown words into item names, such as "organic milk" or "jus de mangue"."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from ripely.catalog.foods import Food
from ripely.catalog.vocabulary import Category, Language
from ripely.recognition.voice.amounts import AmountPhrase
from ripely.recognition.voice.lexicon import Meaning, Role
from ripely.recognition.voice.tokenizer import UNIT_ROLES, Token

NAME_ROLES = (Role.FOOD, Role.WORD)
SPACED_LANGUAGES = (Language.EN, Language.FR, Language.KO)

SWEET_FLAVORS = {Category.FRUIT, Category.SNACKS}
SAVORY_FLAVORS = {Category.MEAT, Category.SEAFOOD, Category.VEGETABLES}
# Foods that take another food as their flavour: "mango yogurt" is one item, "milk yogurt" two.
FLAVOR_CATEGORIES_BY_FOOD_ID = {
    **dict.fromkeys(
        (
            *("yogurt", "jam", "ice_cream", "sorbet", "cake", "cookie", "muffin", "fruit_pie"),
            *("pudding", "fruit_jelly", "candy", "soda", "smoothie", "black_tea", "vinegar"),
        ),
        SWEET_FLAVORS,
    ),
    **dict.fromkeys(
        ("soup", "dumpling", "sandwich", "pizza", "quiche", "ravioli", "steamed_bun"),
        SAVORY_FLAVORS,
    ),
    "juice": {Category.FRUIT, Category.VEGETABLES},
}


@dataclass(frozen=True)
class NamePhrase:
    """`food` is the head noun's; `is_exact` means that the whole name is a catalog term."""

    start: int
    end: int
    food: Food | None
    is_exact: bool


Element = Token | AmountPhrase | NamePhrase


def restore_name_parts(tokens: Iterable[Token], language: Language) -> list[Token]:
    """Read a counter that directly follows a name as part of it: "mozzarella sticks", 薯条."""
    restored: list[Token] = []
    for token in tokens:
        if restored and restored[-1].role in NAME_ROLES and token.role in UNIT_ROLES:
            is_counter = token.role is Role.UNIT and token.meaning.unit is None
            if restored[-1].end == token.start or (is_counter and language in SPACED_LANGUAGES):
                token = replace(token, meaning=Meaning(Role.WORD))
        restored.append(token)
    return restored


def group_names(
    text: str, elements: Sequence[Token | AmountPhrase], language: Language
) -> list[Element]:
    grouped: list[Element] = []
    for index, element in enumerate(elements):
        if not isinstance(element, Token) or element.role not in NAME_ROLES:
            grouped.append(element)
            continue
        name = NamePhrase(
            element.start, element.end, element.meaning.food, element.role is Role.FOOD
        )
        following = elements[index + 1] if index + 1 < len(elements) else None
        precedes_food = isinstance(following, Token) and following.role is Role.FOOD
        match grouped[-2:]:
            case [NamePhrase() as left, Token(role=Role.LINK)]:
                grouped[-2:] = [join_names(left, name, language)]
            case [*_, NamePhrase() as left] if is_compound(
                text, left, name, precedes_food, language
            ):
                grouped[-1] = join_names(left, name, language)
            case _:
                grouped.append(name)
    return grouped


def is_compound(
    text: str, left: NamePhrase, right: NamePhrase, precedes_food: bool, language: Language
) -> bool:
    """Return whether two adjacent names are one item. `precedes_food` describes `right`."""
    is_spaced = left.end < right.start
    has_particle = language is Language.KO and bool(text[left.end : right.start].strip())
    if has_particle or (is_spaced and language not in SPACED_LANGUAGES):
        return False
    if language is Language.FR:
        return left.food is None or right.food is None
    if left.food is None:
        return True
    if language is Language.EN and text[left.end - 1] == "s":
        return False
    if right.food is None:
        return not precedes_food and not (is_spaced and language is Language.KO)
    # 돼지고기 삼겹살 (pork, pork belly) names an animal and then its cut.
    if left.food.category is Category.MEAT and left.food.id in right.food.id.split("_"):
        return language is not Language.EN
    return left.food.category in FLAVOR_CATEGORIES_BY_FOOD_ID.get(right.food.id, ())


def join_names(left: NamePhrase, right: NamePhrase, language: Language) -> NamePhrase:
    """The head noun comes first in French and last in the other languages."""
    head, modifier = (left, right) if language is Language.FR else (right, left)
    # One character, such as the 米 of 米线, says too little about an unknown compound.
    modifier_food = modifier.food if modifier.end - modifier.start > 1 else None
    return NamePhrase(left.start, right.end, head.food or modifier_food, is_exact=False)

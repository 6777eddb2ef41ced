"""Turns a photo of the inside of a fridge into draft items. Worker process only."""

import structlog
from PIL import Image

from ripely.catalog.foods import Food, load_foods
from ripely.catalog.vocabulary import Language
from ripely.recognition.count_units import get_purchase_unit
from ripely.recognition.documents import load_image
from ripely.recognition.drafts import DraftItem, RecognitionResult
from ripely.recognition.fridge.classifier import score_foods
from ripely.recognition.fridge.labels import match_labels
from ripely.recognition.fridge.model_prompt import request_drafts
from ripely.recognition.model_server import ModelServer, ModelServerError
from ripely.recognition.ocr import read_image

# A window's probability overstates how often the food is there, so these drafts stay doubtful.
CLASSIFIER_CONFIDENCE_FACTOR = 0.65
LABEL_CONFIDENCE_FACTOR = 0.9

logger = structlog.get_logger()


def recognize_fridge(
    content: bytes, language: Language, model_server: ModelServer | None
) -> RecognitionResult:
    """Use `model_server` if given, and the built-in models without it or when it fails."""
    image = load_image(content)
    if model_server is not None:
        try:
            return RecognitionResult(draft_items=request_drafts(image, language, model_server))
        except ModelServerError as error:
            logger.warning("model_server_failed", error=str(error))
    return RecognitionResult(draft_items=detect_drafts(image, language))


def detect_drafts(image: Image.Image, language: Language) -> list[DraftItem]:
    """Return one draft for each food. A label's draft replaces the classifier's."""
    drafts = [
        create_draft(load_foods()[food_id], language, "", CLASSIFIER_CONFIDENCE_FACTOR * score)
        for food_id, score in score_foods(image).items()
    ]
    drafts += [
        create_draft(match.food, language, match.text, LABEL_CONFIDENCE_FACTOR * match.confidence)
        for match in match_labels(read_image(image, language), language)
    ]
    return list({draft.food_id: draft for draft in drafts}.values())


def create_draft(food: Food, language: Language, source_text: str, confidence: float) -> DraftItem:
    return DraftItem(
        name=food.names[language],
        food_id=food.id,
        source_text=source_text,
        quantity=1,
        unit=get_purchase_unit(food),
        confidence=round(confidence, 2),
    )

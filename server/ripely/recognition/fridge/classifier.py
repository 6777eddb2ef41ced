"""Finds loose foods by classifying every window of a photo at several scales."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from PIL import Image

from ripely.recognition.fridge.backbone import CELL_PIXELS, FloatArray, load_backbone

HEAD_PATH = Path(__file__).parent / "data" / "head.npz"
BACKGROUND_LABEL = "background"
# The photo is resized to the area of a square of each side. A window is 96 pixels a side.
SCALE_SIDES = (544, 768, 1088, 1536)
MAX_ASPECT_RATIO = 4
# A score is the mean over this many of the best scales, which suppresses a chance response.
AGREEING_SCALE_COUNT = 2
MIN_SCORE = 0.55

FOOD_IDS_BY_IMAGENET_INDEX = {
    930: "bread",
    936: "cabbage",
    937: "broccoli",
    938: "cauliflower",
    939: "zucchini",
    943: "cucumber",
    944: "artichoke",
    945: "bell_pepper",
    947: "mushroom",
    948: "apple",
    949: "strawberry",
    950: "orange",
    951: "lemon",
    953: "pineapple",
    954: "banana",
    957: "pomegranate",
    987: "corn",
}


@dataclass(frozen=True)
class Head:
    """A linear classifier over the backbone's features. `food_ids` omits other classes."""

    weights: FloatArray
    biases: FloatArray
    food_ids: dict[int, str]


def score_foods(image: Image.Image) -> dict[str, float]:
    """Return the score, from MIN_SCORE to 1, of each food seen in the RGB `image`."""
    scores_by_scale = [score_scale(image, side) for side in SCALE_SIDES]
    scores = {}
    for food_id in scores_by_scale[0]:
        scale_scores = sorted(scale[food_id] for scale in scores_by_scale)
        scores[food_id] = sum(scale_scores[-AGREEING_SCALE_COUNT:]) / AGREEING_SCALE_COUNT
    return {food_id: score for food_id, score in scores.items() if score >= MIN_SCORE}


def score_scale(image: Image.Image, side: int) -> dict[str, float]:
    """Return each food's highest probability in any window, from either head."""
    aspect_ratio = min(max(image.width / image.height, 1 / MAX_ASPECT_RATIO), MAX_ASPECT_RATIO)
    column_count = round(side * aspect_ratio**0.5 / CELL_PIXELS)
    row_count = round(side / aspect_ratio**0.5 / CELL_PIXELS)
    resized = image.resize((column_count * CELL_PIXELS, row_count * CELL_PIXELS))
    features = (
        load_backbone().compute_window_features(resized).reshape(row_count * column_count, -1)
    )

    scores: dict[str, float] = {}
    for head in load_heads():
        probabilities = compute_softmax(features @ head.weights + head.biases).max(axis=0)
        for class_index, food_id in head.food_ids.items():
            scores[food_id] = max(scores.get(food_id, 0), float(probabilities[class_index]))
    return scores


def compute_softmax(logits: FloatArray) -> FloatArray:
    exponentials = np.exp(logits - logits.max(axis=1, keepdims=True))
    return np.asarray(exponentials / exponentials.sum(axis=1, keepdims=True))


@cache
def load_heads() -> tuple[Head, Head]:
    """Return the backbone's own ImageNet head and the one that training.py writes."""
    backbone = load_backbone()
    with np.load(HEAD_PATH) as arrays:
        food_ids = {
            index: str(label)
            for index, label in enumerate(arrays["labels"])
            if label != BACKGROUND_LABEL
        }
        return (
            Head(backbone.imagenet_weights.T, backbone.imagenet_biases, FOOD_IDS_BY_IMAGENET_INDEX),
            Head(arrays["weights"], arrays["biases"], food_ids),
        )

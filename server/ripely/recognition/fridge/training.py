"""Trains data/head.npz. docs/voice-and-fridge.md names the data sets and gives the command."""

import random
from pathlib import Path

import numpy as np
import typer

from ripely.recognition.fridge.backbone import CELL_PIXELS, FloatArray, load_backbone
from ripely.recognition.fridge.classifier import HEAD_PATH, compute_softmax
from ripely.recognition.fridge.training_data import Region, compose_scene, index_regions

SCENE_COUNT = 1400
STEP_COUNT = 200
WEIGHT_LEARNING_RATE = 0.05
BIAS_LEARNING_RATE = 0.5
MOMENTUM = 0.9
WEIGHT_DECAY = 0.01

# The data sets come from shops. These foods are much rarer in a fridge than on a shop's shelf.
UNCOMMON_FOOD_IDS = (
    *("banana", "beet", "garlic", "ginger", "grapefruit", "kiwi", "mango", "melon", "papaya"),
    *("passion_fruit", "peach", "pineapple", "plum", "pomegranate", "watermelon"),
)
UNCOMMON_LOG_PRIOR = -1.5


def train_head(grocery_directory: Path, ingredients_directory: Path) -> None:
    """Fit the food classifier to the two data sets and overwrite data/head.npz."""
    regions_by_label = index_regions(grocery_directory, ingredients_directory)
    features, sample_labels = extract_features(regions_by_label)
    labels = np.array(list(regions_by_label))
    targets = (np.array(sample_labels)[:, np.newaxis] == labels).astype(np.float32)

    weights, biases = fit_logistic_regression(features, targets)
    biases[np.isin(labels, UNCOMMON_FOOD_IDS)] += UNCOMMON_LOG_PRIOR
    np.savez(HEAD_PATH, labels=labels, weights=weights, biases=biases)


def extract_features(regions_by_label: dict[str, list[Region]]) -> tuple[FloatArray, list[str]]:
    generator = random.Random(0)
    features, labels = [], []
    with typer.progressbar(range(SCENE_COUNT), label="Scenes") as scene_indexes:
        for _ in scene_indexes:
            scene, placements = compose_scene(regions_by_label, generator)
            windows = load_backbone().compute_window_features(scene)
            for placement in placements:
                row, column = placement.center_y // CELL_PIXELS, placement.center_x // CELL_PIXELS
                features.append(windows[row, column].copy())
                labels.append(placement.label)
    return np.array(features), labels


def fit_logistic_regression(
    features: FloatArray, targets: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return weights and biases for raw `features`, by full-batch descent with momentum."""
    mean, deviation = features.mean(axis=0), features.std()
    standardized = (features - mean) / deviation
    weights = np.zeros((features.shape[1], targets.shape[1]), np.float32)
    biases = np.zeros(targets.shape[1], np.float32)
    weight_velocity, bias_velocity = np.zeros_like(weights), np.zeros_like(biases)
    for _ in range(STEP_COUNT):
        errors = (compute_softmax(standardized @ weights + biases) - targets) / len(targets)
        weight_gradient = standardized.T @ errors + WEIGHT_DECAY * weights
        weight_velocity = MOMENTUM * weight_velocity + weight_gradient
        bias_velocity = MOMENTUM * bias_velocity + errors.sum(axis=0)
        weights -= WEIGHT_LEARNING_RATE * weight_velocity
        biases -= BIAS_LEARNING_RATE * bias_velocity
    weights /= deviation
    return weights, biases - mean @ weights


if __name__ == "__main__":
    typer.run(train_head)

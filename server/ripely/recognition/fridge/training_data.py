"""Labelled crops from two public data sets, composed into synthetic shelf scenes."""

import random
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import yaml
from PIL import Image, ImageDraw, ImageEnhance, ImageFilter

from ripely.recognition.fridge.classifier import BACKGROUND_LABEL

SCENE_PIXELS = 640
SLOT_PIXELS = 160
BACKGROUND_SHARE = 0.4

# Class names of the data sets, lower-cased. Every other class is trained as background.
FOOD_IDS_BY_CLASS = {
    **{
        name: name.replace(" ", "_")
        for name in (
            *("apple", "avocado", "banana", "kiwi", "lemon", "lime", "mango", "melon", "orange"),
            *("peach", "pear", "pineapple", "plum", "pomegranate", "asparagus", "cabbage"),
            *("carrot", "cucumber", "eggplant", "garlic", "ginger", "leek", "mushroom", "onion"),
            *("parsley", "potato", "tomato", "zucchini", "bell pepper", "green pepper"),
            *("cheese", "chicken", "egg", "ground meat", "sausage"),
        )
    },
    "aubergine": "eggplant",
    "brown-cap-mushroom": "mushroom",
    "carrots": "carrot",
    "nectarine": "peach",
    "papaya": "papaya",
    "passion-fruit": "passion_fruit",
    "pepper": "bell_pepper",
    "red-beet": "beet",
    "red-grapefruit": "grapefruit",
    "satsumas": "orange",
    "watermelon": "watermelon",
}


@dataclass(frozen=True)
class Region:
    """A part of a photo. Coordinates are fractions of the photo's width and height."""

    path: Path
    center_x: float = 0.5
    center_y: float = 0.5
    size: float = 0.8


@dataclass(frozen=True)
class Placement:
    label: str
    center_x: int
    center_y: int


def index_regions(grocery_directory: Path, ingredients_directory: Path) -> dict[str, list[Region]]:
    """Return the regions of both data sets by food identifier or BACKGROUND_LABEL."""
    regions_by_label = defaultdict(list)
    for class_name, region in [
        *list_grocery_regions(grocery_directory),
        *list_ingredient_regions(ingredients_directory),
    ]:
        regions_by_label[FOOD_IDS_BY_CLASS.get(class_name, BACKGROUND_LABEL)].append(region)
    return dict(sorted(regions_by_label.items()))


def list_grocery_regions(directory: Path) -> Iterator[tuple[str, Region]]:
    """Read the layout SPLIT/GROUP/CLASS[/VARIETY]/PHOTO.jpg."""
    for split in ("train", "val", "test"):
        for path in sorted((directory / split).rglob("*.jpg")):
            _, class_name, variety, *_ = (
                part.lower() for part in path.relative_to(directory / split).parts
            )
            yield variety if variety in FOOD_IDS_BY_CLASS else class_name, Region(path)


def list_ingredient_regions(directory: Path) -> Iterator[tuple[str, Region]]:
    """Read a YOLO export. The corners of a photo of one small object are background."""
    class_names = yaml.safe_load((directory / "data.yaml").read_text())["names"]
    for path in sorted(directory.glob("*/images/*.jpg")):
        label_path = path.parent.parent / "labels" / f"{path.stem}.txt"
        rows = [line.split() for line in label_path.read_text().splitlines()]
        for class_index, *box in (row for row in rows if len(row) == 5):
            center_x, center_y, width, height = map(float, box)
            size = min(1.2 * max(width, height), 1)
            yield class_names[int(class_index)], Region(path, center_x, center_y, size)
            if len(rows) == 1 and size < 0.4:
                corner_x, corner_y = (
                    0.15 if value > 0.5 else 0.85 for value in (center_x, center_y)
                )
                yield BACKGROUND_LABEL, Region(path, corner_x, corner_y, 0.3)


def compose_scene(
    regions_by_label: dict[str, list[Region]], generator: random.Random
) -> tuple[Image.Image, list[Placement]]:
    """Paste one region or nothing into each slot of a grid, then vary the lighting."""
    scene = draw_shelves(generator)
    food_ids = [label for label in regions_by_label if label != BACKGROUND_LABEL]
    # The square root keeps frequent classes from dominating and rare ones from repeating.
    weights = [len(regions_by_label[food_id]) ** 0.5 for food_id in food_ids]
    placements = []
    slot_centers = range(SLOT_PIXELS // 2, SCENE_PIXELS, SLOT_PIXELS)
    for center_x, center_y in ((x, y) for x in slot_centers for y in slot_centers):
        is_background = generator.random() < BACKGROUND_SHARE
        label = BACKGROUND_LABEL if is_background else generator.choices(food_ids, weights)[0]
        placements.append(Placement(label, center_x, center_y))
        if is_background and generator.random() < 0.3:
            continue
        patch = crop_patch(generator.choice(regions_by_label[label]), generator)
        left = center_x - patch.width // 2 + generator.randint(-16, 16)
        top = center_y - patch.height // 2 + generator.randint(-16, 16)
        scene.paste(patch, (left, top), patch)
    return vary_lighting(scene, generator), placements


def draw_shelves(generator: random.Random) -> Image.Image:
    shades = np.array([[generator.randint(90, 255) for _ in range(5)] for _ in range(5)], np.uint8)
    wall = Image.fromarray(shades).resize((SCENE_PIXELS, SCENE_PIXELS), Image.Resampling.BICUBIC)
    draw = ImageDraw.Draw(wall)
    for _ in range(generator.randint(4, 14)):
        start = generator.randrange(SCENE_PIXELS)
        end = start + generator.randint(-60, 60)
        horizontal, vertical = (0, start, SCENE_PIXELS, end), (start, 0, end, SCENE_PIXELS)
        line = generator.choice([horizontal, horizontal, vertical])
        draw.line(line, generator.randint(30, 255), generator.randint(1, 14))
    return wall.convert("RGB")


def crop_patch(region: Region, generator: random.Random) -> Image.Image:
    """Return an RGBA crop of `region` with a random size and resolution and a soft edge."""
    width = generator.randint(90, SLOT_PIXELS)
    height = round(width * generator.uniform(0.6, 1))
    with Image.open(region.path) as photo:
        photo.draft("RGB", (round(width / region.size),) * 2)
        # Large regions show a heap, of which a part resembles the few pieces in a fridge.
        zoom = generator.uniform(0.45, 1) if region.size > 0.7 else generator.uniform(0.9, 1.2)
        half_width = region.size * zoom / 2
        half_height = half_width * height / width
        box = (
            max(region.center_x - half_width, 0) * photo.width,
            max(region.center_y - half_height, 0) * photo.height,
            min(region.center_x + half_width, 1) * photo.width,
            min(region.center_y + half_height, 1) * photo.height,
        )
        resolution = generator.uniform(0.3, 1)
        reduced = photo.convert("RGB").resize(
            (round(width * resolution), round(height * resolution)), box=box
        )
    patch = reduced.resize((width, height))
    mask = Image.new("L", patch.size)
    ImageDraw.Draw(mask).rounded_rectangle(
        (3, 3, width - 4, height - 4), generator.randint(5, 50), 255
    )
    patch.putalpha(mask.filter(ImageFilter.GaussianBlur(2)))
    return patch.transpose(Image.Transpose.FLIP_LEFT_RIGHT) if generator.random() < 0.5 else patch


def vary_lighting(scene: Image.Image, generator: random.Random) -> Image.Image:
    warmth = generator.uniform(-0.12, 0.25)
    gains = np.array([1 + warmth / 2, 1, 1 - warmth]) * generator.uniform(0.6, 1.15)
    tinted = Image.fromarray((np.asarray(scene) * gains).clip(0, 255).astype(np.uint8))
    return ImageEnhance.Contrast(tinted).enhance(generator.uniform(0.7, 1.1))

"""Text recognition with the models that ship in the rapidocr package. Worker process only."""

import math
import re
from collections.abc import Iterator
from functools import cache
from importlib.resources import files
from statistics import fmean

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray
from PIL import Image
from rapidocr import RapidOCR
from rapidocr.ch_ppocr_det import TextDetOutput
from rapidocr.ch_ppocr_rec.typings import WordInfo

from ripely.catalog.vocabulary import Language
from ripely.recognition.documents import load_pages
from ripely.recognition.hangul import Reading, Word, add_hangul_readings
from ripely.recognition.layout import TextBox, TextRow, group_rows

THREAD_COUNT = 2
FIRST_PASS_PIXELS = 800_000
MAX_SECOND_PASS_PIXELS = 2_500_000
# Text heights as the detector sees them. Below the minimum it merges neighbouring lines.
MIN_TEXT_HEIGHT = 19
SECOND_PASS_TEXT_HEIGHT = 26
MAX_UNCORRECTED_DEGREES = 4
# The detector rounds each side to a multiple of this.
DETECTOR_STRIDE = 32
# The recogniser reads lines of this height, and emits one column of output per stride.
LINE_HEIGHT = 48
RECOGNIZER_STRIDE = 8
# The classifier is near chance on Hangul, so the sample must reach the short lines of digits.
ORIENTATION_SAMPLE_COUNT = 40
MAX_LINE_ASPECT_RATIO = 80
MIN_CONFIDENCE = 0.3
MAX_REREAD_CONFIDENCE = 0.95
KATAKANA_STRETCH = 1.7
# The confidence that one more katakana character is worth, when two readings are compared.
KATAKANA_BONUS = 0.08

_KATAKANA = re.compile("[ァ-ヺ]")

# Shape (count, 4, 2): the corners of each text region, clockwise from the top left.
Quads = NDArray[np.float32]


def read_document(content: bytes, language: Language) -> Iterator[list[TextRow]]:
    """Yield the rows of each page of a JPEG, PNG or PDF file, lazily."""
    for page in load_pages(content):
        yield group_rows(read_image(page, language) if isinstance(page, Image.Image) else page)


def read_image(image: Image.Image, language: Language) -> list[TextBox]:
    """Return the text of `image`, with coordinates on the page after it is turned upright."""
    pixels, quads = _locate_text(cv2.cvtColor(np.asarray(image), cv2.COLOR_RGB2BGR))
    if len(quads) == 0:
        return []
    crops = [_crop_line(pixels, quad) for quad in quads]
    if _is_upside_down(crops):
        crops = [cv2.rotate(crop, cv2.ROTATE_180) for crop in crops]
        quads = np.roll(quads.max(axis=(0, 1)) - quads, 2, axis=1)
    readings = _reread_katakana(crops, _recognize_lines(crops))
    readings = add_hangul_readings(crops, readings, language)
    return [
        _create_box(quad, reading)
        for quad, reading in zip(quads, readings, strict=True)
        if reading.text and reading.confidence >= MIN_CONFIDENCE
    ]


@cache
def _load_engine() -> RapidOCR:
    # An explicit model_path turns off rapidocr's download of missing models.
    models = files("rapidocr") / "models"
    cv2.setNumThreads(THREAD_COUNT)
    return RapidOCR(
        params={
            "Global.log_level": "error",
            "Global.use_preprocess_img": False,
            "Global.return_word_box": True,
            "Global.use_vertical_padding": False,
            "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
            "Det.model_path": str(models / "PP-OCRv6_det_small.onnx"),
            "Det.limit_side_len": DETECTOR_STRIDE,
            "Cls.model_path": str(models / "ch_ppocr_mobile_v2.0_cls_mobile.onnx"),
            "Rec.model_path": str(models / "PP-OCRv6_rec_small.onnx"),
            # Most boxes are short prices; the default pads each to a width of 320.
            "Rec.rec_img_shape": [3, LINE_HEIGHT, 160],
            "Rec.rec_batch_num": 2,
        }
    )


def _locate_text(pixels: MatLike) -> tuple[MatLike, Quads]:
    """Detect text. If it is tilted or small, level and crop the image and detect again."""
    scale = _get_scale(pixels, FIRST_PASS_PIXELS)
    quads = _detect_text(pixels, scale)
    if len(quads) == 0:
        return pixels, quads
    # Each quad's two sides as complex numbers. Squaring makes opposite directions agree.
    sides = (quads[:, 1:3] - quads[:, 0:2]) @ np.array([1, 1j])
    degrees = float(np.degrees(np.angle((sides**2).sum())) / 2)
    text_height = float(np.median(np.abs(sides).min(axis=1)))
    if abs(degrees) <= MAX_UNCORRECTED_DEGREES and text_height * scale >= MIN_TEXT_HEIGHT:
        return pixels, quads
    page = _level_page(pixels, quads, degrees, margin=4 * text_height)
    scale = min(SECOND_PASS_TEXT_HEIGHT / text_height, _get_scale(page, MAX_SECOND_PASS_PIXELS))
    return page, _detect_text(page, scale)


def _get_scale(pixels: MatLike, pixel_count: int) -> float:
    return math.sqrt(pixel_count / (pixels.shape[0] * pixels.shape[1]))


def _detect_text(pixels: MatLike, scale: float) -> Quads:
    size = (round(pixels.shape[1] * scale), round(pixels.shape[0] * scale))
    if min(size) >= DETECTOR_STRIDE:
        interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
        resized = cv2.resize(pixels, size, interpolation=interpolation)
        output = _load_engine()(resized, use_det=True, use_cls=False, use_rec=False)
        if isinstance(output, TextDetOutput) and output.boxes is not None:
            return np.asarray(output.boxes / scale, np.float32)
    return np.empty((0, 4, 2), np.float32)


def _level_page(pixels: MatLike, quads: Quads, degrees: float, margin: float) -> MatLike:
    """Rotate `pixels` by `degrees` and crop the result to `quads` plus `margin`."""
    matrix = np.asarray(cv2.getRotationMatrix2D((0, 0), degrees, 1), np.float64)
    corners = quads.reshape(-1, 2) @ matrix[:, :2].T
    matrix[:, 2] = margin - corners.min(axis=0)
    width, height = np.ptp(corners, axis=0) + 2 * margin
    size = (math.ceil(width), math.ceil(height))
    return cv2.warpAffine(pixels, matrix, size, None, cv2.INTER_CUBIC, cv2.BORDER_REPLICATE)


def _crop_line(pixels: MatLike, quad: Quads) -> MatLike:
    # rapidocr's own crop turns tall boxes sideways, which makes a lone "1" unreadable.
    height = LINE_HEIGHT
    aspect_ratio = math.dist(quad[0], quad[1]) / max(math.dist(quad[0], quad[3]), 1)
    width = math.ceil(height * min(max(aspect_ratio, 0.1), MAX_LINE_ASPECT_RATIO))
    corners = np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float32)
    matrix = cv2.getPerspectiveTransform(quad, corners)
    return cv2.warpPerspective(
        pixels, matrix, (width, height), None, cv2.INTER_CUBIC, cv2.BORDER_REPLICATE
    )


def _is_upside_down(crops: list[MatLike]) -> bool:
    """Classify the longest lines both ways up, which cancels the classifier's bias."""
    samples = sorted(crops, key=lambda crop: -crop.shape[1])[:ORIENTATION_SAMPLE_COUNT]
    flipped_samples = [cv2.rotate(sample, cv2.ROTATE_180) for sample in samples]
    return _score_uprightness(flipped_samples) > _score_uprightness(samples)


def _score_uprightness(crops: list[MatLike]) -> float:
    _, output = _load_engine().cls_and_rotate(crops)
    return sum(score if label == "0" else 1 - score for label, score in output.cls_res or [])


def _recognize_lines(crops: list[MatLike]) -> list[Reading]:
    output = _load_engine().recognize_txt(crops)
    return [
        Reading(text.strip(), score, _locate_words(word_info))
        for text, score, word_info in zip(
            output.txts or (), output.scores, output.word_results, strict=True
        )
    ]


def _reread_katakana(crops: list[MatLike], readings: list[Reading]) -> list[Reading]:
    """Stretch doubtful katakana lines: the recogniser skips half-width characters."""
    results = list(readings)
    for index, (crop, reading) in enumerate(zip(crops, readings, strict=True)):
        katakana_count = len(_KATAKANA.findall(reading.text))
        if katakana_count and reading.confidence < MAX_REREAD_CONFIDENCE:
            (stretched,) = _recognize_lines([cv2.resize(crop, None, fx=KATAKANA_STRETCH, fy=1)])
            gained_count = len(_KATAKANA.findall(stretched.text)) - katakana_count
            if stretched.confidence + KATAKANA_BONUS * gained_count > reading.confidence:
                results[index] = reading._replace(
                    text=stretched.text, confidence=stretched.confidence
                )
    return results


def _locate_words(word_info: object) -> list[Word]:
    # rapidocr annotates word_results as tuples, but its recogniser returns WordInfo.
    assert isinstance(word_info, WordInfo)
    return [
        Word(
            text="".join(characters),
            confidence=fmean(confidences),
            left=(columns[0] - 1) * RECOGNIZER_STRIDE,
            right=(columns[-1] + 2) * RECOGNIZER_STRIDE,
        )
        for characters, confidences, columns in zip(
            word_info.words, word_info.char_confs, word_info.word_cols, strict=True
        )
    ]


def _create_box(quad: Quads, reading: Reading) -> TextBox:
    left, right = (quad[0] + quad[3]) / 2, (quad[1] + quad[2]) / 2
    center_y, height = float(quad[:, 1].mean()), math.dist(quad[0], quad[3])
    return TextBox(
        text=reading.text,
        left=float(left[0]),
        top=center_y - height / 2,
        right=float(right[0]),
        bottom=center_y + height / 2,
        confidence=reading.confidence,
        slope=float((right[1] - left[1]) / max(right[0] - left[0], 1)),
    )

"""Text recognition with the models that ship in the rapidocr package. Worker process only."""

import math
from collections.abc import Iterator
from functools import cache
from importlib.resources import files

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image
from rapidocr import RapidOCR
from rapidocr.ch_ppocr_det import TextDetOutput

from ripely.catalog.vocabulary import Language
from ripely.recognition.documents import load_pages
from ripely.recognition.hangul import read_hangul_lines
from ripely.recognition.layout import TextBox, TextRow, group_rows

THREAD_COUNT = 2
DETECTION_PIXELS = 1_000_000
MIN_CONFIDENCE = 0.3
MAX_UNCORRECTED_ANGLE = 4
ORIENTATION_SAMPLE_COUNT = 12

Pixels = cv2.typing.MatLike
# Shape (count, 4, 2): the corners of each text region, clockwise from the top left.
Quads = NDArray[np.float32]


def read_document(content: bytes, language: Language) -> Iterator[list[TextRow]]:
    """Yield the rows of each page of a JPEG, PNG or PDF file, lazily."""
    for page in load_pages(content):
        yield group_rows(read_image(page, language) if isinstance(page, Image.Image) else page)


def read_image(image: Image.Image, language: Language) -> list[TextBox]:
    """Return the text of `image`, with coordinates on the page after it is turned upright."""
    pixels: Pixels = cv2.cvtColor(np.asarray(image), cv2.COLOR_RGB2BGR)
    quads = _detect_text(pixels)
    if len(quads) == 0:
        return []
    angle = _estimate_angle(quads)
    if abs(angle) > MAX_UNCORRECTED_ANGLE:
        pixels = np.asarray(
            Image.fromarray(pixels).rotate(angle, Image.Resampling.BILINEAR, expand=True)
        )
        quads = _detect_text(pixels)
    if len(quads) == 0:
        return []
    engine = _load_engine()
    crops = engine.crop_text_regions(pixels, quads)
    longest = sorted(crops, key=lambda crop: -crop.shape[1])[:ORIENTATION_SAMPLE_COUNT]
    labels = engine.cls_and_rotate(longest)[1].cls_res or []
    if sum(label == "180" for label, _ in labels) > len(labels) / 2:
        crops = [cv2.rotate(crop, cv2.ROTATE_180) for crop in crops]
        quads = np.roll(np.float32(pixels.shape[1::-1]) - quads, 2, axis=1)
    output = engine.recognize_txt(crops)
    readings = list(zip(output.txts or (), output.scores, strict=True))
    if language is Language.KO:
        readings = [
            reading if reading[1] > 0.95 else hangul
            for reading, hangul in zip(readings, read_hangul_lines(crops), strict=True)
        ]
    return [
        _create_box(quad, text.strip(), confidence)
        for quad, (text, confidence) in zip(quads, readings, strict=True)
        if text.strip() and confidence >= MIN_CONFIDENCE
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
            "Global.use_vertical_padding": False,
            "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
            "Det.model_path": str(models / "PP-OCRv6_det_small.onnx"),
            "Det.limit_side_len": 32,
            "Cls.model_path": str(models / "ch_ppocr_mobile_v2.0_cls_mobile.onnx"),
            "Rec.model_path": str(models / "PP-OCRv6_rec_small.onnx"),
        }
    )


def _detect_text(pixels: Pixels) -> Quads:
    scale = math.sqrt(DETECTION_PIXELS / (pixels.shape[0] * pixels.shape[1]))
    resized = cv2.resize(pixels, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    output = _load_engine()(resized, use_det=True, use_cls=False, use_rec=False)
    if not isinstance(output, TextDetOutput) or output.boxes is None:
        return np.empty((0, 4, 2), np.float32)
    return np.asarray(output.boxes / scale, np.float32)


def _estimate_angle(quads: Quads) -> float:
    """Return the direction of the text lines in degrees, from -90 to 90."""
    edges = (quads[:, 1:3] - quads[:, 0:2]) @ np.array([1, 1j])
    return float(np.degrees(np.angle((edges**2).sum())) / 2)


def _create_box(quad: Quads, text: str, confidence: float) -> TextBox:
    left, right = (quad[0] + quad[3]) / 2, (quad[1] + quad[2]) / 2
    center_y, height = float(quad[:, 1].mean()), math.dist(quad[0], quad[3])
    return TextBox(
        text=text,
        left=float(left[0]),
        top=center_y - height / 2,
        right=float(right[0]),
        bottom=center_y + height / 2,
        confidence=confidence,
        slope=float((right[1] - left[1]) / max(right[0] - left[0], 1)),
    )

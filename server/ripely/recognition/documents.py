"""Validation and decoding of uploaded JPEG, PNG and PDF files. Imports no OCR library."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum
from io import BytesIO

import pypdfium2
from PIL import ExifTags, Image, ImageFile, ImageFilter, ImageOps

from ripely.recognition.errors import FileErrorCode, UnreadableFileError
from ripely.recognition.layout import TextBox
from ripely.recognition.pdf_text import extract_text_layer

MAX_FILE_BYTES = 25 * 1024 * 1024
MAX_PAGE_COUNT = 30
# A baseline JPEG is scaled down while it is decoded, so a 200-megapixel photo is affordable.
MAX_BASELINE_JPEG_PIXELS = 250_000_000
MAX_IMAGE_PIXELS = 64_000_000
# JPEG's own limit. Pillow cannot resize a far longer PNG.
MAX_IMAGE_SIDE = 65_535
DECODED_PIXELS = 8_000_000
PDF_RENDER_PIXELS = 4_000_000
# The short side is rounded up to one pixel, so the area alone does not bound a narrow page.
MAX_PDF_RENDER_SIDE = 32_000

# Pillow's own limit refuses 200-megapixel photos. _open_image enforces the limits above.
Image.MAX_IMAGE_PIXELS = None

# PDFium is not thread-safe, and the API validates uploads in a thread pool.
_pdfium_lock = threading.Lock()


class ContentType(StrEnum):
    JPEG = "image/jpeg"
    PNG = "image/png"
    PDF = "application/pdf"


def validate_document(content: bytes) -> ContentType:
    """Return the type of `content` without a full decode, or raise UnreadableFileError."""
    content_type = _detect_content_type(content)
    if content_type is ContentType.PDF:
        with _open_pdf(content):
            return content_type
    with _open_image(content, content_type) as image:
        if content_type is ContentType.PNG:
            image.verify()
        else:
            image.draft("L", (1, 1))
            image.load()
    return content_type


def load_image(content: bytes) -> Image.Image:
    """Return an upright RGB image of at most DECODED_PIXELS; of a PDF, its first page."""
    content_type = _detect_content_type(content)
    if content_type is ContentType.PDF:
        with _open_pdf(content) as pdf:
            return _render_page(pdf[0])
    with _open_image(content, content_type) as source:
        scale = (DECODED_PIXELS / (source.width * source.height)) ** 0.5
        source.thumbnail(
            (max(1, source.width * scale), max(1, source.height * scale)),
            Image.Resampling.BILINEAR,
            reducing_gap=1,
        )
        orientation = source.getexif().get(ExifTags.Base.Orientation)
        image = _convert_to_rgb(source)
    # Keep no other metadata: it may be private, and exif_transpose fails on a mistyped EXIF tag.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def load_pages(content: bytes) -> Iterator[Image.Image | list[TextBox]]:
    """Yield each page lazily: the boxes of its PDF text layer if it has one, else its image."""
    if _detect_content_type(content) is not ContentType.PDF:
        yield load_image(content)
        return
    with _open_pdf(content) as pdf:
        page_count = len(pdf)
    for page_index in range(page_count):
        with _open_pdf(content) as pdf:
            page = extract_text_layer(pdf[page_index]) or _render_page(pdf[page_index])
        yield page


def _detect_content_type(content: bytes) -> ContentType:
    if len(content) > MAX_FILE_BYTES:
        message = f"byte_count={len(content)} exceeds the limit of {MAX_FILE_BYTES}"
        raise UnreadableFileError(FileErrorCode.FILE_TOO_LARGE, message)
    if content.startswith(b"\xff\xd8\xff"):
        return ContentType.JPEG
    if content.startswith(b"\x89PNG\r\n\x1a\n"):
        return ContentType.PNG
    if b"%PDF-" in content[:1024]:
        return ContentType.PDF
    raise UnreadableFileError(FileErrorCode.UNSUPPORTED_FILE, "content is not JPEG, PNG or PDF")


@contextmanager
def _open_image(content: bytes, content_type: ContentType) -> Iterator[ImageFile.ImageFile]:
    is_jpeg = content_type is ContentType.JPEG
    try:
        image = Image.open(BytesIO(content), formats=[content_type.name])
        is_baseline_jpeg = is_jpeg and not image.info.get("progressive")
        max_pixels = MAX_BASELINE_JPEG_PIXELS if is_baseline_jpeg else MAX_IMAGE_PIXELS
        if image.width * image.height > max_pixels or max(image.size) > MAX_IMAGE_SIDE:
            message = f"size={image.size} exceeds {max_pixels} pixels or {MAX_IMAGE_SIDE} a side"
            raise UnreadableFileError(FileErrorCode.TOO_MANY_PIXELS, message)
        yield image
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        message = f"cannot decode content_type={content_type}: {error}"
        raise UnreadableFileError(FileErrorCode.CORRUPT_FILE, message) from error


@contextmanager
def _open_pdf(content: bytes) -> Iterator[pypdfium2.PdfDocument]:
    try:
        with _pdfium_lock, pypdfium2.PdfDocument(content) as pdf:
            if len(pdf) > MAX_PAGE_COUNT:
                message = f"page_count={len(pdf)} exceeds the limit of {MAX_PAGE_COUNT}"
                raise UnreadableFileError(FileErrorCode.TOO_MANY_PAGES, message)
            yield pdf
    except pypdfium2.PdfiumError as error:
        is_encrypted = error.err_code in (
            pypdfium2.raw.FPDF_ERR_PASSWORD,
            pypdfium2.raw.FPDF_ERR_SECURITY,
        )
        code = FileErrorCode.ENCRYPTED_PDF if is_encrypted else FileErrorCode.CORRUPT_FILE
        raise UnreadableFileError(code, f"cannot open the PDF: {error}") from error


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit levels at 255 instead of scaling them.
        image = image.point(lambda level: level / 256)
    if image.mode == "1":
        # The text detector finds nothing among the dots of a dithered scan.
        image = image.convert("L").filter(ImageFilter.GaussianBlur(1))
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA"))
    return image.convert("RGB")


def _render_page(page: pypdfium2.PdfPage) -> Image.Image:
    width, height = page.get_size()
    area_scale = (PDF_RENDER_PIXELS / (width * height)) ** 0.5
    scale = min(area_scale, MAX_PDF_RENDER_SIDE / max(width, height))
    image: Image.Image = page.render(scale=scale).to_pil().convert("RGB")
    return image

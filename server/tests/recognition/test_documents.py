import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, TiffTags

from ripely.recognition import documents
from ripely.recognition.documents import load_image, load_pages, validate_document
from ripely.recognition.errors import UnreadableFileError

ENCRYPTION = f"/Encrypt<</Filter/Standard/V 1/R 2/P -4/O<{'11' * 32}>/U<{'22' * 32}>>>"
LONG_NAME = "A product name that is long enough to count as the text layer of a page"
PRODUCT_COMMANDS = f"BT /F 12 Tf 20 500 Td ({LONG_NAME}) Tj 500 0 Td (2.49) Tj ET"


def encode_image(image_format, image=None, **options):
    buffer = BytesIO()
    (image or Image.effect_noise((200, 100), 60)).save(buffer, image_format, **options)
    return buffer.getvalue()


def create_text_pdf(commands, trailer="", media_box="0 0 600 800"):
    return f"""%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[{media_box}]/Contents 4 0 R
/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>>endobj
4 0 obj<</Length {len(commands)}>>stream
{commands}
endstream endobj
trailer<</Root 1 0 R{trailer}>>""".encode()


def create_jpeg_header(width, height):
    content = encode_image("JPEG")
    size_offset = content.index(b"\xff\xc0") + 5
    return content[:size_offset] + struct.pack(">HH", height, width) + content[size_offset + 4 :]


def get_error_code(content):
    with pytest.raises(UnreadableFileError) as error:
        validate_document(content)
    return error.value.code


@pytest.mark.parametrize(
    ("image_format", "expected_type"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("PDF", "application/pdf")],
)
def test_detects_the_content_type(image_format, expected_type):
    assert validate_document(encode_image(image_format)) == expected_type


def test_accepts_a_200_megapixel_photo():
    assert validate_document(create_jpeg_header(16320, 12240)) == "image/jpeg"


def test_refuses_too_many_pixels():
    assert get_error_code(create_jpeg_header(30000, 30000)) == "too_many_pixels"


def test_refuses_a_side_that_is_too_long():
    image = Image.new("L", (1, documents.MAX_IMAGE_SIDE + 1))

    assert get_error_code(encode_image("PNG", image)) == "too_many_pixels"


def test_refuses_too_many_bytes():
    assert get_error_code(bytes(documents.MAX_FILE_BYTES + 1)) == "file_too_large"


def test_refuses_too_many_pages():
    extra_pages = [Image.new("L", (8, 8))] * documents.MAX_PAGE_COUNT
    content = encode_image("PDF", save_all=True, append_images=extra_pages)

    assert get_error_code(content) == "too_many_pages"


@pytest.mark.parametrize("content", [b"", b"plain text", encode_image("GIF")], ids=len)
def test_refuses_other_file_types(content):
    assert get_error_code(content) == "unsupported_file"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "PDF"])
@pytest.mark.parametrize("byte_count", [12, 2000])
def test_refuses_a_truncated_file(image_format, byte_count):
    assert get_error_code(encode_image(image_format)[:byte_count]) == "corrupt_file"


def test_refuses_a_pdf_that_needs_a_password():
    assert get_error_code(create_text_pdf("", ENCRYPTION)) == "encrypted_pdf"


def test_applies_the_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert load_image(encode_image("JPEG", exif=exif)).size == (100, 200)


def test_applies_the_exif_orientation_beside_a_tag_of_the_wrong_type():
    orientation = struct.pack("<HHI4s", ExifTags.Base.Orientation, TiffTags.SHORT, 1, b"\6")
    resolution = struct.pack("<HHI4s", ExifTags.Base.XResolution, TiffTags.ASCII, 3, b"72")
    exif = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2) + orientation + resolution + bytes(4)

    assert load_image(encode_image("JPEG", exif=exif)).size == (100, 200)


def test_scales_down_a_large_photo():
    image = load_image(encode_image("JPEG", Image.new("L", (4000, 3000))))

    assert image.width * image.height == pytest.approx(documents.DECODED_PIXELS, rel=0.01)


def test_limits_the_long_side_of_a_narrow_pdf_page():
    image = load_image(create_text_pdf("", media_box="0 0 1 14400"))

    assert image.height == pytest.approx(documents.MAX_PDF_RENDER_SIDE, abs=1)


def test_keeps_the_gray_levels_of_a_16_bit_png():
    content = encode_image("PNG", Image.new("I;16", (4, 4), 40 * 257))

    assert load_image(content).getpixel((0, 0)) == (40, 40, 40)


def test_transparency_becomes_white():
    content = encode_image("PNG", Image.new("RGBA", (4, 4), (0, 0, 0, 0)))

    assert load_image(content).getpixel((0, 0)) == (255, 255, 255)


def test_splits_a_pdf_text_layer_at_column_gaps():
    (boxes,) = load_pages(create_text_pdf(PRODUCT_COMMANDS))

    assert [box.text for box in boxes] == [LONG_NAME, "2.49"]


def test_reads_slanted_text_from_the_text_layer():
    (boxes,) = load_pages(create_text_pdf(f"BT /F 12 Tf 1 0 0.33 1 20 500 Tm ({LONG_NAME}) Tj ET"))

    assert [box.text for box in boxes] == [LONG_NAME]


def test_reads_text_that_is_drawn_twice_once():
    rows = "".join(f"0 -20 Td (Product number {index}) Tj " for index in range(10))

    (boxes,) = load_pages(create_text_pdf(f"BT /F 12 Tf 20 500 Td {rows} ET " * 2))

    assert len(boxes) == 10


@pytest.mark.parametrize("baseline", [20, 770], ids=["footer", "header"])
def test_renders_a_pdf_page_whose_only_text_is_in_a_margin(baseline):
    text = "https://portal.example.com/documents/scan-2026-07-17.jpg - Page 1 of 1"

    (page,) = load_pages(create_text_pdf(f"BT /F 8 Tf 20 {baseline} Td ({text}) Tj ET"))

    assert isinstance(page, Image.Image)


def test_renders_a_pdf_page_whose_text_is_sideways():
    (page,) = load_pages(create_text_pdf(f"0 1 -1 0 600 0 cm {PRODUCT_COMMANDS}"))

    assert isinstance(page, Image.Image)


def test_renders_a_pdf_page_that_has_no_text_layer():
    (page,) = load_pages(encode_image("PDF"))

    assert page.width == pytest.approx(2 * page.height, abs=2)

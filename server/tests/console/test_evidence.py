import io

import pytest
from PIL import ExifTags, Image

from ngwee.evidence.images import MAX_PHOTO_BYTES
from tests.console_client import get_text, parse_page
from tests.packs import build_pack, publish_test_pack


def encode_image(size=(60, 40), image_format="JPEG", mode="RGB", **options):
    buffer = io.BytesIO()
    Image.new(mode, size).save(buffer, image_format, **options)
    return buffer.getvalue()


@pytest.fixture
def attach_photo(app, console):
    publish_test_pack(app, build_pack())

    def submit_photo(content, file_name="notice.jpg"):
        page = console.get("/console/evidence/tables/fuel-prices")
        return console.submit_form(
            page, "Attach photo", {"Photo": (io.BytesIO(content), file_name)}
        )

    return submit_photo


def open_stored_image(client, name="image"):
    return Image.open(io.BytesIO(client.get(f"/console/evidence/1/{name}.jpg").data))


def test_photo_is_listed_with_its_table_under_a_safe_name(attach_photo):
    page = attach_photo(encode_image(), "../../<b>ERB notice.jpg")

    assert get_text(page, "h1") == "Fuel prices"
    assert get_text(page, ".photo-grid") == "bERB_notice.jpg 11 Jan 2027, 10:00"


def test_metadata_and_trailing_bytes_are_removed(console, attach_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "secret camera"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "secret location"

    attach_photo(encode_image(exif=exif, comment="secret", xmp=b"secret") + b"secret trailer")

    for name in ("image", "thumbnail"):
        assert b"secret" not in console.get(f"/console/evidence/1/{name}.jpg").data
        assert not open_stored_image(console, name).getexif()


def test_photo_is_turned_upright_and_scaled_down(console, attach_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    attach_photo(encode_image((4000, 3000), exif=exif))

    assert open_stored_image(console).size == (1800, 2400)
    assert open_stored_image(console, "thumbnail").size == (360, 480)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_transparent_picture_becomes_a_jpeg_on_white(console, attach_photo, image_format):
    attach_photo(encode_image(image_format=image_format, mode="RGBA"))

    image = open_stored_image(console)
    assert (image.format, image.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg><script>alert(1)</script></svg>",
        encode_image(image_format="GIF"),
        encode_image((900, 900))[:2000],
    ],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_file_that_is_not_an_accepted_picture_is_refused(attach_photo, content):
    page = attach_photo(content)

    assert get_text(page, ".field-error") == "That is not a complete JPEG, PNG or WebP picture."


@pytest.mark.parametrize("side_length", [5_001, 20_000])
def test_pixel_limit_is_checked_from_the_header_alone(attach_photo, side_length):
    header = encode_image((side_length, side_length), "PNG", mode="1")[:100]

    assert "over 25 megapixels" in get_text(attach_photo(header), ".field-error")


def test_size_limit_is_stated_in_the_refusal(attach_photo):
    page = attach_photo(b"x" * (MAX_PHOTO_BYTES + 100_000))

    assert page.status_code == 413
    assert "The limit is 10 MB." in get_text(page)


def test_photo_can_be_deleted(console, attach_photo):
    attach_photo(encode_image())

    page = console.submit_form(console.get("/console/evidence/1"), "Delete photo")

    assert parse_page(page).select(".photo-grid") == []
    assert console.get("/console/evidence/1/image.jpg").status_code == 404

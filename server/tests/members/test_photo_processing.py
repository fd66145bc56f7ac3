from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageFile

from common.errors import InvalidInputError
from members.photo_processing import process_photo
from tests.members.images import create_jpeg, encode_image

RED = pytest.approx((255, 0, 0), abs=4)
BLUE = pytest.approx((0, 0, 255), abs=4)
WHITE = pytest.approx((255, 255, 255), abs=4)
GRAY = pytest.approx((128, 128, 128), abs=4)
CENTER = (256, 256)


def convert_photo(content):
    return Image.open(BytesIO(process_photo(BytesIO(content))))


def create_camera_jpeg():
    """Red on the left as stored, which orientation 6 displays at the top."""
    image = Image.new("RGB", (1200, 800), "blue")
    image.paste("red", (0, 0, 600, 800))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (39.0, 44.0, 21.0)}
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return encode_image(image, exif=exif, comment="At home", xmp=b"<x/>", icc_profile=profile)


@pytest.mark.parametrize("size", [(1200, 800), (300, 2000), (1, 1)])
def test_photo_becomes_512_pixel_square_jpeg(size):
    photo = convert_photo(encode_image(Image.new("RGB", size), "PNG"))

    assert (photo.format, photo.size) == ("JPEG", (512, 512))


def test_wide_photo_is_cropped_to_its_center():
    image = Image.new("RGB", (1500, 500), "blue")
    image.paste("red", (490, 0, 1010, 500))

    assert convert_photo(encode_image(image, "PNG")).getpixel((5, 256)) == RED


def test_exif_orientation_is_applied():
    photo = convert_photo(create_camera_jpeg())

    assert [photo.getpixel((400, 50)), photo.getpixel((100, 460))] == [RED, BLUE]


def test_malformed_exif_tag_does_not_prevent_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 3
    exif[ExifTags.Base.Make] = "Camera"
    # Renumbers the text tag Make (0x010F) as the integer tag ImageWidth (0x0100).
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x00")
    image = Image.new("RGB", (64, 64), "blue")
    image.paste("red", (0, 0, 64, 32))

    assert convert_photo(encode_image(image, exif=malformed_exif)).getpixel((256, 480)) == RED


def test_metadata_is_removed():
    photo = convert_photo(create_camera_jpeg())

    assert [marker for marker, _ in photo.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("mode", "image_format", "options"),
    [
        ("RGBA", "PNG", {}),
        ("LA", "PNG", {}),
        ("P", "PNG", {"transparency": 0}),
        ("RGBA", "WEBP", {}),
    ],
)
def test_transparent_pixels_become_white(mode, image_format, options):
    content = encode_image(Image.new(mode, (64, 64)), image_format, **options)

    assert convert_photo(content).getpixel(CENTER) == WHITE


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("P", "PNG"), ("RGB", "WEBP")]
)
def test_color_is_preserved(mode, image_format):
    content = encode_image(Image.new("RGB", (64, 64), "red").convert(mode), image_format)

    assert convert_photo(content).getpixel(CENTER) == RED


def test_16_bit_gray_is_scaled():
    content = encode_image(Image.new("I;16", (64, 64), 32896), "PNG")

    assert convert_photo(content).getpixel(CENTER) == GRAY


def test_mpo_uses_first_picture():
    first, second = Image.new("RGB", (64, 64), "red"), Image.new("RGB", (64, 64), "blue")
    content = encode_image(first, "MPO", save_all=True, append_images=[second])

    assert convert_photo(content).getpixel(CENTER) == RED


def test_48_megapixel_jpeg_is_accepted():
    content = encode_image(Image.new("L", (8064, 6048), 128))

    assert convert_photo(content).getpixel(CENTER) == GRAY


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side_length", [6000, 13000, 14000])
def test_oversized_png_is_refused_before_decoding(side_length, monkeypatch):
    content = encode_image(Image.new("1", (side_length, side_length)), "PNG")
    monkeypatch.setattr(ImageFile.ImageFile, "load", lambda image: pytest.fail("image decoded"))

    with pytest.raises(InvalidInputError, match="too many pixels"):
        convert_photo(content)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(create_camera_jpeg()[:5000], id="truncated"),
        pytest.param(create_jpeg()[:20], id="truncated_header"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "GIF"), id="gif"),
        pytest.param(b"<svg/>", id="svg"),
    ],
)
def test_unreadable_file_is_refused(content):
    with pytest.raises(InvalidInputError, match="Choose a JPEG, PNG or WebP"):
        convert_photo(content)

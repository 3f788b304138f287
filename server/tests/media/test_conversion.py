from contextlib import suppress
from io import BytesIO

import av
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image, ImageCms

from kirkit.core.errors import ApplicationError
from kirkit.features.media.conversion import convert_media
from tests.media.samples import (
    LOCATION,
    build_android_video,
    build_browser_video,
    build_iphone_video,
    build_photo,
    build_video,
    draw_image,
    encode_image,
)

SAMPLE_BUILDERS = {
    "jpeg": build_photo,
    "png": lambda: build_photo(image_format="PNG"),
    "webp": lambda: build_photo(image_format="WEBP"),
    "hevc mov": build_iphone_video,
    "h264 mp4": build_android_video,
    "vp8 webm": build_browser_video,
}


def convert_content(content):
    output, thumbnail = BytesIO(), BytesIO()
    media = convert_media(BytesIO(content), output, thumbnail)
    return media, BytesIO(output.getvalue()), Image.open(thumbnail)


def get_conversion_error(content):
    with pytest.raises(ApplicationError) as error:
        convert_content(content)
    return error.value


def is_red(image, position):
    red, _, blue = image.getpixel(position)
    return red > 200 and blue < 60


@pytest.mark.parametrize(
    ("sample", "expected"),
    [
        ("jpeg", ("photo", "image/jpeg")),
        ("png", ("photo", "image/jpeg")),
        ("webp", ("photo", "image/jpeg")),
        ("hevc mov", ("video", "video/mp4")),
        ("h264 mp4", ("video", "video/mp4")),
        ("vp8 webm", ("video", "video/webm")),
    ],
)
def test_kind_comes_from_the_content(sample, expected):
    media, _, _ = convert_content(SAMPLE_BUILDERS[sample]())

    assert (media.kind, media.content_type) == expected


@pytest.mark.parametrize("sample", ["jpeg", "webp", "hevc mov", "vp8 webm"])
def test_location_text_is_removed(sample):
    content = SAMPLE_BUILDERS[sample]()

    _, output, _ = convert_content(content)

    assert LOCATION.encode() in content
    assert LOCATION.encode() not in output.getvalue()


def test_android_location_atom_is_removed():
    _, output, _ = convert_content(build_android_video())

    assert "location" not in av.open(output).metadata


def test_exif_is_removed_from_photo_and_thumbnail():
    _, output, thumbnail = convert_content(build_photo())

    assert (dict(Image.open(output).getexif()), dict(thumbnail.getexif())) == ({}, {})


def test_rotated_jpeg_is_stored_upright():
    _, output, _ = convert_content(build_photo((320, 240), orientation=6))

    photo = Image.open(output)
    assert photo.size == (240, 320)
    assert is_red(photo, (230, 10))
    assert not is_red(photo, (10, 310))


@pytest.mark.parametrize(
    ("size", "expected"), [((4032, 3024), (1600, 1200)), ((800, 600), (800, 600)), ((4000, 1), (1600, 1))]
)
def test_long_edge_is_at_most_1600_pixels(size, expected):
    _, output, _ = convert_content(build_photo(size))

    assert Image.open(output).size == expected


def test_thumbnail_has_a_long_edge_of_400_pixels():
    _, _, thumbnail = convert_content(build_photo((1600, 1200)))

    assert thumbnail.size == (400, 300)


def test_transparency_becomes_white():
    _, output, _ = convert_content(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert Image.open(output).getpixel((4, 4)) == (255, 255, 255)


def test_colour_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    _, output, _ = convert_content(encode_image(draw_image((8, 8)), "JPEG", icc_profile=profile))

    assert Image.open(output).info["icc_profile"] == profile


def test_portrait_video_keeps_its_rotation_and_gets_an_upright_thumbnail():
    _, output, thumbnail = convert_content(build_iphone_video())

    assert next(av.open(output).decode(video=0)).rotation == -90
    assert thumbnail.size == (96, 160)
    assert is_red(thumbnail, (90, 5))


def test_hevc_has_the_tag_that_apple_players_need():
    _, output, _ = convert_content(build_iphone_video())

    assert av.open(output).streams.video[0].cctx.codec_tag == "hvc1"


@pytest.mark.parametrize("sample", ["hevc mov", "h264 mp4", "vp8 webm"])
def test_video_keeps_every_frame_and_its_audio(sample):
    _, output, _ = convert_content(SAMPLE_BUILDERS[sample]())

    container = av.open(output)
    assert len(container.streams.audio) == 1
    assert len(list(container.decode(video=0))) == 10


@pytest.mark.parametrize("build_sample", [build_android_video, build_browser_video])
def test_video_of_30_seconds_is_accepted(build_sample):
    media, _, _ = convert_content(build_sample(seconds=30))

    assert round(media.duration_seconds) == 30


@pytest.mark.parametrize("build_sample", [build_android_video, build_browser_video])
def test_video_of_45_seconds_is_refused_with_or_without_a_declared_duration(build_sample):
    error = get_conversion_error(build_sample(seconds=45))

    assert error.code == "video_too_long"
    assert "limit of 30 s" in error.message


@pytest.mark.parametrize("sample", SAMPLE_BUILDERS)
@pytest.mark.parametrize("retained_ratio", [0.1, 0.6, 0.95])
def test_truncated_file_is_refused(sample, retained_ratio):
    content = SAMPLE_BUILDERS[sample]()

    assert get_conversion_error(content[: int(len(content) * retained_ratio)]).code == "media_damaged"


def test_truncated_webm_with_declared_sizes_is_refused():
    content = build_video("webm", "libvpx", "libopus", seconds=10)

    assert get_conversion_error(content[: len(content) // 2]).code == "media_damaged"


def test_mp4_with_a_vendor_trailer_is_accepted():
    media, _, _ = convert_content(build_android_video() + b"\x7f\x01\x02\x03\x04\x05trailer")

    assert media.kind == "video"


@pytest.mark.parametrize(
    "content",
    [
        b"",
        "Halı listesi\n".encode(),
        b'<svg xmlns="http://www.w3.org/2000/svg"/>',
        b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic",
        encode_image(draw_image((8, 8)), "GIF"),
    ],
)
def test_other_content_is_refused(content):
    assert get_conversion_error(content).code == "media_unsupported"


def test_video_codec_that_phones_cannot_play_is_refused_by_name():
    error = get_conversion_error(build_video("mp4", "mpeg4", None, seconds=1))

    assert (error.code, "video codec mpeg4" in error.message) == ("media_unsupported", True)


@pytest.mark.parametrize("size", [(8000, 6251), (14000, 14000)])
def test_photo_above_50_megapixels_is_refused(size):
    error = get_conversion_error(encode_image(Image.new("1", size), "PNG"))

    assert error.code == "media_dimensions_too_large"
    assert "limit of 50 megapixels" in error.message


def test_video_wider_than_4096_pixels_is_refused():
    assert get_conversion_error(build_android_video(seconds=1, size=(4112, 16))).code == "media_dimensions_too_large"


def test_photo_above_25_megabytes_is_refused():
    error = get_conversion_error(build_photo() + bytes(26 * 1024 * 1024))

    assert error.message == "The file size of 26 MB exceeds the limit of 25 MB"


@settings(derandomize=True, deadline=None, max_examples=150)
@given(
    sample=st.sampled_from(sorted(SAMPLE_BUILDERS)),
    edits=st.lists(st.tuples(st.integers(0, 5000), st.integers(0, 255)), min_size=1, max_size=8),
)
def test_corrupted_file_is_refused_or_gives_a_thumbnail(sample, edits):
    content = bytearray(SAMPLE_BUILDERS[sample]())
    for index, value in edits:
        content[index % len(content)] = value

    with suppress(ApplicationError):
        _, _, thumbnail = convert_content(bytes(content))
        assert thumbnail.format == "JPEG"

"""Generates photos and videos like those that phones and browsers produce."""

import random
from fractions import Fraction
from functools import cache
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

import av
from PIL import ExifTags, Image

LOCATION = "+40.9876+029.0262/"
FRAMES_PER_SECOND = 5
ENCODER_OPTIONS = {"libx265": {"x265-params": "log-level=none:pools=none"}, "libvpx": {"deadline": "realtime"}}


def draw_image(size):
    """Return a blue image whose left half is red, which shows its orientation."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    return image


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_photo(size=(320, 240), image_format="JPEG", orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (40.0, 59.0, 15.0)}
    return encode_image(draw_image(size), image_format, exif=exif, xmp=LOCATION.encode(), comment=LOCATION)


@cache
def build_noise_photo(size):
    """Return a JPEG that hardly compresses: about 0.65 bytes a pixel once stored."""
    pixels = random.Random(1).randbytes(size[0] * size[1] * 3)
    return encode_image(Image.frombytes("RGB", size, pixels), "JPEG", quality=80)


def build_iphone_video(seconds=2):
    """Return a portrait HEVC MOV with AAC sound and a location, its index at the end."""
    return build_video("mov", "libx265", "aac", seconds=seconds, rotation=-90, movflags="use_metadata_tags")


def build_android_video(seconds=2, size=(160, 96)):
    """Return an H.264 MP4 with AAC sound and a location, its index at the start."""
    return build_video("mp4", "libx264", "aac", seconds=seconds, size=size, movflags="faststart")


def build_browser_video(seconds=2):
    """Return a VP8 WebM with Opus sound that, like MediaRecorder's, declares no duration."""
    return build_video("webm", "libvpx", "libopus", seconds=seconds, live="1")


@cache
def build_video(container_format, video_codec, audio_codec, *, seconds, size=(160, 96), rotation=0, **muxer_options):
    with TemporaryDirectory() as directory:
        path = Path(directory, "video")
        with av.open(path, "w", container_format, container_options=muxer_options) as container:
            container.metadata.update({"location": LOCATION, "com.apple.quicktime.location.ISO6709": LOCATION})
            video = container.add_stream(video_codec, FRAMES_PER_SECOND, width=size[0], height=size[1])
            video.cctx.options = dict(ENCODER_OPTIONS.get(video_codec, {}))
            video.cctx.thread_count = 1
            video.metadata["location"] = LOCATION
            if rotation:
                video.set_display_rotation(rotation)
            audio = container.add_stream(audio_codec, 8000, layout="mono") if audio_codec else None
            for index in range(seconds * FRAMES_PER_SECOND):
                container.mux(video.encode(av.VideoFrame.from_image(draw_image(size))))
                if audio:
                    container.mux(audio.encode(build_silence(index)))
            for stream in container.streams:
                container.mux(stream.encode(None))
        return path.read_bytes()


def build_silence(frame_index):
    frame = av.AudioFrame("s16", "mono", 8000 // FRAMES_PER_SECOND)
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = 8000
    frame.time_base = Fraction(1, 8000)
    frame.pts = frame_index * frame.samples
    return frame

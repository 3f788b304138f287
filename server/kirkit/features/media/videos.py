"""Videos are copied packet by packet into a new container, which drops all metadata except the rotation."""

from dataclasses import dataclass
from typing import IO

import av
from av.container import InputContainer, OutputContainer
from av.stream import Stream
from av.video.stream import VideoStream
from PIL import Image

from kirkit.features.media.errors import (
    MediaDamagedError,
    MediaDimensionsTooLargeError,
    MediaUnsupportedError,
    VideoTooLongError,
)
from kirkit.features.media.limits import MAX_VIDEO_EDGE_PIXELS, MAX_VIDEO_SECONDS
from kirkit.features.media.truncation import check_complete, measure_matroska_element, measure_mp4_box

# A camera that is told to stop at the limit overshoots it by a few frames.
DURATION_TOLERANCE_SECONDS = 1
MEASURE_ELEMENT_BY_DEMUXER = {"mov": measure_mp4_box, "matroska": measure_matroska_element}


@dataclass(frozen=True)
class OutputFormat:
    name: str
    content_type: str
    audio_codecs: frozenset[str]


MP4 = OutputFormat("mp4", "video/mp4", frozenset({"aac", "mp3", "opus"}))
WEBM = OutputFormat("webm", "video/webm", frozenset({"opus", "vorbis"}))
OUTPUT_FORMAT_BY_VIDEO_CODEC = {"h264": MP4, "hevc": MP4, "av1": MP4, "vp8": WEBM, "vp9": WEBM}


@dataclass(frozen=True)
class ConvertedVideo:
    content_type: str
    duration_seconds: float
    first_frame: Image.Image


def convert_video(source: IO[bytes], demuxer_name: str, output: IO[bytes]) -> ConvertedVideo:
    """Write the video and audio streams of `source` to `output`.

    The demuxer is named because FFmpeg would otherwise also accept playlists, which open other files and URLs.
    """
    check_complete(source, MEASURE_ELEMENT_BY_DEMUXER[demuxer_name])
    source.seek(0)
    try:
        with av.open(source, "r", format=demuxer_name) as container:
            video = _get_video_stream(container)
            _check_header(container, video)
            output_format = OUTPUT_FORMAT_BY_VIDEO_CODEC[_get_codec_name(video)]
            audio_streams = [
                audio for audio in container.streams.audio if _get_codec_name(audio) in output_format.audio_codecs
            ]
            with av.open(output, "w", format=output_format.name) as target:
                duration_seconds = _copy_streams(container, [video, *audio_streams[:1]], target)
        return ConvertedVideo(output_format.content_type, duration_seconds, _decode_first_frame(output))
    except av.FFmpegError as error:
        raise MediaDamagedError(error.strerror or "unreadable video") from error


def _get_codec_name(stream: Stream) -> str:
    return stream.cctx.codec.canonical_name if stream.cctx else "unknown"


def _get_video_stream(container: InputContainer) -> VideoStream:
    if not container.streams.video:
        raise MediaUnsupportedError("a container without a video stream")
    video = container.streams.video[0]
    if _get_codec_name(video) not in OUTPUT_FORMAT_BY_VIDEO_CODEC:
        raise MediaUnsupportedError(f"video codec {_get_codec_name(video)}")
    return video


def _check_header(container: InputContainer, video: VideoStream) -> None:
    size = (video.cctx.width, video.cctx.height)
    if max(size) > MAX_VIDEO_EDGE_PIXELS:
        raise MediaDimensionsTooLargeError(size, f"{MAX_VIDEO_EDGE_PIXELS} pixels a side")
    # A browser's recording declares no duration; its packets are checked as they are copied.
    _check_duration((container.duration or 0) / av.time_base)


def _check_duration(duration_seconds: float) -> None:
    if duration_seconds > MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS:
        raise VideoTooLongError(duration_seconds)


def _copy_streams(container: InputContainer, streams: list[Stream], target: OutputContainer) -> float:
    """Return the duration that the packets' timestamps give, whatever the header declares."""
    copies = {stream.index: target.add_stream_from_template(stream, opaque=True) for stream in streams}
    for copy in copies.values():
        if copy.cctx and _get_codec_name(copy) == "hevc":
            copy.cctx.codec_tag = "hvc1"  # Apple's players refuse FFmpeg's default tag, hev1.

    start_seconds = (container.start_time or 0) / av.time_base
    duration_seconds = 0.0
    for packet in container.demux(*streams):
        if packet.pts is None or packet.stream is None:  # The empty packet that ends each stream.
            continue
        if packet.is_corrupt:
            raise MediaDamagedError(f"a packet at {duration_seconds:.1f} s is incomplete")
        end_seconds = float((packet.pts + (packet.duration or 0)) * packet.time_base)
        duration_seconds = max(duration_seconds, end_seconds - start_seconds)
        _check_duration(duration_seconds)
        packet.stream = copies[packet.stream.index]
        target.mux(packet)
    return duration_seconds


def _decode_first_frame(video_file: IO[bytes]) -> Image.Image:
    video_file.seek(0)
    with av.open(video_file, "r") as container:
        frame = next(container.decode(video=0), None) if container.streams.video else None
        if frame is None:
            raise MediaDamagedError("the video has no frame")
        image: Image.Image = frame.to_image()
        return image.rotate(frame.rotation, expand=True)

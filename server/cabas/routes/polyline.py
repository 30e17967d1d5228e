from collections.abc import Iterable

from cabas.geography.distance import Point

COORDINATE_SCALE = 100_000
CHUNK_BITS = 5
CONTINUATION_FLAG = 1 << CHUNK_BITS
ASCII_OFFSET = 63


def encode_polyline(points: Iterable[Point]) -> str:
    """Return `points` in the Encoded Polyline Algorithm Format, with a precision of 5 decimals."""
    deltas = []
    previous_lat = previous_lon = 0
    for point in points:
        lat, lon = round(point.lat * COORDINATE_SCALE), round(point.lon * COORDINATE_SCALE)
        deltas += [lat - previous_lat, lon - previous_lon]
        previous_lat, previous_lon = lat, lon
    return "".join(map(_encode_integer, deltas))


def _encode_integer(value: int) -> str:
    remainder = ~(value << 1) if value < 0 else value << 1
    chunks = []
    while remainder >= CONTINUATION_FLAG:
        chunks.append(CONTINUATION_FLAG | (remainder % CONTINUATION_FLAG))
        remainder >>= CHUNK_BITS
    return "".join(chr(chunk + ASCII_OFFSET) for chunk in [*chunks, remainder])

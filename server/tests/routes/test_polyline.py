from cabas.geography.distance import Point
from cabas.routes.polyline import encode_polyline


def test_encode_polyline_matches_reference_example_of_the_format():
    points = [Point(38.5, -120.2), Point(40.7, -120.95), Point(43.252, -126.453)]

    assert encode_polyline(points) == "_p~iF~ps|U_ulLnnqC_mqNvxq`@"

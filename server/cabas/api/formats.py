"""JSON in and out. Names are camelCase on the wire and snake_case in Python."""

from collections.abc import Iterable, Mapping
from functools import lru_cache
from typing import IO, Any

import orjson
from djangorestframework_camel_case.util import camel_to_underscore, camelize, underscoreize
from rest_framework import negotiation, parsers, renderers
from rest_framework.request import Request
from rest_framework.utils.encoders import JSONEncoder

from cabas.core.errors import MalformedBodyError

CONTAINERS = (dict, list)


@lru_cache(maxsize=2048)
def camelize_name(name: str) -> str:
    [camel_case_name] = camelize({name: None})
    return str(camel_case_name)


@lru_cache(maxsize=256)
def underscoreize_name(name: str) -> str:
    return str(camel_to_underscore(name))


def camelize_keys(data: Any) -> Any:
    """Equivalent to the library's `camelize`, which runs a regular expression for every key."""
    if isinstance(data, dict):
        return {
            camelize_name(key): camelize_keys(value) if isinstance(value, CONTAINERS) else value
            for key, value in data.items()
        }
    if isinstance(data, list):
        return [camelize_keys(item) for item in data]
    return data


def encode_json(data: Any) -> bytes:
    """DRF's encoder converts the types that orjson lacks, such as lazy translations."""
    return orjson.dumps(data, default=JSONEncoder().default, option=orjson.OPT_UTC_Z)


class JsonRenderer(renderers.JSONRenderer):
    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return b"" if data is None else encode_json(camelize_keys(data))


class JsonParser(parsers.JSONParser):
    """Accepts only a JSON object."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            body = underscoreize(super().parse(stream, media_type, parser_context))
        except RecursionError as error:
            raise MalformedBodyError from error
        if not isinstance(body, dict):
            raise MalformedBodyError
        return body


class JsonNegotiation(negotiation.DefaultContentNegotiation):
    """Ignores `Accept`, so that a client asking for a CSV file or a photo gets errors in JSON."""

    def select_renderer(
        self,
        request: Request,
        renderers: Iterable[renderers.BaseRenderer],
        format_suffix: str | None = None,
    ) -> tuple[renderers.BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type

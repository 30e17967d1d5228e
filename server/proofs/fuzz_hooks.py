"""Schemathesis hooks. They put real ids and valid values into most generated requests.

Without them, nearly every request ends in a 404 or a 422 before it reaches a service.
"""

import json
import os
from pathlib import Path
from random import Random
from typing import Any

import schemathesis
from schemathesis import Case, HookContext, Response

REPLACEMENT_PROBABILITY = 0.9

_fixture_path = Path(os.environ["FUZZ_FIXTURE_PATH"])
_fixture = json.loads(_fixture_path.read_text())
_random = Random(_fixture["seed"])


def choose_value(name: str, generated_value: Any) -> Any:
    valid_values = _fixture["values"].get(name)
    if valid_values and _random.random() < REPLACEMENT_PROBABILITY:
        return _random.choice(valid_values)
    return generated_value


def replace_fields(fields: dict[str, Any]) -> dict[str, Any]:
    return {name: choose_value(name, value) for name, value in fields.items()}


@schemathesis.hook
def before_call(context: HookContext, case: Case[Any], kwargs: dict[str, Any]) -> None:
    for name, value in case.path_parameters.items():
        # The values of "/routes/{routeId}" are listed under "/routes".
        collection = case.path.partition(f"/{{{name}}}")[0].rpartition("/")[2]
        case.path_parameters[name] = choose_value(f"/{collection}", value)
    case.query = replace_fields(case.query)
    if isinstance(case.body, dict):
        case.body = replace_fields(case.body)

    token = _fixture["token_by_operation"].get(case.operation.label, _fixture["token"])
    case.headers["Authorization"] = f"Bearer {token}"
    # As the proxy, name another client each time, so that the per-address limit is not reached.
    case.headers["X-Forwarded-For"] = f"2001:db8::{_random.getrandbits(16):x}"


@schemathesis.hook
def after_call(context: HookContext, case: Case[Any], response: Response) -> None:
    if case.method.lower() != case.operation.method.lower():
        return  # A probe with another method says nothing about the operation's coverage.
    with _fixture_path.with_suffix(".responses").open("a") as file:
        print(response.status_code, case.operation.label, file=file)

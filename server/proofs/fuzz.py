"""Schemathesis over the whole OpenAPI file, once for each role. FUZZ_SEED varies the requests."""

import json
import os
import subprocess
import sys
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial

from proofs.client import ApiClient
from proofs.fuzz_fixture import build_fuzz_fixture
from proofs.processes import HOST
from proofs.stack import SERVER_DIRECTORY, Stack

ROLES = ("deliverer", "retailer_staff", "agent", "anonymous")
CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)
SEED = int(os.environ.get("FUZZ_SEED", 1))
TIMEOUT_SECONDS = 1200


def run_proof(stack: Stack) -> None:
    fuzz_all_roles(stack, ["--phases=coverage,fuzzing", "--max-examples=25"])


def fuzz_all_roles(stack: Stack, options: list[str]) -> None:
    client = ApiClient(*stack.http_ports)
    for role in ROLES:
        fixture = build_fuzz_fixture(client, role) | {"seed": SEED}
        (stack.directory / f"{role}.json").write_text(json.dumps(fixture, default=str))

    with ThreadPoolExecutor(len(ROLES)) as executor:
        results = list(executor.map(partial(run_schemathesis, stack, options), ROLES))

    for result in results:
        if result.returncode != 0:
            print(result.stdout, result.stderr)
    print_coverage(stack)
    assert all(result.returncode == 0 for result in results)


def run_schemathesis(
    stack: Stack, options: list[str], role: str
) -> subprocess.CompletedProcess[str]:
    port = stack.http_ports[ROLES.index(role) % len(stack.http_ports)]
    return subprocess.run(
        [
            *(sys.executable, "-m", "schemathesis.cli", "run"),
            str(SERVER_DIRECTORY / "openapi.yaml"),
            f"--url=http://{HOST}:{port}",
            f"--checks={','.join(CHECKS)}",
            f"--seed={SEED}",
            "--header=X-Forwarded-Proto: https",
            "--generation-database=none",
            "--generation-with-security-parameters=false",
            "--suppress-health-check=all",
            "--max-redirects=0",
            "--request-timeout=60",
            "--no-shrink",
            "--warnings=off",
            *options,
        ],
        cwd=stack.directory,
        env={
            "PYTHONPATH": str(SERVER_DIRECTORY),
            "SCHEMATHESIS_HOOKS": "proofs.fuzz_hooks",
            "FUZZ_FIXTURE_PATH": str(stack.directory / f"{role}.json"),
        },
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


def print_coverage(stack: Stack) -> None:
    responses = [
        line.split(" ", maxsplit=1)
        for role in ROLES
        for line in (stack.directory / f"{role}.responses").read_text().splitlines()
    ]
    operations = {operation for _, operation in responses}
    successful_operations = {operation for status, operation in responses if status < "300"}
    status_counts = Counter(status for status, _ in responses)
    print(f"{len(responses)} requests to {len(operations)} operations")
    print(f"Statuses: {dict(sorted(status_counts.items()))}")
    print(f"Never a 2xx: {sorted(operations - successful_operations)}")

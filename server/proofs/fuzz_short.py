"""The `fuzz` proof with few examples, for CI."""

from proofs.fuzz import fuzz_all_roles
from proofs.stack import Stack


def run_proof(stack: Stack) -> None:
    fuzz_all_roles(stack, ["--phases=fuzzing", "--max-examples=3"])

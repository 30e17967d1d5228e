"""Start a production stack on loopback, run the named proofs on it, and remove it.

Usage, in server/: python -m proofs NAME [NAME ...]

docs/reliability.md describes each proof.
"""

import argparse
import os
import signal
from importlib import import_module
from time import monotonic

import django

from proofs.stack import run_production_stack

PROOF_NAMES = ("smoke", "contention", "faults", "backup", "fuzz", "fuzz_short", "kannel")

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("names", nargs="+", choices=PROOF_NAMES)
    arguments = parser.parse_args()
    signal.signal(signal.SIGTERM, signal.default_int_handler)  # Also stops the stack's processes.

    with run_production_stack() as stack:
        # The proofs create accounts and check rows through the ORM, on the stack's database.
        os.environ.update(stack.environment)
        django.setup()
        for name in arguments.names:
            start_time = monotonic()
            import_module(f"proofs.{name}").run_proof(stack)
            print(f"{name}: passed in {monotonic() - start_time:.0f} s", flush=True)

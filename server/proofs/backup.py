"""A dump taken under load is restored, audited, and moved to a new encryption key."""

import subprocess
from concurrent.futures import ThreadPoolExecutor

import psycopg
from cryptography.fernet import Fernet
from django.db import connection

from proofs.client import ApiClient
from proofs.load import Load
from proofs.postgresql import find_postgresql_program
from proofs.processes import wait_until
from proofs.stack import Stack

ORDER_COUNT = 16


def run_proof(stack: Stack) -> None:
    load = Load(stack, ApiClient(*stack.http_ports), ORDER_COUNT)
    dump_path = str(stack.directory / "cabas.dump")
    with ThreadPoolExecutor(1) as executor:
        deliveries = executor.submit(load.deliver_orders, load.orders)
        wait_until(lambda: len(load.withdrawal_ids) >= ORDER_COUNT // 2, "half of the withdrawals")
        acknowledged_ids = set(load.withdrawal_ids)
        run_program("pg_dump", "--format=custom", "--file", dump_path, stack.postgresql.get_url())
        deliveries.result()

    restored_url = stack.postgresql.get_url("restored")
    with connection.cursor() as cursor:
        cursor.execute("CREATE DATABASE restored")
    run_program("pg_restore", "--single-transaction", "--dbname", restored_url, dump_path)

    restored_ids = list_withdrawal_ids(restored_url)
    assert restored_ids >= acknowledged_ids
    stack.run_management_command("audit_ledger", DATABASE_URL=restored_url)
    restored_count = len(restored_ids.intersection(load.withdrawal_ids))
    print(f"The dump holds {restored_count} of {ORDER_COUNT} withdrawals and passes the audit")
    check_key_rotation(stack, restored_url)


def run_program(name: str, *arguments: str) -> None:
    subprocess.run([find_postgresql_program(name), *arguments], check=True, timeout=120)


def list_withdrawal_ids(database_url: str) -> set[str]:
    with psycopg.connect(database_url) as restored_connection:
        rows = restored_connection.execute("SELECT transaction_id::text FROM wallet_withdrawal")
        return {transaction_id for (transaction_id,) in rows}


def check_key_rotation(stack: Stack, database_url: str) -> None:
    """The second run decrypts every row without the old key."""
    old_key, new_key = stack.environment["ENCRYPTION_KEYS"], Fernet.generate_key().decode()
    for keys in (f"{new_key},{old_key}", new_key):
        stack.run_management_command(
            "rotate_encryption_keys", DATABASE_URL=database_url, ENCRYPTION_KEYS=keys
        )

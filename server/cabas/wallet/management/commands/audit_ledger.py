from typing import Any

from django.core.management import BaseCommand, CommandError

from cabas.wallet.audit import CHECKS, find_ledger_differences

MAX_PRINTED_ID_COUNT = 20


class Command(BaseCommand):
    help = "Check the wallet ledger. Exit with status 1 if a check finds a difference."

    def handle(self, *args: Any, **options: Any) -> None:
        differences = find_ledger_differences()
        for label in CHECKS:
            ids = differences.get(label, [])
            self.stdout.write(f"{label}: {len(ids)}")
            for object_id in ids[:MAX_PRINTED_ID_COUNT]:
                self.stdout.write(f"  {object_id}")
        if differences:
            raise CommandError(f"{len(differences)} of {len(CHECKS)} ledger checks failed.")

from typing import Any

from django.core.management import BaseCommand, CommandError

from cabas.accounts.models import User
from dev.demo.deliveries import load_current_demo_orders
from dev.demo.loader import is_demo_database, load_demo_data


class Command(BaseCommand):
    help = "Fill an empty database with demo data, or add current orders to a demo database."

    def handle(self, *args: Any, **options: Any) -> None:
        if is_demo_database():
            load_current_demo_orders()
        elif User.objects.exists():
            raise CommandError(
                "This database holds other accounts, so no demo data was loaded. "
                "Set DATABASE_URL to an empty or new database."
            )
        else:
            load_demo_data()

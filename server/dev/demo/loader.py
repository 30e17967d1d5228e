from django.db import transaction

from cabas.accounts.models import User
from dev.demo.accounts import EMAIL_DOMAIN, load_demo_accounts
from dev.demo.deliveries import load_current_demo_orders, load_demo_history
from dev.demo.notifications import load_demo_notifications
from dev.demo.ratings import load_demo_ratings
from dev.demo.rewards import load_demo_rewards
from dev.demo.routes import load_demo_routes
from dev.demo.stores import load_demo_stores
from dev.demo.support import load_demo_support
from dev.demo.wallet import load_demo_wallet


def is_demo_database() -> bool:
    return User.objects.filter(email=f"admin@{EMAIL_DOMAIN}").exists()


@transaction.atomic
def load_demo_data() -> None:
    load_demo_accounts()
    load_demo_stores()
    load_demo_routes()
    load_demo_history()
    load_demo_notifications()
    load_current_demo_orders()
    load_demo_ratings()
    load_demo_rewards()
    load_demo_wallet()
    load_demo_support()

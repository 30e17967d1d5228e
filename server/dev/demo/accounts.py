import json
from datetime import date, timedelta
from functools import cache
from pathlib import Path

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from cabas.accounts.models import Role, User, UserStatus

ACCOUNTS_PATH = Path(__file__).parent.parent / "accounts.json"
EMAIL_DOMAIN = "cabas.example"
STAFF_FIRST_NAMES = {"bellevue": "Samir", "halles": "Margaux"}
# These deliverers have no login. They fill the stores' history and the coverage forecast.
OTHER_DELIVERER_NAMES = ["jade", "lucas", "manon", "yanis", "louise", "adam"]
VEHICLES = ["Grey Renault Clio", "Blue Peugeot 208", "White Dacia Sandero", "Red Citroën C3"]


def get_demo_user(name: str) -> User:
    return User.objects.get(email=f"{name}@{EMAIL_DOMAIN}")


def load_demo_accounts() -> None:
    logins = json.loads(ACCOUNTS_PATH.read_text())
    logins += [
        {"role": Role.DELIVERER, "email": f"{name}@{EMAIL_DOMAIN}", "password": None}
        for name in OTHER_DELIVERER_NAMES
    ]
    hash_password = cache(make_password)
    for index, login in enumerate(logins):
        name = login["email"].partition("@")[0]
        user = User(
            role=login["role"],
            status=UserStatus.ACTIVE,
            email=login["email"],
            password=hash_password(login["password"]),
            first_name=STAFF_FIRST_NAMES.get(name, name.capitalize()),
            language="en",
            created_at=timezone.now() - timedelta(days=200),
        )
        if user.role == Role.DELIVERER:
            user.phone = f"+336199800{index:02d}"
            user.birth_date = date(1985 + index, 3, 14)
            user.has_car = True
            user.vehicle_description = VEHICLES[index % len(VEHICLES)]
        user.save()

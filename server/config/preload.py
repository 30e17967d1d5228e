from django.urls import reverse

from cabas.geography.search import suggest_towns
from cabas.geography.towns import (
    is_town_centre,
    list_department_towns,
    list_postal_code_towns,
    load_towns,
)


def preload_shared_data() -> None:
    """Import every view and build each lazy index of the postal data. Opens no connection."""
    reverse("health")
    town = load_towns()[0]
    postal_code = town.postal_codes[0]
    list_postal_code_towns(postal_code)
    list_department_towns(postal_code)
    is_town_centre(town.centre)
    suggest_towns(town.name)
    suggest_towns(postal_code[:2])

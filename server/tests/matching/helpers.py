from datetime import datetime
from zoneinfo import ZoneInfo

from tests.deliveries.factories import DeliveryFactory
from tests.stores.factories import StoreFactory

NANTES = {"lat": 47.2184, "lon": -1.5536}
KM_IN_DEGREES = 1 / 111.195


def parse_paris_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo("Europe/Paris"))


def create_delivery_north_of_nantes(km, **fields):
    store = StoreFactory(lat=NANTES["lat"] + km * KM_IN_DEGREES, lon=NANTES["lon"])
    return DeliveryFactory(store=store, **fields)


def list_result_ids(client, **query):
    """Follow every page of the search."""
    page = client.get("/deliveries", query).json()
    ids = [row["id"] for row in page["results"]]
    while page["next"]:
        page = client.get(page["next"]).json()
        ids += [row["id"] for row in page["results"]]
    return ids


def list_ids(*deliveries):
    return [str(delivery.id) for delivery in deliveries]

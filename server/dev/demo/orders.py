"""Builds demo deliveries in any state, with a consistent event log and tip."""

import secrets
from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from django.utils import timezone

from cabas.accounts.models import User
from cabas.deliveries.models import Delivery, DeliveryEvent, DeliveryStatus, EventType, WeightClass
from cabas.geography.distance import measure_great_circle_km
from cabas.geography.locations import Location, resolve_location
from cabas.stores.models import Store
from cabas.wallet.models import TransactionStatus, TransactionType, WalletTransaction

DEMO_HANDOVER_CODE = "4072"
FIRST_ORDER_NUMBER = 48001
WINE_MERCHANT_NAME = "Cave des Halles"

RECIPIENT_NAMES = [
    "Léa Moreau", "Paul Girard", "Inès Robin", "Marc Lefèvre", "Sofia Benali", "Jeanne Perrin",
    "Théo Guillou", "Odile Renaud", "Karim Haddad", "Élise Le Gall", "Henri Blanchet",
]  # fmt: skip
DROP_OFFS = [
    ("8 rue des Tilleuls", "44700", "Orvault", 47.2688, -1.6194),
    ("14 allée des Mimosas", "44700", "Orvault", 47.2531, -1.5972),
    ("3 impasse du Verger", "44880", "Sautron", 47.2651, -1.6702),
    ("52 rue des Hauts-Pavés", "44000", "Nantes", 47.2269, -1.5668),
    ("21 boulevard des Anglais", "44100", "Nantes", 47.2254, -1.5822),
    ("6 rue de la Garenne", "44300", "Nantes", 47.2447, -1.5302),
    ("17 rue Jean Jaurès", "44400", "Rezé", 47.1852, -1.5461),
    ("4 chemin des Vignes", "44120", "Vertou", 47.1691, -1.4725),
    ("33 avenue de la Baraudière", "44800", "Saint-Herblain", 47.2391, -1.6043),
    ("9 rue des Sarments", "44230", "Saint-Sébastien-sur-Loire", 47.2031, -1.5012),
    ("11 allée du Château", "44470", "Carquefou", 47.2989, -1.4901),
]
RETAILER_NOTES = [
    "",
    "Collect at the drive-through desk. One bag is chilled.",
    "Ask at the till. Keep the bags upright.",
    "Free parking behind the shop.",
]
ACCESS_NOTES = ["", "Door code 12B4, second floor.", "Blue gate, ring twice."]

BEFORE_PICKUP = [EventType.PUBLISHED, EventType.BOOKED, EventType.READY]
EVENTS_BY_STATUS = {
    DeliveryStatus.OPEN: BEFORE_PICKUP[:1],
    DeliveryStatus.BOOKED: BEFORE_PICKUP[:2],
    DeliveryStatus.READY: BEFORE_PICKUP,
    DeliveryStatus.COLLECTED: [*BEFORE_PICKUP, EventType.COLLECTED],
    DeliveryStatus.DELIVERED: [*BEFORE_PICKUP, EventType.COLLECTED, EventType.DELIVERED],
    DeliveryStatus.FAILED: [*BEFORE_PICKUP, EventType.COLLECTED, EventType.FAILED],
    DeliveryStatus.CANCELLED: [EventType.PUBLISHED, EventType.CANCELLED],
    DeliveryStatus.EXPIRED: [EventType.PUBLISHED, EventType.EXPIRED],
}
MINUTES_AFTER_WINDOW_START = {
    EventType.PUBLISHED: -240,
    EventType.BOOKED: -170,
    EventType.CANCELLED: -60,
    EventType.READY: -20,
    EventType.COLLECTED: 12,
    EventType.DELIVERED: 41,
    EventType.FAILED: 47,
    EventType.EXPIRED: 120,
}
DELIVERER_EVENTS = {EventType.BOOKED, EventType.COLLECTED, EventType.DELIVERED, EventType.FAILED}
FINAL_EVENTS = {EventType.DELIVERED, EventType.FAILED, EventType.CANCELLED, EventType.EXPIRED}


def create_demo_delivery(
    *,
    store: Store,
    window_start: datetime,
    status: DeliveryStatus = DeliveryStatus.OPEN,
    deliverer: User | None = None,
    on_route_id: UUID | None = None,
) -> Delivery:
    order_number = FIRST_ORDER_NUMBER + Delivery.objects.count()
    random = Random(order_number)
    address, location = random.choice(_list_nearest_drop_offs(store))
    event_times = _schedule_events(status, window_start)
    last_event = EVENTS_BY_STATUS[status][-1]
    delivery = Delivery.objects.create(
        store=store,
        order_ref=str(order_number),
        status=status,
        postal_code=location.postal_code,
        town=location.town,
        approximate_lat=location.approximate_position.lat,
        approximate_lon=location.approximate_position.lon,
        window_start=window_start,
        window_end=window_start + timedelta(hours=2),
        bags=random.randint(1, 5),
        weight_class=random.choice(WeightClass.values),
        tip_cents=random.choice([450, 500, 550, 600, 600, 650, 700, 750, 800]),
        retailer_notes=random.choice(RETAILER_NOTES),
        requires_age_check=store.name == WINE_MERCHANT_NAME,
        recipient_name=random.choice(RECIPIENT_NAMES),
        recipient_phone=f"+3361998{random.randint(1000, 9999)}",
        address=address,
        lat=location.position.lat,
        lon=location.position.lon,
        access_notes=random.choice(ACCESS_NOTES),
        handover_code=DEMO_HANDOVER_CODE,
        tracking_token=secrets.token_urlsafe(16),
        deliverer=deliverer,
        on_route_id=on_route_id,
        created_at=event_times[EventType.PUBLISHED],
        booked_at=event_times.get(EventType.BOOKED),
        collected_at=event_times.get(EventType.COLLECTED),
        delivered_at=event_times.get(EventType.DELIVERED),
        ended_at=event_times[last_event] if last_event in FINAL_EVENTS else None,
    )
    _create_events(delivery, event_times)
    if deliverer and delivery.delivered_at:
        WalletTransaction.objects.create(
            user=deliverer,
            type=TransactionType.TIP,
            status=TransactionStatus.AVAILABLE,
            amount_cents=delivery.tip_cents,
            delivery=delivery,
            created_at=delivery.delivered_at,
        )
    return delivery


def _list_nearest_drop_offs(store: Store) -> list[tuple[str, Location]]:
    drop_offs = [
        (address, resolve_location(postal_code=postal_code, town=town, lat=lat, lon=lon))
        for address, postal_code, town, lat, lon in DROP_OFFS
    ]
    drop_offs.sort(key=lambda row: measure_great_circle_km(store.position, row[1].position))
    return drop_offs[:7]


def _schedule_events(status: DeliveryStatus, window_start: datetime) -> dict[EventType, datetime]:
    """Return a time for each event up to `status`, in order and in the past."""
    event_types = EVENTS_BY_STATUS[status]
    return {
        event_type: min(
            window_start + timedelta(minutes=MINUTES_AFTER_WINDOW_START[event_type]),
            timezone.now() - timedelta(minutes=9) * (len(event_types) - index),
        )
        for index, event_type in enumerate(event_types)
    }


def _create_events(delivery: Delivery, event_times: dict[EventType, datetime]) -> None:
    staff = User.objects.filter(staff_member__store=delivery.store).first()
    actors = {**dict.fromkeys(DELIVERER_EVENTS, delivery.deliverer), EventType.EXPIRED: None}
    DeliveryEvent.objects.bulk_create(
        DeliveryEvent(
            delivery=delivery, type=event_type, actor=actors.get(event_type, staff), created_at=time
        )
        for event_type, time in event_times.items()
    )

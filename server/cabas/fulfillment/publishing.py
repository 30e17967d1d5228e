"""A store publishes its orders and changes those that are still open."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from django.db import IntegrityError, transaction
from django.utils import timezone

from cabas.accounts.models import User
from cabas.deliveries.locks import lock_delivery
from cabas.deliveries.models import Delivery, DeliveryEvent, EventType
from cabas.deliveries.transitions import apply_transition, publish_delivery_change
from cabas.fulfillment.credentials import generate_handover_code, generate_tracking_token
from cabas.fulfillment.deadlines import UNBOOKED_WARNING_NOTICE
from cabas.fulfillment.errors import OrderRefTakenError, TipNotHigherError
from cabas.fulfillment.order_details import OrderDetails
from cabas.fulfillment.recipient_sms import PUBLISHED_SMS, WINDOW_CHANGED_SMS, send_recipient_sms
from cabas.stores.models import Store


def publish_delivery(*, store: Store, actor: User, details: OrderDetails) -> Delivery:
    [delivery] = publish_deliveries(store=store, actor=actor, details_list=[details])
    return delivery


@transaction.atomic
def publish_deliveries(
    *, store: Store, actor: User, details_list: Sequence[OrderDetails]
) -> list[Delivery]:
    """Publish all of `details_list` or none, in a fixed number of queries."""
    deliveries = [
        Delivery(
            store=store,
            handover_code=generate_handover_code(),
            tracking_token=generate_tracking_token(),
            **vars(details),
        )
        for details in details_list
    ]
    with _refuse_duplicate_order_ref():
        Delivery.objects.bulk_create(deliveries)
    DeliveryEvent.objects.bulk_create(
        DeliveryEvent(delivery=delivery, type=EventType.PUBLISHED, actor=actor)
        for delivery in deliveries
    )
    send_recipient_sms(deliveries=deliveries, template=PUBLISHED_SMS)
    publish_delivery_change(store_id=store.id)
    return deliveries


@transaction.atomic
def republish_delivery(*, delivery: Delivery, actor: User, details: OrderDetails) -> Delivery:
    """Publish and return the one replacement of the ended `delivery`."""
    delivery = lock_delivery(delivery.id)
    apply_transition(delivery=delivery, event_type=EventType.REPUBLISHED, actor=actor)
    return publish_delivery(store=delivery.store, actor=actor, details=details)


@transaction.atomic
def edit_delivery(*, delivery: Delivery, actor: User, details: OrderDetails) -> Delivery:
    delivery = lock_delivery(delivery.id)
    is_new_phone = details.recipient_phone != delivery.recipient_phone
    is_new_window = (
        details.window_start != delivery.window_start or details.window_end != delivery.window_end
    )
    changes = dict(vars(details))
    if is_new_phone:
        changes["handover_code"] = generate_handover_code(previous_code=delivery.handover_code)
        changes["tracking_token"] = generate_tracking_token()
    if details.window_start > timezone.now() + UNBOOKED_WARNING_NOTICE:
        changes["unbooked_warned_at"] = None
    with _refuse_duplicate_order_ref():
        apply_transition(delivery=delivery, event_type=EventType.EDITED, actor=actor, **changes)

    if is_new_phone:
        send_recipient_sms(deliveries=[delivery], template=PUBLISHED_SMS)
    elif is_new_window:
        send_recipient_sms(deliveries=[delivery], template=WINDOW_CHANGED_SMS)
    return delivery


@transaction.atomic
def raise_tip(*, delivery: Delivery, actor: User, tip_cents: int) -> Delivery:
    delivery = lock_delivery(delivery.id)
    if tip_cents <= delivery.tip_cents:
        raise TipNotHigherError
    apply_transition(
        delivery=delivery, event_type=EventType.TIP_RAISED, actor=actor, tip_cents=tip_cents
    )
    return delivery


@contextmanager
def _refuse_duplicate_order_ref() -> Iterator[None]:
    try:
        yield
    except IntegrityError as error:
        if "delivery_order_ref_unique" in str(error):
            raise OrderRefTakenError from error
        raise

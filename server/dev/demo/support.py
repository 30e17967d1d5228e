from datetime import timedelta
from io import BytesIO

from django.core.files.base import ContentFile
from django.db.models import F
from PIL import Image, ImageDraw, ImageFilter

from cabas.accounts.models import User
from cabas.deliveries.models import MAX_WRONG_CODE_COUNT, DeliveryEvent, DeliveryStatus, EventType
from cabas.notifications.models import Notification
from cabas.support.models import Thread, ThreadReason
from cabas.support.services import (
    MessageContent,
    mark_read_by_agents,
    mark_read_by_user,
    open_thread,
    resolve_thread,
    send_agent_message,
    send_user_message,
)
from dev.demo.accounts import get_demo_user

MESSAGE_INTERVAL = timedelta(minutes=1)


def load_demo_support() -> None:
    agent = get_demo_user("nora")
    _load_damage_report(agent)
    _load_locked_handover()
    _load_store_question()
    _load_resolved_question(agent)


def _load_damage_report(agent: User) -> None:
    camille = get_demo_user("camille")
    delivery = camille.deliveries.filter(status=DeliveryStatus.COLLECTED).earliest("created_at")
    thread = open_thread(user=camille, delivery=delivery, reason=ThreadReason.DAMAGED_GOODS)
    text = "The box split and two eggs are broken. Should I still deliver?"
    question = send_user_message(user=camille, content=MessageContent(text, _draw_egg_box()))
    mark_read_by_agents(message=question)
    text = "Thanks for telling us. Yes, please go ahead: your tip stays the same."
    send_agent_message(thread=thread, agent=agent, content=MessageContent(text))
    _backdate_thread(thread, timedelta(minutes=4))


def _load_locked_handover() -> None:
    jade = get_demo_user("jade")
    delivery = jade.deliveries.filter(status=DeliveryStatus.COLLECTED).earliest("created_at")
    delivery.wrong_code_count = MAX_WRONG_CODE_COUNT
    delivery.save(update_fields=["wrong_code_count"])
    DeliveryEvent.objects.create(delivery=delivery, type=EventType.HANDOVER_LOCKED, actor=jade)
    thread = open_thread(user=jade, delivery=delivery, reason=ThreadReason.HANDOVER_LOCKED)
    text = "I am at the door, but she read me the code of an older order."
    send_user_message(user=jade, content=MessageContent(text))
    _backdate_thread(thread, timedelta(minutes=1))


def _load_store_question() -> None:
    text = "Hello, could you add a second account for our Saturday colleague?"
    message = send_user_message(user=get_demo_user("halles"), content=MessageContent(text))
    _backdate_thread(message.thread, timedelta(hours=2))


def _load_resolved_question(agent: User) -> None:
    text = "Can I withdraw to a Belgian account?"
    thread = send_user_message(user=get_demo_user("hugo"), content=MessageContent(text)).thread
    text = "Yes, any SEPA account works. Add its IBAN in your wallet."
    reply = send_agent_message(thread=thread, agent=agent, content=MessageContent(text))
    mark_read_by_user(message=reply)
    resolve_thread(thread=thread, agent=agent)
    _backdate_thread(thread, timedelta(days=2))


def _backdate_thread(thread: Thread, age: timedelta) -> None:
    for index, message in enumerate(thread.messages.order_by("-created_at")):
        message.created_at -= age + MESSAGE_INTERVAL * index
        message.save(update_fields=["created_at"])
    Thread.objects.filter(id=thread.id).update(updated_at=F("updated_at") - age)
    Notification.objects.filter(subject_id=thread.id).update(created_at=F("created_at") - age)


def _draw_egg_box() -> ContentFile[bytes]:
    image = Image.new("RGB", (960, 720), "#B98A5A")
    draw = ImageDraw.Draw(image)
    for y in range(0, 720, 144):
        draw.line((0, y, 960, y), fill="#A67848", width=6)
    draw.rounded_rectangle((132, 118, 852, 638), radius=56, fill="#8C6439")
    draw.rounded_rectangle((120, 100, 840, 620), radius=56, fill="#CFC8B8")
    for index in range(6):
        x, y = 260 + 220 * (index % 3), 240 + 240 * (index // 3)
        draw.circle((x, y), 102, fill="#B3AB98")
        if index in (2, 4):
            draw.ellipse((x - 92, y - 74, x + 98, y + 88), fill="#F8F1DC")
            draw.circle((x + 8, y + 6), 42, fill="#F5A623")
            draw.pieslice((x - 96, y - 100, x + 20, y + 10), 130, 330, fill="#E9BC8E")
        else:
            draw.ellipse((x - 72, y - 92, x + 72, y + 92), fill="#E9BC8E")
            draw.ellipse((x - 44, y - 62, x - 8, y - 12), fill="#F4D6B4")
    output = BytesIO()
    image.filter(ImageFilter.GaussianBlur(1.2)).save(output, "JPEG", quality=85)
    return ContentFile(output.getvalue(), name="photo.jpg")

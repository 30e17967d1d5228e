"""The text of system entries, rendered when read in the reader's language."""

from django.utils.translation import gettext_lazy as _

from cabas.accounts.models import Role, User
from cabas.support.models import ChatMessage, MessageKind, ThreadReason

USER_TEXT_BY_REASON = {
    ThreadReason.RECIPIENT_ABSENT: _("You reported that the recipient is absent"),
    ThreadReason.DAMAGED_GOODS: _("You reported damaged goods"),
    ThreadReason.STORE_CLOSED: _("You reported that the store is closed"),
    ThreadReason.HANDOVER_LOCKED: _("The handover is locked after 5 wrong codes"),
    ThreadReason.DELIVERY_OVERDUE: _("Your delivery is running late. Is everything all right?"),
}

AGENT_TEXT_BY_REASON = {
    ThreadReason.RECIPIENT_ABSENT: _("Recipient reported absent"),
    ThreadReason.DAMAGED_GOODS: _("Damaged goods reported"),
    ThreadReason.STORE_CLOSED: _("Store reported closed"),
    ThreadReason.HANDOVER_LOCKED: _("Handover locked after 5 wrong codes"),
    ThreadReason.DELIVERY_OVERDUE: _("Not delivered 30 minutes after the window"),
}

RESOLUTION_TEXT = _("Marked as resolved")


def render_message_text(*, message: ChatMessage, reader: User) -> str:
    if message.kind == MessageKind.RESOLUTION:
        return str(RESOLUTION_TEXT)
    if message.kind == MessageKind.REPORT:
        texts = AGENT_TEXT_BY_REASON if reader.role == Role.AGENT else USER_TEXT_BY_REASON
        return str(texts[ThreadReason(message.reason)])
    return message.text

from django.contrib import admin

from cabas.core.admin import ReadOnlyAdmin
from cabas.core.money import format_cents
from cabas.support.models import AgentAction, FaqEntry


@admin.register(FaqEntry)
class FaqEntryAdmin(admin.ModelAdmin[FaqEntry]):
    list_display = ("question_en", "question_fr", "audience", "order")
    list_editable = ("order",)
    list_filter = ("audience",)
    search_fields = ("question_en", "answer_en", "question_fr", "answer_fr")


@admin.register(AgentAction)
class AgentActionAdmin(ReadOnlyAdmin[AgentAction]):
    list_display = ("created_at", "agent", "type", "user", "delivery", "format_amount", "reason")
    fields = readonly_fields = list_display
    list_filter = ("type", ("agent", admin.RelatedOnlyFieldListFilter), "created_at")
    list_select_related = ("agent", "user", "delivery")
    search_fields = ("=user__email", "=delivery__order_ref")
    ordering = ("-created_at",)

    @admin.display(description="amount")
    def format_amount(self, action: AgentAction) -> str | None:
        return None if action.amount_cents is None else format_cents(action.amount_cents)

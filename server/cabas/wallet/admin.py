from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from django.contrib import admin, messages
from django.contrib.admin.helpers import ACTION_CHECKBOX_NAME
from django.db.models import Count, Q, QuerySet, Sum
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html
from django.utils.http import content_disposition_header

from cabas.accounts.models import User
from cabas.core.admin import ReadOnlyAdmin, RecordModel
from cabas.core.money import format_cents
from cabas.wallet.errors import NothingToExportError
from cabas.wallet.gateway import PayoutResult
from cabas.wallet.models import PayoutBatch, TransactionStatus, UnclaimedPayout, Withdrawal
from cabas.wallet.payouts import MAX_BATCH_SIZE, create_payout_batch, settle_withdrawal
from cabas.wallet.selectors import list_unclaimed_payouts, list_unexported_withdrawals


class FinancialRecordAdmin(ReadOnlyAdmin[RecordModel]):
    def render_confirmation(
        self, request: HttpRequest, template_name: str, **context: Any
    ) -> TemplateResponse:
        context = {**self.admin_site.each_context(request), "opts": self.opts, **context}
        return TemplateResponse(request, f"admin/wallet/{template_name}", context)


@admin.register(PayoutBatch)
class PayoutBatchAdmin(FinancialRecordAdmin[PayoutBatch]):
    list_display = ("created_at", "created_by", "total", "withdrawal_link", "file_link")
    fields = list_display
    ordering = ("-created_at",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[PayoutBatch]:
        pending_count = Count("withdrawals", filter=Q(withdrawals__settled_at=None))
        return super().get_queryset(request).defer("document").annotate(pending_count=pending_count)

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.download_file)
        return [path("<uuid:batch_id>/file/", view, name="wallet_batch_file"), *super().get_urls()]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return True

    def add_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if request.method == "POST":
            return self._create_batch(request)
        waiting = list_unexported_withdrawals().aggregate(
            count=Count("pk"), debited_cents=Sum("transaction__amount_cents", default=0)
        )
        return self.render_confirmation(
            request,
            "create_batch.html",
            title="Create a payout batch",
            waiting_count=waiting["count"],
            waiting_total=format_cents(-waiting["debited_cents"]),
            max_batch_size=MAX_BATCH_SIZE,
        )

    def _create_batch(self, request: HttpRequest) -> HttpResponse:
        assert isinstance(request.user, User)
        try:
            batch = create_payout_batch(operator=request.user)
        except NothingToExportError as error:
            self.message_user(request, error.message, messages.WARNING)
            return redirect("admin:wallet_payoutbatch_changelist")
        self.log_addition(request, batch, "Created the batch.")
        self.message_user(request, "Download the file and upload it to your bank, once.")
        return redirect("admin:wallet_payoutbatch_change", batch.id)

    def download_file(self, request: HttpRequest, batch_id: UUID) -> HttpResponse:
        batch = get_object_or_404(PayoutBatch, id=batch_id)
        self.log_change(request, batch, "Downloaded the file.")
        disposition = content_disposition_header(True, f"cabas-payouts-{batch}.xml")
        return HttpResponse(
            batch.document,
            content_type="application/xml",
            headers={"Content-Disposition": disposition},
        )

    @admin.display(description="Total", ordering="total_cents")
    def total(self, batch: PayoutBatch) -> str:
        return format_cents(batch.total_cents)

    @admin.display(description="Withdrawals")
    def withdrawal_link(self, batch: Any) -> str:
        return format_html(
            '<a href="{}?batch={}">{} ({} pending)</a>',
            reverse("admin:wallet_withdrawal_changelist"),
            batch.id,
            batch.withdrawal_count,
            batch.pending_count,
        )

    @admin.display(description="File")
    def file_link(self, batch: PayoutBatch) -> str:
        url = reverse("admin:wallet_batch_file", args=[batch.id])
        return format_html('<a href="{}">Download</a>', url)


class BaseWithdrawalAdmin(FinancialRecordAdmin[Withdrawal]):
    list_display = (
        "reference", "amount", "status", "holder_name", "masked_iban", "requested_at", "settled_at",
    )  # fmt: skip
    fields = (*list_display, "batch")
    list_select_related = ("transaction",)
    sortable_by = ("requested_at", "amount", "settled_at")
    ordering = ("-transaction__created_at",)
    search_fields: ClassVar[tuple[str, ...]] = ("transaction__user__email",)
    search_help_text = "The reference on the bank's report, or the deliverer's e-mail."

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Withdrawal], search_term: str
    ) -> tuple[QuerySet[Withdrawal], bool]:
        try:
            return queryset.filter(pk=UUID(search_term.strip())), False
        except ValueError:
            return super().get_search_results(request, queryset, search_term)

    @admin.display(description="Requested at", ordering="transaction__created_at")
    def requested_at(self, withdrawal: Withdrawal) -> datetime:
        return withdrawal.transaction.created_at

    @admin.display(description="Amount", ordering="-transaction__amount_cents")
    def amount(self, withdrawal: Withdrawal) -> str:
        return format_cents(withdrawal.amount_cents)

    @admin.display(description="Status")
    def status(self, withdrawal: Withdrawal) -> str:
        if withdrawal.batch_id is None:
            return "Waiting for a batch"
        return withdrawal.transaction.get_status_display()


@admin.register(Withdrawal)
class WithdrawalAdmin(BaseWithdrawalAdmin):
    list_filter = ("transaction__status",)
    actions = ("record_paid", "record_failed")

    @admin.action(description="Record as paid by the bank")
    def record_paid(
        self, request: HttpRequest, queryset: QuerySet[Withdrawal]
    ) -> HttpResponse | None:
        return self._record_result(request, queryset, TransactionStatus.PAID)

    @admin.action(description="Record as failed, and refund")
    def record_failed(
        self, request: HttpRequest, queryset: QuerySet[Withdrawal]
    ) -> HttpResponse | None:
        return self._record_result(request, queryset, TransactionStatus.FAILED)

    def _record_result(
        self, request: HttpRequest, queryset: QuerySet[Withdrawal], result: PayoutResult
    ) -> HttpResponse | None:
        withdrawals = list(queryset)
        if "confirmed_ids" not in request.POST:
            return self.render_confirmation(
                request,
                "record_result.html",
                title=f"Record withdrawals as {result}",
                rows=[(withdrawal, self.amount(withdrawal)) for withdrawal in withdrawals],
                selected_ids=request.POST.getlist(ACTION_CHECKBOX_NAME),
                # "Select all" can match more rows by the time the operator confirms.
                confirmed_ids=",".join(withdrawal.reference for withdrawal in withdrawals),
            )

        confirmed_ids = set(request.POST["confirmed_ids"].split(","))
        recorded_count = 0
        for withdrawal in withdrawals:
            if withdrawal.reference in confirmed_ids and settle_withdrawal(
                withdrawal_id=withdrawal.pk, result=result
            ):
                self.log_change(request, withdrawal, f"Recorded as {result}.")
                recorded_count += 1
        self.message_user(request, f"Recorded as {result}: {recorded_count}.")
        if skipped_count := len(confirmed_ids) - recorded_count:
            message = f"Already recorded, or not in a batch yet: {skipped_count}."
            self.message_user(request, message, messages.WARNING)
        return None


@admin.register(UnclaimedPayout)
class UnclaimedPayoutAdmin(BaseWithdrawalAdmin):
    """Money that is still owed to people who have deleted their account."""

    def get_queryset(self, request: HttpRequest) -> QuerySet[Withdrawal]:
        return super().get_queryset(request).filter(pk__in=list_unclaimed_payouts())

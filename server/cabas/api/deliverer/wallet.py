from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.common.account_serializers import PasswordField
from cabas.api.schema import IDEMPOTENCY_KEY_PARAMETER
from cabas.api.views import DelivererView
from cabas.wallet.bank_accounts import save_bank_account
from cabas.wallet.fields import HolderNameField, IbanField
from cabas.wallet.models import (
    BankAccount,
    TransactionStatus,
    TransactionType,
    WalletTransaction,
    Withdrawal,
)
from cabas.wallet.selectors import Wallet, get_wallet, list_transactions
from cabas.wallet.withdrawals import request_withdrawal


class BankAccountSerializer(serializers.Serializer[BankAccount]):
    masked_iban = serializers.CharField()
    holder_name = serializers.CharField()
    verified_at = serializers.DateTimeField(allow_null=True)


class WalletSerializer(serializers.Serializer[Wallet]):
    balance_cents = serializers.IntegerField()
    pending_tips_cents = serializers.IntegerField()
    pending_tip_count = serializers.IntegerField()
    bank_account = BankAccountSerializer(allow_null=True)


class PayoutSerializer(serializers.Serializer[Withdrawal]):
    masked_iban = serializers.CharField()
    sent_at = serializers.DateTimeField(source="transaction.sent_at", allow_null=True)
    settled_at = serializers.DateTimeField(allow_null=True)


class WalletTransactionSerializer(serializers.Serializer[WalletTransaction]):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(TransactionType.choices)
    status = serializers.ChoiceField(TransactionStatus.choices)
    amount_cents = serializers.IntegerField(help_text="Negative for a debit.")
    created_at = serializers.DateTimeField()
    delivery_id = serializers.UUIDField(allow_null=True)
    store_name = serializers.CharField(allow_null=True)
    referred_name = serializers.CharField(
        allow_null=True, help_text="The friend whose first delivery earned this bonus."
    )
    reason = serializers.CharField(help_text="The agent's reason for an adjustment.")
    payout = PayoutSerializer(source="withdrawal", allow_null=True)


class SaveBankAccountSerializer(serializers.Serializer[None]):
    iban = IbanField()
    holder_name = HolderNameField()
    password = PasswordField(required=False, allow_blank=True)


class WithdrawalSerializer(serializers.Serializer[None]):
    amount_cents = serializers.IntegerField(min_value=1)


class WalletView(DelivererView):
    @extend_schema(responses=WalletSerializer)
    def get(self, request: Request) -> Response:
        return Response(WalletSerializer(get_wallet(user=self.user)).data)


class TransactionListView(DelivererView):
    @extend_schema(
        operation_id="wallet_transactions_list", responses=WalletTransactionSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """Newest first."""
        return self.respond_with_page(
            list_transactions(user=self.user), WalletTransactionSerializer
        )


class TransactionView(DelivererView):
    @extend_schema(responses=WalletTransactionSerializer)
    def get(self, request: Request, transaction_id: UUID) -> Response:
        row = list_transactions(user=self.user).get(id=transaction_id)
        return Response(WalletTransactionSerializer(row).data)


class BankAccountView(DelivererView):
    @extend_schema(request=SaveBankAccountSerializer, responses=BankAccountSerializer)
    def put(self, request: Request) -> Response:
        """Add the bank account, or replace it, which needs `password`."""
        details = self.validate_body(SaveBankAccountSerializer)
        return Response(BankAccountSerializer(save_bank_account(user=self.user, **details)).data)


class WithdrawalListView(DelivererView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=WithdrawalSerializer,
        responses={status.HTTP_201_CREATED: WalletTransactionSerializer},
    )
    def post(self, request: Request) -> Response:
        amount_cents = self.validate_body(WithdrawalSerializer)["amount_cents"]
        rows = list_transactions(user=self.user)
        debit = self.create_once(
            rows, lambda: request_withdrawal(user=self.user, amount_cents=amount_cents)
        )
        serializer = WalletTransactionSerializer(rows.get(id=debit.id))
        return Response(serializer.data, status=status.HTTP_201_CREATED)


urlpatterns = [
    path("wallet", WalletView.as_view()),
    path("wallet/bank-account", BankAccountView.as_view()),
    path("wallet/transactions", TransactionListView.as_view()),
    path("wallet/transactions/<uuid:transaction_id>", TransactionView.as_view()),
    path("wallet/withdrawals", WithdrawalListView.as_view()),
]

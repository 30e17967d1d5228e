"""Creates the state that the public API cannot. The callers are in e2e/support."""

from functools import cache
from typing import Any, cast
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.utils.module_loading import import_string
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.accounts.models import User, UserStatus, VerifiedPhone
from cabas.accounts.phones import hash_phone
from cabas.accounts.tokens import issue_token
from cabas.api.views import PublicView
from cabas.deliveries.models import Delivery
from cabas.geography.towns import Town
from cabas.stores.models import StaffMember, Store
from dev.e2e.areas import allocate_town_pair


@cache
def _hash_password(password: str) -> str:
    return make_password(password)


def _get_fields(request: Request) -> dict[str, Any]:
    return cast(dict[str, Any], request.data)


def _serialize_town(town: Town) -> dict[str, Any]:
    return {"postal_code": town.postal_codes[0], "town": town.name, **town.centre._asdict()}


class AreasView(PublicView):
    def post(self, request: Request) -> Response:
        towns = allocate_town_pair()
        return Response(
            {
                "centre": _serialize_town(towns.store_town),
                "drop_off": _serialize_town(towns.drop_off_town),
            }
        )


class StoresView(PublicView):
    def post(self, request: Request) -> Response:
        return Response({"id": str(Store.objects.create(**_get_fields(request)).id)})


class UsersView(PublicView):
    def post(self, request: Request) -> Response:
        fields = {"status": UserStatus.ACTIVE, **_get_fields(request)}
        store_id = fields.pop("store_id", None)
        fields["password"] = _hash_password(fields["password"])
        user = User.objects.create(**fields)
        if store_id:
            StaffMember.objects.create(user=user, store_id=store_id)
        if user.phone and user.status != UserStatus.PENDING_PHONE:
            VerifiedPhone.objects.create(user=user, phone_hash=hash_phone(user.phone))
        return Response(
            {
                "id": str(user.id),
                "referral_code": user.referral_code,
                "token": issue_token(user=user),
            }
        )


class DeliveryWindowView(PublicView):
    def put(self, request: Request, delivery_id: UUID) -> Response:
        Delivery.objects.filter(id=delivery_id).update(**_get_fields(request))
        return Response(status=204)


class TaskView(PublicView):
    def post(self, request: Request, task_name: str) -> Response:
        import_string(task_name)()
        return Response(status=204)

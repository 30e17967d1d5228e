import pytest

from cabas.accounts.models import Role, User
from cabas.geography.locations import locate_postal_code
from cabas.stores.models import Store
from tests.accounts.factories import PASSWORD, UserFactory
from tests.stores.factories import StoreFactory

STORE_FORM = {
    "name": "Cave des Halles",
    "category": "independent",
    "language": "fr",
    "address": "3 rue des Halles",
    "postal_code": "44700",
    "time_zone": "Europe/Paris",
}
USER_FORM = {"email": "Sam@Example.com", "first_name": "Sam", "language": "fr", "status": "active"}


@pytest.fixture
def operator_client(db, client):
    operator = UserFactory(role=Role.OPERATOR)
    client.post("/admin/login/", {"username": operator.email, "password": PASSWORD})
    return client


def add_store(client, **overrides):
    return client.post("/admin/stores/store/add/", {**STORE_FORM, **overrides})


def add_staff(client, store, **overrides):
    body = {**USER_FORM, "store": store.id, **overrides}
    return client.post("/admin/stores/staffaccount/add/", body)


def edit_staff(client, staff, **overrides):
    body = {**USER_FORM, "store": staff.staff_member.store_id, **overrides}
    return client.post(f"/admin/stores/staffaccount/{staff.id}/change/", body)


def get_form_errors(response):
    return list(response.context["adminform"].form.errors)


@pytest.mark.parametrize("page", ["stores/store", "stores/staffaccount", "accounts/agent"])
def test_admin_list_renders(operator_client, staff, agent, page):
    assert operator_client.get(f"/admin/{page}/").status_code == 200


def test_admin_refuses_an_agent(client, agent):
    client.post("/admin/login/", {"username": agent.email, "password": PASSWORD})

    assert client.get("/admin/stores/store/").status_code == 302


def test_add_store_takes_the_town_and_position_from_the_postal_code(operator_client):
    add_store(operator_client)

    store = Store.objects.get()
    assert (store.town, store.position) == ("Orvault", locate_postal_code("44700"))


def test_add_store_keeps_a_corrected_position(operator_client):
    add_store(operator_client, lat=47.26, lon=-1.6)

    assert Store.objects.get().position == (47.26, -1.6)


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"postal_code": "00000"}, "postal_code"),
        ({"postal_code": ""}, "postal_code"),
        ({"town": "Marseille"}, "town"),
        ({"lat": 48.85, "lon": 2.35}, "lat"),
        ({"time_zone": "Europe/Nantes"}, "time_zone"),
    ],
)
def test_add_store_names_the_field_when_the_location_is_invalid(operator_client, overrides, field):
    assert get_form_errors(add_store(operator_client, **overrides)) == [field]
    assert not Store.objects.exists()


def test_add_staff_creates_a_member_of_the_store(operator_client, store):
    add_staff(operator_client, store)

    user = store.staff_members.get().user
    assert (user.email, user.role) == ("sam@example.com", Role.RETAILER_STAFF)


def test_add_staff_mails_a_link_in_their_language(
    operator_client, store, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        add_staff(operator_client, store)

    [mail] = mailoutbox
    assert (mail.to, mail.subject) == (["sam@example.com"], "Choisissez votre mot de passe Cabas")


def test_add_staff_refuses_the_email_of_a_deliverer(operator_client, store, deliverer):
    assert get_form_errors(add_staff(operator_client, store, email=deliverer.email)) == ["email"]
    assert not store.staff_members.exists()


def test_edit_staff_moves_them_to_another_store(operator_client, staff):
    other_store = StoreFactory()

    edit_staff(operator_client, staff, store=other_store.id)

    assert other_store.staff_members.get().user == staff


def test_edit_staff_revokes_their_sessions_when_suspended(operator_client, staff, staff_client):
    edit_staff(operator_client, staff, status="suspended")

    assert staff_client.get("/account").status_code == 401


def test_add_agent_creates_an_agent_without_a_password(operator_client):
    operator_client.post("/admin/accounts/agent/add/", USER_FORM)

    assert not User.objects.get(role=Role.AGENT).has_usable_password()

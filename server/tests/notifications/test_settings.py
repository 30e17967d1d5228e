from cabas.notifications.models import MutedCategory

SETTINGS_PATH = "/notifications/settings"
ALL_ENABLED = {"deliveries": True, "routes": True, "wallet": True, "rewards": True, "support": True}


def patch_settings(client, **changes):
    return client.patch(SETTINGS_PATH, changes, format="json")


def test_settings_enable_every_category_by_default(deliverer_client):
    assert deliverer_client.get(SETTINGS_PATH).json() == ALL_ENABLED


def test_patch_changes_only_the_named_category(deliverer_client):
    patch_settings(deliverer_client, routes=False)

    response = patch_settings(deliverer_client, wallet=False)

    assert response.json() == {**ALL_ENABLED, "routes": False, "wallet": False}


def test_patch_enables_a_muted_category(deliverer_client):
    patch_settings(deliverer_client, routes=False)

    assert patch_settings(deliverer_client, routes=True).json() == ALL_ENABLED


def test_patch_does_not_mute_security(deliverer_client):
    patch_settings(deliverer_client, security=False)

    assert not MutedCategory.objects.exists()


def test_patch_returns_422_when_a_value_is_not_boolean(deliverer_client):
    response = patch_settings(deliverer_client, wallet=False, routes="sometimes")

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["routes"]
    assert not MutedCategory.objects.exists()

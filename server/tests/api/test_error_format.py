import pytest

from cabas.api.exceptions import flatten_field_errors


def post_raw_json(client, body):
    return client.post("/auth/login", body, content_type="application/json")


@pytest.mark.parametrize("body", ["{", "[" * 600 + "]" * 600, "[" * 30_000, '{"email": NaN}', "[]"])
def test_unusable_json_returns_422(anonymous_client, body):
    assert post_raw_json(anonymous_client, body).status_code == 422


def test_oversized_body_returns_413(anonymous_client):
    response = post_raw_json(anonymous_client, "0" * 20_000_000)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_field_errors_use_camel_case_names(anonymous_client):
    response = anonymous_client.post("/auth/signup", {})

    assert "firstName" in response.json()["fieldErrors"]


def test_nested_field_errors_get_dotted_paths():
    detail = {"start": {"postal_code": ["Required."]}, "days": {0: ["Too large."]}}

    assert dict(flatten_field_errors(detail)) == {
        "start.postal_code": ["Required."],
        "days.0": ["Too large."],
    }


def test_unknown_path_returns_the_error_format(anonymous_client):
    response = anonymous_client.get("/deliveries/not-a-uuid")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unsupported_method_returns_the_error_format(anonymous_client):
    assert anonymous_client.get("/auth/login").json().keys() == {"code", "message"}


def test_message_follows_accept_language(anonymous_client):
    response = anonymous_client.get("/account", headers={"Accept-Language": "fr-FR"})

    assert response.json() == {"code": "not_authenticated", "message": "Veuillez vous reconnecter."}


def test_cursor_with_an_invalid_position_returns_422(deliverer_client):
    response = deliverer_client.get("/notifications", {"cursor": "cD1ub3QtYS1kYXRl"})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["cursor"])


def test_cursor_with_a_null_character_returns_422(staff_client):
    response = staff_client.get(
        "/store/deliveries", {"segment": "to_prepare", "cursor": "cD0lMDA="}
    )

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["cursor"])


def test_responses_are_not_cacheable(deliverer_client):
    assert deliverer_client.get("/account")["Cache-Control"] == "no-store"


@pytest.mark.parametrize("body", ["[]", "null", "7"])
def test_json_other_than_an_object_returns_422_with_an_idempotency_key(staff_client, body):
    response = staff_client.post(
        "/store/deliveries", body, content_type="application/json", headers={"Idempotency-Key": "1"}
    )

    assert (response.status_code, response.json()["code"]) == (422, "malformed_body")


def test_choice_with_a_lone_surrogate_returns_422(deliverer_client):
    body = r'{"language": "\ud83d"}'

    response = deliverer_client.patch("/account", body, content_type="application/json")

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["language"])

def test_admin_is_in_english_for_a_french_browser(anonymous_client):
    response = anonymous_client.get("/admin/login/", headers={"Accept-Language": "fr-FR"})

    assert response["Content-Language"] == "en"

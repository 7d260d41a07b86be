from featherline.core.resources import get_settings


def test_guest_gets_the_page_with_a_link_to_account_deletion(client):
    response = client.get("/privacy")

    assert (response.status_code, response.mimetype) == (200, "text/html")
    assert 'href="/workspace/account"' in response.text


def test_contact_address_appears_only_when_configured(client, monkeypatch):
    assert "mailto:" not in client.get("/privacy").text

    monkeypatch.setattr(get_settings(), "contact_email", "privacy@example.com")

    assert 'href="mailto:privacy@example.com"' in client.get("/privacy").text

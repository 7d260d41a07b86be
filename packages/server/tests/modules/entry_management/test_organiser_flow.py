from tests.support.factories import UserFactory


def test_new_organiser_creates_an_event_a_category_and_an_approved_entry(client):
    user = UserFactory()
    event_body = {
        "name": "Spring Open",
        "venue": "Mill Lane Hall",
        "startDate": "2027-03-06",
        "endDate": "2027-03-07",
        "timeZone": "Europe/London",
    }
    category_body = {"name": "MS A", "discipline": "MS", "maxEntries": 16, "format": "knockout"}

    event = client.post("/organiser/events", json=event_body, user=user).json
    client.patch(f"/organiser/events/{event['id']}", json={"status": "registration_open"}, user=user)
    category = client.post(f"/organiser/events/{event['id']}/categories", json=category_body, user=user).json
    entry = client.post(
        f"/organiser/categories/{category['id']}/entries", json={"players": [{"name": "Tomas Berg"}]}, user=user
    ).json

    assert (entry["status"], len(entry["playerIds"])) == ("approved", 1)
    assert client.get(f"/events/{event['id']}").json["categories"][0]["entryCount"] == 1

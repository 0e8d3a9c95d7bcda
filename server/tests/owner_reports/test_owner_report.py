import pytest

from tests.support.agenda import create_agenda_item, create_call
from tests.support.records import create_client, create_property
from tests.support.sales import build_ad, create_signboard, send_move


@pytest.fixture
def record(api):
    return create_property(api)


def fetch_report(api, record, **query):
    return api.fetch(f"/properties/{record['id']}/owner-report", **query)


def test_calls_are_counted_by_result(api, record):
    for result in ("Interesado", "No atendió", "Interesado", None):
        create_call(api, propertyId=record["id"], result=result)
    create_call(api, propertyId=create_property(api)["id"])

    report = fetch_report(api, record)

    assert report["callCount"] == 4
    assert report["callResults"] == [
        {"result": "Interesado", "callCount": 2},
        {"result": "No atendió", "callCount": 1},
    ]


def test_only_completed_visits_are_listed_without_their_client(api, record):
    fields = {"propertyId": record["id"], "clientId": create_client(api)["id"], "notes": "Privado"}
    create_agenda_item(api, **fields, done=True, outcome="undecided", feedback="Ruidoso")
    create_agenda_item(api, **fields)
    create_agenda_item(api, **fields, done=True, type="meeting")

    assert fetch_report(api, record)["visits"] == [
        {"start": "2025-03-10T13:30:00Z", "outcome": "undecided", "feedback": "Ruidoso"}
    ]


def test_count_includes_the_visits_that_do_not_fit(api, record):
    for _ in range(8):
        create_agenda_item(api, propertyId=record["id"], done=True)

    report = fetch_report(api, record)

    assert (report["visitCount"], len(report["visits"])) == (8, 6)


def test_started_ads_are_listed_without_their_cost(api, record):
    api.create("/ads", build_ad(record["id"]))
    api.create("/ads", build_ad(record["id"], start="2025-04-01"))

    assert fetch_report(api, record)["ads"] == [
        {"medium": "Zonaprop", "start": "2025-03-01", "end": None}
    ]


def test_each_placement_of_a_signboard_has_its_period(api, record, clock):
    signboard = create_signboard(api)
    for destination in (record, None, record):
        send_move(api, signboard, destination)
        clock.advance(days=1)

    assert fetch_report(api, record)["signboards"] == [
        {"placedAt": "2025-03-12T15:00:00Z", "removedAt": None},
        {"placedAt": "2025-03-10T15:00:00Z", "removedAt": "2025-03-11T15:00:00Z"},
    ]


def test_date_limits_the_activity_but_not_the_price_history(api, record, clock):
    create_call(api, propertyId=record["id"])
    api.update(f"/properties/{record['id']}", {"price": 170_000})
    clock.advance(days=1)
    create_call(api, propertyId=record["id"])

    report = fetch_report(api, record, **{"from": "2025-03-11"})

    assert (report["from"], report["to"], report["callCount"]) == ("2025-03-11", "2025-03-11", 1)
    assert [(row["previousPrice"], row["price"]) for row in report["priceChanges"]] == [
        (185_000, 170_000)
    ]

"""Stock, clients, calls and the agenda, against literal figures."""

from tests.support.agenda import create_agenda_item, create_call
from tests.support.records import create_client, create_interest, create_property, set_statuses
from tests.support.reports import fetch_report, fetch_table


def list_first_column(api, report_id):
    return [row[0] for row in fetch_table(api, report_id)]


def create_lead(api, *stages, **fields):
    client = create_client(api, roles=["buyer"], **fields)
    for stage in stages:
        api.update(f"/clients/{client['id']}", {"stage": stage})
    return client


def test_price_per_m2_averages_listings_with_an_area_in_each_currency(api):
    create_property(api, zone="Núñez", price=100_000, coveredM2=50)
    create_property(api, zone="Núñez", price=300_000, coveredM2=100)
    create_property(api, zone="Núñez", price=90_000_000, currency="ARS", coveredM2=45)
    create_property(api, zone="Núñez", price=500_000)
    create_property(api, zone="Núñez", price=500_000, coveredM2=1e-300)

    assert fetch_table(api, "stock-price-per-m2-by-zone") == [
        ("Núñez", 2_000_000, 1, "ARS"),
        ("Núñez", 2_500, 2, "USD"),
    ]


def test_days_on_market_restart_on_relisting_but_not_after_a_reservation(api, clock):
    reserved, withdrawn = create_property(api, address="A 1"), create_property(api, address="B 2")
    clock.advance(days=40)
    set_statuses(api, reserved, "reserved", "available")
    set_statuses(api, withdrawn, "withdrawn", "available")
    clock.advance(days=10)

    assert [row[:2] for row in fetch_table(api, "stock-days-on-market")] == [
        ("A 1", 50),
        ("B 2", 10),
    ]


def test_stock_without_activity_omits_new_and_recently_called_properties(api, clock):
    create_property(api, address="A 1")
    called = create_property(api, address="B 2")
    clock.advance(days=31)
    create_call(api, propertyId=called["id"], phone="11 5555-0100")
    create_property(api, address="C 3")

    assert list_first_column(api, "stock-without-activity") == ["A 1"]


def test_price_reductions_omit_increases_and_changes_of_currency(api):
    path = f"/properties/{create_property(api, price=200_000)['id']}"
    for changes in ({"price": 180_000}, {"price": 190_000}, {"price": 100, "currency": "ARS"}):
        api.update(path, changes)

    assert fetch_table(api, "stock-price-reductions") == [
        ("Honduras 5540", -10, 200_000, 180_000, "2025-03-10", "USD")
    ]


def test_exits_count_each_way_out_of_the_market(api):
    set_statuses(api, create_property(api), "reserved", "sold")
    set_statuses(api, create_property(api), "withdrawn")
    set_statuses(api, create_property(api), "reserved")

    assert fetch_table(api, "stock-exits-by-month") == [("2025-03", 2, 1, 0, 1)]


def test_conversion_by_source_omits_owners(api):
    create_lead(api, "closed", leadSource="portal")
    create_lead(api, "lost", leadSource="portal")
    create_lead(api, leadSource="portal")
    create_client(api, roles=["owner"], leadSource="portal")

    assert fetch_table(api, "clients-conversion-by-source") == [("portal", 33.3, 3, 1, 1)]


def test_funnel_counts_a_lost_lead_up_to_its_furthest_stage(api):
    create_lead(api, "closed")
    create_lead(api, "visiting", "lost")
    create_lead(api, "contacted")
    create_lead(api)

    assert fetch_table(api, "clients-conversion-by-stage") == [
        ("new", 4, 25),
        ("contacted", 3, 33.3),
        ("visiting", 2, 50),
        ("negotiating", 1, 100),
        ("closed", 1, 100),
    ]
    assert fetch_report(api, "clients-conversion-by-stage")["headline"][0]["value"] == 25


def test_clients_not_contacted_shows_the_days_since_the_last_call(api, clock):
    forgotten, called = create_lead(api, name="Ana"), create_lead(api, name="Bruno")
    create_call(api, clientId=forgotten["id"])
    clock.advance(days=45)
    create_call(api, clientId=called["id"])

    assert [row[:2] for row in fetch_table(api, "clients-not-contacted")] == [("Ana", 45)]


def test_demand_without_stock_lists_active_interests_without_a_match(api):
    create_property(api, price=185_000)
    create_interest(api, maxPrice=200_000)
    create_interest(api, maxPrice=90_000, zones=["Boedo", "Almagro"])
    create_interest(api, maxPrice=50_000, active=False)

    assert fetch_table(api, "clients-demand-without-stock") == [
        ("Ana Núñez", 90_000, "sale", "Boedo, Almagro", "USD")
    ]


def test_demand_by_zone_counts_every_zone_of_an_interest(api):
    create_interest(api, zones=["Boedo", "Almagro"], types=["house", "apartment"])
    create_interest(api, zones=["Boedo"], operation="rent")

    assert fetch_table(api, "clients-demand-by-zone") == [("Boedo", 2, 1, 1), ("Almagro", 1, 1, 0)]


def test_calls_by_agent_separates_directions(api):
    client_id = create_client(api)["id"]
    for direction in ("in", "out", "out"):
        create_call(api, clientId=client_id, direction=direction)

    assert fetch_table(api, "calls-by-agent") == [("Lucía", 3, 1, 2)]


def test_follow_up_is_overdue_from_the_next_local_day(api, clock):
    client_id = create_client(api)["id"]
    for day in ("2025-03-11", "2025-03-13"):
        create_call(api, clientId=client_id, followUp=day)
    clock.set("2025-03-13T23:30:00-03:00")

    assert fetch_table(api, "calls-overdue-follow-ups") == [
        ("Ana Núñez", 2, None, "Lucía", "2025-03-11")
    ]


def test_visits_count_only_completed_ones(api):
    create_agenda_item(api)
    for outcome in ("interested", "undecided"):
        api.update(f"/agenda/{create_agenda_item(api)['id']}", {"done": True, "outcome": outcome})

    assert fetch_table(api, "calls-visits-by-month") == [("2025-03", 2, 50)]

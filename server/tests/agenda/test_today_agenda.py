from zoneinfo import ZoneInfo

from ochava.agenda.service import create_follow_up
from ochava.core.context import AgencyContext
from ochava.core.countries import Country
from tests.support.agenda import create_agenda_item, create_call


def test_today_lists_own_overdue_items_then_the_day(api):
    create_agenda_item(api, start="2025-03-10T16:00:00-03:00", notes="afternoon")
    create_agenda_item(api, start="2025-03-10T09:00:00-03:00", notes="morning", done=True)
    create_agenda_item(api, start="2025-03-08T10:00:00-03:00", notes="overdue")
    create_agenda_item(api, start="2025-03-08T10:00:00-03:00", notes="completed", done=True)
    create_agenda_item(api, start="2025-03-11T00:00:00-03:00", notes="tomorrow")
    create_agenda_item(api.add_member("agent"), notes="colleague")

    today = api.fetch("/today")

    assert [item["notes"] for item in today["agenda"]] == ["overdue", "morning", "afternoon"]
    assert today["overdueCount"] == 1


def test_follow_up_becomes_overdue_at_local_midnight(api, clock):
    create_call(api, followUp="2025-03-11")

    clock.set("2025-03-11T23:59:00-03:00")
    count_before = api.fetch("/today")["overdueCount"]
    clock.set("2025-03-12T00:00:00-03:00")

    assert (count_before, api.fetch("/today")["overdueCount"]) == (0, 1)


def test_follow_up_can_be_created_without_a_signed_in_member(api, server):
    def add_follow_up(session):
        time_zone = ZoneInfo(api.agency["timeZone"])
        now = server.clock()
        context = AgencyContext(session, api.agency["id"], Country.AR, time_zone, now, None)
        create_follow_up(
            context,
            member_id=api.member["id"],
            start=now,
            client_id=None,
            property_id=None,
            notes="Consulta",
        )

    server.http.portal.call(server.runtime.database.run_write, add_follow_up)

    [item] = api.fetch("/today")["agenda"]
    assert (item["type"], item["notes"]) == ("call", "Consulta")

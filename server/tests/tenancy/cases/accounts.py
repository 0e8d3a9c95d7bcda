from ochava.core.permissions import Permission
from tests.tenancy.case import PUBLIC, Case

CASES = {
    "GET /health": PUBLIC,
    "POST /auth/register": PUBLIC,
    "POST /auth/login": PUBLIC,
    "POST /auth/refresh": PUBLIC,
    "POST /auth/logout": PUBLIC,
    "GET /me": Case(),
    "GET /members": Case(),
    "POST /invites": Case(Permission.ADMINISTRATION, body={"role": "agent"}),
}


def create_records(api, marker):
    return {
        "member_id": api.member["id"],
        "agent_id": api.member["id"],
        "invite_id": api.create("/invites", {"role": "agent"})["id"],
    }

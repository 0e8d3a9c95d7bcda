from ochava.core.permissions import Permission
from tests.support.records import encode_image
from tests.tenancy.case import PUBLIC, Case

CASES = {
    "GET /health": PUBLIC,
    "POST /auth/register": PUBLIC,
    "POST /auth/login": PUBLIC,
    "POST /auth/refresh": PUBLIC,
    "POST /auth/logout": PUBLIC,
    "GET /me": Case(),
    "GET /members": Case(),
    "PATCH /me": Case(body={"name": "Lucía"}),
    "POST /me/password": Case(body={"currentPassword": "wrong", "newPassword": "new password"}),
    "POST /me/deletion": Case(body={"password": "wrong"}),
    "POST /auth/password-reset": PUBLIC,
    "POST /auth/password-reset/confirm": PUBLIC,
    "PATCH /members/{member_id}": Case(
        Permission.ADMINISTRATION, body={"successorId": "{agent_id}"}
    ),
    "POST /members/{member_id}/reset-code": Case(Permission.ADMINISTRATION),
    "GET /invites": Case(Permission.ADMINISTRATION),
    "POST /invites": Case(Permission.ADMINISTRATION, body={"role": "agent"}),
    "DELETE /invites/{invite_id}": Case(Permission.ADMINISTRATION),
    "PATCH /agency": Case(Permission.ADMINISTRATION, body={"phone": "11 5555-0000"}),
    "PUT /agency/logo": Case(Permission.ADMINISTRATION, files={"file": encode_image()}),
    "DELETE /agency/logo": Case(Permission.ADMINISTRATION),
    "GET /logos/{file_key}": PUBLIC,
}


def create_records(api, marker):
    return {
        "member_id": api.member["id"],
        "agent_id": api.member["id"],
        "invite_id": api.create("/invites", {"role": "agent"})["id"],
    }

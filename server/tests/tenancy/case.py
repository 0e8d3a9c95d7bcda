from dataclasses import dataclass, field

from ochava.core.permissions import Permission


@dataclass(frozen=True)
class Case:
    """A valid request to one route. "{client_id}" stands for the record of that name.

    Ids in the path and the query string are found from the OpenAPI file. `body` must hold a
    placeholder for every id field of the route's schema.
    """

    permission: Permission | None = Permission.RECORDS
    body: dict | None = None
    query: dict = field(default_factory=dict)
    # Path parameters that are not ids of records.
    path: dict = field(default_factory=dict)
    files: dict | None = None
    # For a route that skips unknown ids in its body instead of refusing them.
    ignores_unknown_ids: bool = False


# A route that takes no access token. Its own tests cover what it may reveal.
PUBLIC = Case(permission=None)

from tests.support.records import create_client


def test_compact_list_has_the_fields_of_every_filter(api):
    interest = {"operation": "rent", "types": ["house"], "currency": "ARS"}
    client = create_client(
        api, name="Ana", phones=["11 5555-0101"], roles=["tenant"], interests=[interest]
    )

    assert api.list_items("/clients/compact") == [
        {
            "id": client["id"],
            "name": "Ana",
            "phones": ["11 5555-0101"],
            "email": None,
            "roles": ["tenant"],
            "stage": "new",
            "agentId": api.member["id"],
            "interests": [
                {
                    "id": client["interests"][0]["id"],
                    "operation": "rent",
                    "types": ["house"],
                    "active": True,
                }
            ],
        }
    ]

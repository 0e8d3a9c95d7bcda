import json
from pathlib import Path

from ochava.properties.enums import Operation, PropertyStatus
from ochava.properties.transitions import get_allowed_statuses

VECTORS_PATH = Path(__file__).parents[3] / "test-vectors" / "status-transitions.json"


def test_transitions_equal_the_vectors_that_the_app_follows():
    transitions = [
        {
            "status": status,
            "operation": operation,
            "expected": get_allowed_statuses(status, operation),
        }
        for status in PropertyStatus
        for operation in Operation
    ]

    assert transitions == json.loads(VECTORS_PATH.read_text(encoding="utf-8"))

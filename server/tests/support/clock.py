from datetime import UTC, datetime, timedelta

# Monday, 12:00 in Buenos Aires.
START_TIME = datetime(2025, 3, 10, 15, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def reset(self):
        self.now = START_TIME

    def advance(self, **duration):
        self.now += timedelta(**duration)

    def set(self, timestamp):
        self.now = datetime.fromisoformat(timestamp)

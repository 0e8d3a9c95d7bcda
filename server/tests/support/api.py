"""An HTTP client that is signed in as one member."""

from uuid import uuid4

from ochava.accounts.sessions import ACCESS_TOKEN_LIFETIME

PASSWORD = "correct horse"


class Api:
    """`get`, `post`, `patch`, `put` and `delete` return the response; the others its JSON."""

    def __init__(self, server, session):
        self.server = server
        self.member = session["member"]
        self.agency = session["agency"]
        self._store_tokens(session)

    def _store_tokens(self, session):
        self._access_token = session["accessToken"]
        self.refresh_token = session["refreshToken"]
        self._expires_at = self.server.clock() + ACCESS_TOKEN_LIFETIME

    @property
    def access_token(self):
        """Signs in again when a test has moved the clock past the token's expiry."""
        if self.server.clock() >= self._expires_at:
            self._store_tokens(self.server.login(self.member["email"]).json())
        return self._access_token

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", **(headers or {})}
        return self.server.http.request(method, path, headers=headers, **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params or None)

    def post(self, path, body=None, **options):
        return self.request("POST", path, json=body, **options)

    def patch(self, path, body, **options):
        return self.request("PATCH", path, json=body, **options)

    def put(self, path, body, **options):
        return self.request("PUT", path, json=body, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)

    def fetch(self, path, **params):
        return read_success(self.get(path, **params))

    def list_items(self, path, **params):
        return self.fetch(path, **params)["items"]

    def create(self, path, body=None, **options):
        return read_success(self.post(path, body, **options))

    def update(self, path, body):
        return read_success(self.patch(path, body))

    def add_member(self, role):
        code = self.create("/invites", {"role": role})["code"]
        return Api(self.server, read_success(self.server.register(inviteCode=code)))


def generate_email():
    return f"{uuid4().hex}@example.com"


def read_success(response):
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json() if response.content else None


def get_error(response):
    return response.status_code, response.json().get("code")


def get_field_errors(response):
    assert response.status_code == 422, f"{response.status_code}: {response.text}"
    return {item["field"]: item["code"] for item in response.json()["fields"]}

"""A signed-in API client over Flask's test client."""

import re

EMAIL = "listener@example.com"
PASSWORD = "correct horse"


class Device:
    def __init__(self, app, session):
        self.token = session["token"]
        self.user_id = session["userId"]
        self.client = app.test_client()
        self.client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.token}"

    @classmethod
    def sign_up(cls, app, email=EMAIL):
        body = {"email": email, "password": PASSWORD}
        return cls(app, app.test_client().post("/auth/signup", json=body).json)

    @classmethod
    def log_in(cls, app, email=EMAIL):
        body = {"email": email, "password": PASSWORD}
        return cls(app, app.test_client().post("/auth/login", json=body).json)

    def put_positions(self, *positions):
        return self.client.put("/sync/positions", json=positions)

    def put_subscriptions(self, *subscriptions):
        return self.client.put("/sync/subscriptions", json=subscriptions)

    def pull(self, since=None):
        return self.client.get("/sync", query_string={"since": since}).json

    def is_signed_in(self):
        return self.client.get("/account").status_code == 200


def get_error(response):
    return response.status_code, response.json["code"]


def extract_code(subject):
    return re.search(r"\b\d{6}\b", subject).group()

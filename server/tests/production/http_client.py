import requests

from accounts.models import User
from dev.logins import PASSWORD

EMAIL = "lifter@example.test"

# Below the app's timeout of 15 s.
TIMEOUT_SECONDS = 10


class HttpClient:
    """Calls a production server as its TLS proxy would."""

    def __init__(self, base_url, token=None):
        self.base_url = base_url
        self.token = token

    def send_request(self, method, path, body=None):
        headers = {
            "X-Forwarded-Proto": "https",
            "Authorization": self.token and f"Bearer {self.token}",
        }
        return requests.request(
            method, self.base_url + path, json=body, headers=headers, timeout=TIMEOUT_SECONDS
        )


def sign_in(base_url, email, path="/auth/login"):
    response = HttpClient(base_url).send_request(
        "POST", path, {"email": email, "password": PASSWORD}
    )
    return HttpClient(base_url, response.json()["token"])


def sign_up_with_premium(base_url):
    client = sign_in(base_url, EMAIL, "/auth/signup")
    User.objects.get(email=EMAIL).purchases.create(transaction_id="order-1", plan="lifetime")
    return client

"""Fixed-window throttles. DRF's cache-backed counting is not atomic, so these count in rows."""

from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from accounts.models import ThrottleCounter, normalize_email


class DatabaseThrottle(SimpleRateThrottle):
    scope: str
    num_requests: int
    duration: int

    def get_rate(self) -> str:
        return settings.THROTTLE_RATES[self.scope]

    def allow_request(self, request: Request, view: APIView) -> bool:
        client_id = self.get_cache_key(request, view)
        if client_id is None:
            return True
        self.counter = self.increment_counter(client_id)
        return self.counter.request_count <= self.num_requests

    def wait(self) -> float:
        return (self.counter.expires_at - timezone.now()).total_seconds()

    @transaction.atomic
    def increment_counter(self, client_id: str) -> ThrottleCounter:
        # Hashed so that the table holds no address. `client_id` is not validated yet.
        key = salted_hmac(self.scope, client_id.encode(errors="replace"), algorithm="sha256")
        now = timezone.now()
        window_end = now + timedelta(seconds=self.duration)
        counter, _ = ThrottleCounter.objects.select_for_update().get_or_create(
            key=key.hexdigest(), defaults={"expires_at": window_end}
        )
        if counter.expires_at <= now:
            counter.request_count = 0
            counter.expires_at = window_end
        counter.request_count += 1
        counter.save()
        return counter


class AuthIpThrottle(DatabaseThrottle):
    scope = "auth_ip"

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        return self.get_ident(request)


class EmailThrottle(DatabaseThrottle):
    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        email = request.data.get("email") if isinstance(request.data, dict) else None
        return normalize_email(email) if isinstance(email, str) else None


class SignInEmailThrottle(EmailThrottle):
    scope = "sign_in_email"


class PasswordResetEmailThrottle(EmailThrottle):
    scope = "password_reset_email"


class UserWriteThrottle(DatabaseThrottle):
    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        return str(request.user.pk) if request.method in ("POST", "PUT") else None


class ReceiptThrottle(UserWriteThrottle):
    scope = "receipt_user"

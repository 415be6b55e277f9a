"""The test logins of the development database."""

from django.contrib.auth.hashers import make_password

from accounts.models import Plan, User
from accounts.services.entitlements import VerifiedPurchase, save_purchase

FREE_EMAIL = "free@ironweek.test"
PREMIUM_EMAIL = "premium@ironweek.test"
PASSWORD = "ironweek-dev-1"


def create_login(email: str, *, is_premium: bool) -> User:
    """Creates the account, or restores its password and entitlement and keeps its records."""
    user, _ = User.objects.update_or_create(
        email=email, defaults={"password": make_password(PASSWORD)}
    )
    user.purchases.all().delete()
    if is_premium:
        save_purchase(user, VerifiedPurchase(f"dev-{email}", Plan.LIFETIME, expires_at=None))
    return user


def create_test_logins() -> None:
    create_login(FREE_EMAIL, is_premium=False)
    create_login(PREMIUM_EMAIL, is_premium=True)

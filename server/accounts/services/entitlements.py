"""Stores verified purchases and derives the account's entitlement from them."""

import logging
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.db import IntegrityError, transaction
from django.db.models import F
from django.utils import timezone
from django.utils.module_loading import import_string

from accounts.broadcast import broadcast_on_commit
from accounts.errors import InvalidReceiptError, PremiumRequiredError, ReceiptInUseError
from accounts.models import Purchase, User
from accounts.services.locking import lock_user
from accounts.services.sessions import ACCESS_CHANGED_EVENT

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class VerifiedPurchase:
    """The store's current state of a transaction, as `PURCHASE_VERIFIER` returns it."""

    transaction_id: str
    plan: str
    expires_at: datetime | None


@dataclass(frozen=True)
class Entitlement:
    premium: bool
    plan: str | None = None
    expires_at: datetime | None = None


def get_entitlement(user: User) -> Entitlement:
    """Describes the purchase that expires last. After a lapse it still names the plan."""
    purchase = user.purchases.order_by(F("expires_at").desc(nulls_first=True)).first()
    if purchase is None:
        return Entitlement(premium=False)
    is_active = purchase.expires_at is None or purchase.expires_at > timezone.now()
    return Entitlement(premium=is_active, plan=purchase.plan, expires_at=purchase.expires_at)


def require_premium(user: User) -> None:
    if not get_entitlement(user).premium:
        raise PremiumRequiredError


def verify_receipt(receipt: str) -> VerifiedPurchase:
    if not settings.PURCHASE_VERIFIER:
        logger.warning("Refused a receipt because PURCHASE_VERIFIER is not set.")
        raise InvalidReceiptError
    purchase: VerifiedPurchase = import_string(settings.PURCHASE_VERIFIER)(receipt)
    return purchase


@transaction.atomic
def save_purchase(user: User, purchase: VerifiedPurchase) -> None:
    lock_user(user)
    try:
        Purchase.objects.update_or_create(
            user=user,
            transaction_id=purchase.transaction_id,
            defaults={"plan": purchase.plan, "expires_at": purchase.expires_at},
        )
    except IntegrityError as error:
        raise ReceiptInUseError from error
    broadcast_on_commit(user.id, ACCESS_CHANGED_EVENT)

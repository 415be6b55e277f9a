import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils.crypto import salted_hmac

RESET_CODE_LENGTH = 6
RESET_CODE_LIFETIME_MINUTES = 15


class Provider(models.TextChoices):
    PASSWORD = "password"
    GOOGLE = "google"


class Plan(models.TextChoices):
    MONTHLY = "monthly"
    YEARLY = "yearly"
    LIFETIME = "lifetime"


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Stored as `normalize_email` returns it.
    email = models.EmailField(unique=True)
    # True once a password reset has proved that the owner receives mail at `email`.
    is_email_verified = models.BooleanField(default=False)
    google_subject = models.CharField(max_length=255, unique=True, null=True, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = BaseUserManager()

    USERNAME_FIELD = "email"

    @property
    def provider(self) -> Provider:
        return Provider.GOOGLE if self.google_subject else Provider.PASSWORD


def normalize_email(email: str) -> str:
    return email.strip().lower()


class ExpiringModel(models.Model):
    """A row that a periodic task deletes after `expires_at`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(auto_now_add=True)
    expires_at = models.DateTimeField(db_index=True)

    class Meta:
        abstract = True


class AuthSession(ExpiringModel):
    """One sign-in on one phone. Deleting the row revokes every token that carries its id."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="auth_sessions")


class PasswordReset(ExpiringModel):
    user = models.OneToOneField(User, on_delete=models.CASCADE)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    def derive_code(self) -> str:
        """Derives the code from the random id and `SECRET_KEY`, so that it is never stored."""
        digest = salted_hmac("password-reset", str(self.id), algorithm="sha256").hexdigest()
        return str(int(digest, 16) % 10**RESET_CODE_LENGTH).zfill(RESET_CODE_LENGTH)


class DeletionNotice(ExpiringModel):
    """Holds a deleted account's address until the confirmation is mailed."""

    email = models.EmailField()


class ThrottleCounter(ExpiringModel):
    """The number of requests of one client in the window that ends at `expires_at`."""

    key = models.CharField(max_length=64, unique=True)
    request_count = models.PositiveIntegerField(default=0)


class Purchase(models.Model):
    """The last verified state of one store transaction."""

    transaction_id = models.CharField(max_length=255, unique=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="purchases")
    plan = models.CharField(max_length=16, choices=Plan.choices)
    # Null for a purchase that never expires.
    expires_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return self.transaction_id

from accounts.models import User
from api.errors import NotAuthenticatedError


def find_user_for_update(**filters: object) -> User | None:
    """Returns the user that matches `filters`, with its row locked until the transaction ends."""
    return User.objects.select_for_update().filter(**filters).first()


def lock_user(user: User) -> None:
    """Serializes the user's writes. Raises if the account was deleted after authentication."""
    if find_user_for_update(id=user.id) is None:
        raise NotAuthenticatedError

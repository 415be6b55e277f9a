from dev.settings import *  # noqa: F403

# Argon2 is slow by design. production/test_security.py checks that production uses it.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

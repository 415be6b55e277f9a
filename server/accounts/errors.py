from api.errors import ApiError


# A refused sign-in is a 400: to the app, 401 always means that its token is no longer valid.
class InvalidCredentialsError(ApiError):
    code = "invalid_credentials"
    message = "That email and password don't match."


class InvalidGoogleTokenError(ApiError):
    code = "invalid_google_token"
    message = "Google couldn't confirm it's you. Try again."


class InvalidResetCodeError(ApiError):
    code = "invalid_reset_code"
    message = "That code is wrong or has expired. Check it, or ask for a new one."


class InvalidReceiptError(ApiError):
    code = "invalid_receipt"
    message = "We couldn't confirm that purchase with the store."


class PremiumRequiredError(ApiError):
    status_code = 403
    code = "premium_required"
    message = "Saving your log to your account is part of Premium."


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"
    message = "That email already has an account. Sign in instead."


class PasswordSignInRequiredError(ApiError):
    status_code = 409
    code = "password_sign_in_required"
    message = "That email already has an account. Sign in with your password."


class ReceiptInUseError(ApiError):
    status_code = 409
    code = "receipt_in_use"
    message = "That purchase belongs to another Ironweek account."

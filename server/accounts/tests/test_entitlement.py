import pytest

from tests.clients import FUTURE, PAST, get_error, log_in, put_receipt

FREE_ENTITLEMENT = {"premium": False, "plan": None, "expiresAt": None}
MONTHLY_ENTITLEMENT = {"premium": True, "plan": "monthly", "expiresAt": FUTURE}


def get_entitlement(client):
    return client.get("/account").json()["entitlement"]


def test_a_receipt_grants_premium(free_client):
    assert put_receipt(free_client).json()["entitlement"] == MONTHLY_ENTITLEMENT


def test_another_phone_receives_the_entitlement_at_login(free_user, free_client):
    put_receipt(free_client)

    assert log_in(free_user.email).json()["account"]["entitlement"] == MONTHLY_ENTITLEMENT


def test_a_lapse_of_the_same_transaction_ends_premium(free_client):
    put_receipt(free_client)

    put_receipt(free_client, expires_at=PAST)

    assert get_entitlement(free_client) == {"premium": False, "plan": "monthly", "expiresAt": PAST}


def test_a_renewal_restores_premium(free_client):
    put_receipt(free_client, expires_at=PAST)

    put_receipt(free_client)

    assert get_entitlement(free_client) == MONTHLY_ENTITLEMENT


def test_an_expired_receipt_of_another_transaction_keeps_premium(free_client):
    put_receipt(free_client)

    put_receipt(free_client, transaction_id="old", plan="yearly", expires_at=PAST)

    assert get_entitlement(free_client) == MONTHLY_ENTITLEMENT


def test_a_lifetime_purchase_takes_precedence_over_a_subscription(free_client):
    put_receipt(free_client, transaction_id="one-time", plan="lifetime", expires_at=None)

    put_receipt(free_client)

    assert get_entitlement(free_client) == {"premium": True, "plan": "lifetime", "expiresAt": None}


def test_a_transaction_belongs_to_one_account(free_client, premium_client):
    put_receipt(premium_client)

    assert get_error(put_receipt(free_client)) == (409, "receipt_in_use")
    assert get_entitlement(free_client) == FREE_ENTITLEMENT


def test_deleting_an_account_releases_its_transactions(free_client, premium_client):
    put_receipt(premium_client)

    premium_client.delete("/account")

    assert put_receipt(free_client).status_code == 200


@pytest.mark.parametrize("receipt", ["premium", "null", "[]", '{"plan": "lifetime"}'])
def test_a_receipt_that_fails_verification_is_refused(free_client, receipt):
    response = free_client.put("/account/entitlement", {"receipt": receipt})

    assert get_error(response) == (400, "invalid_receipt")


def test_every_receipt_is_refused_without_a_verifier(free_client, settings):
    settings.PURCHASE_VERIFIER = None

    assert get_error(put_receipt(free_client)) == (400, "invalid_receipt")

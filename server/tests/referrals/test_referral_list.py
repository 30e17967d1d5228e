from cabas.accounts.models import UserStatus
from tests.accounts.factories import DelivererFactory
from tests.helpers import build_client, count_queries
from tests.referrals.helpers import create_verified_deliverer, delete_account, deliver_order


def fetch_referrals(user):
    return build_client(user).get("/referrals").json()["results"]


def test_referral_is_pending_before_the_first_delivery(referrer, referred_user):
    [referral] = fetch_referrals(referrer)

    assert (referral["firstName"], referral["status"]) == ("Hugo", "pending")
    assert (referral["bonusCents"], referral["rewardedAt"]) == (None, None)


def test_referral_is_rewarded_after_the_first_delivery(referrer, referred_user):
    deliver_order(referred_user)

    [referral] = fetch_referrals(referrer)

    assert (referral["status"], referral["bonusCents"]) == ("rewarded", 500)
    assert referral["rewardedAt"] is not None


def test_referral_is_not_eligible_with_a_phone_of_the_referrer(referrer):
    create_verified_deliverer(previous_phone=referrer.phone, referred_by=referrer)

    [referral] = fetch_referrals(referrer)

    assert referral["status"] == "not_eligible"


def test_referral_has_no_name_after_deletion(referrer, referred_user):
    delete_account(referred_user)

    [referral] = fetch_referrals(referrer)

    assert (referral["firstName"], referral["status"]) == ("", "account_deleted")


def test_referral_stays_rewarded_after_deletion(referrer, referred_user):
    deliver_order(referred_user)
    delete_account(referred_user)

    [referral] = fetch_referrals(referrer)

    assert referral["status"] == "rewarded"


def test_referral_exposes_no_contact_details(referrer, referred_user):
    [referral] = fetch_referrals(referrer)

    assert set(referral) == {"id", "firstName", "status", "joinedAt", "rewardedAt", "bonusCents"}


def test_referral_list_omits_unverified_sign_ups(referrer):
    DelivererFactory(referred_by=referrer, status=UserStatus.PENDING_PHONE)

    assert fetch_referrals(referrer) == []


def test_referral_list_omits_the_referrals_of_other_users(deliverer, referred_user):
    assert fetch_referrals(deliverer) == []


def test_referral_list_query_count_is_equal_for_1_and_20_rows(referrer, referred_user):
    expected_count = count_queries(lambda: fetch_referrals(referrer))
    DelivererFactory.create_batch(19, referred_by=referrer)

    assert count_queries(lambda: fetch_referrals(referrer)) == expected_count

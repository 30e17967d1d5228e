from cabas.accounts.models import AuthToken
from cabas.core.deletion import delete_in_batches

MAX_QUERY_PARAMETER_COUNT = 65_535


def test_delete_in_batches_exceeds_the_query_parameter_limit(deliverer):
    AuthToken.objects.bulk_create(
        AuthToken(user=deliverer, digest=str(index))
        for index in range(MAX_QUERY_PARAMETER_COUNT + 1)
    )

    delete_in_batches(AuthToken.objects.all())

    assert not AuthToken.objects.exists()

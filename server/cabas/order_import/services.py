from django.db import transaction
from django.utils.translation import gettext as _

from cabas.accounts.models import User
from cabas.fulfillment.publishing import publish_deliveries
from cabas.order_import.errors import InvalidRowsError
from cabas.order_import.plan import ImportPlan, RowError, plan_import
from cabas.stores.models import Store


@transaction.atomic
def import_orders(*, store: Store, actor: User, content: bytes) -> ImportPlan:
    """Publish every new order of the CSV file `content`, or none if a row has an error."""
    # A parallel import of the same file waits here, then skips the orders of this one.
    Store.objects.select_for_update(no_key=True).get(id=store.id)
    plan = plan_import(store=store, content=content)
    if plan.errors:
        raise InvalidRowsError(_describe_error(plan.errors[0]))
    publish_deliveries(store=store, actor=actor, details_list=plan.orders)
    return plan


def _describe_error(error: RowError) -> str:
    if not error.column:
        return _("Row %(row)s: %(message)s") % error._asdict()
    return _("Row %(row)s, column “%(column)s”: %(message)s") % error._asdict()

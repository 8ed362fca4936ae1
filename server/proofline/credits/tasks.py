import structlog
from sqlalchemy import select, update

from proofline.core.task_queue import Task
from proofline.integrations.app_stores.models import StoreUnavailableError
from proofline.models.credits import Purchase
from proofline.runtime import Runtime

logger = structlog.get_logger()


def consume_granted_purchases(runtime: Runtime) -> None:
    """Consume what the app did not: Google refunds a purchase left unconsumed for three days."""
    with runtime.sessions() as session:
        purchases = session.scalars(
            select(Purchase).where(Purchase.unconsumed_token.is_not(None))
        ).all()
    for purchase in purchases:
        store = runtime.integrations.app_stores[purchase.store]
        try:
            store.consume_purchase(str(purchase.unconsumed_token), product_id=purchase.product_id)
        except StoreUnavailableError:
            logger.exception("consume_failed", purchase_id=purchase.id)
            continue
        with runtime.sessions.begin() as session:
            session.execute(
                update(Purchase).where(Purchase.id == purchase.id).values(unconsumed_token=None)
            )


CONSUME_GRANTED_PURCHASES = Task(consume_granted_purchases, "maintenance", 60)

"""Index the items that are not delivered"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_order_items_undelivered",
        "order_items",
        ["business_id", "order_id"],
        postgresql_where=sa.text("status IN ('received', 'ready', 'loaded')"),
    )
    # A delivered order with such an item is now one to return. A new version makes the devices pull it again.
    op.execute("""
        WITH affected_orders AS (
            SELECT id, business_id FROM orders
            WHERE stage = 'delivered' AND module = 'carpet' AND id IN (
                SELECT order_id FROM order_items WHERE status IN ('received', 'ready', 'loaded')
            )
        ), affected_businesses AS (
            UPDATE businesses SET version = version + 1
            WHERE id IN (SELECT business_id FROM affected_orders) RETURNING id, version
        )
        UPDATE orders SET version = affected_businesses.version FROM affected_businesses
        WHERE orders.business_id = affected_businesses.id AND orders.id IN (SELECT id FROM affected_orders)
    """)


def downgrade() -> None:
    op.drop_index("ix_order_items_undelivered", table_name="order_items")

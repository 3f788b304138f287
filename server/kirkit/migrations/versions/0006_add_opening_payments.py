"""Mark imported payments, and embed unresolved rejected payments in their orders"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("payments", sa.Column("is_opening_balance", sa.Boolean(), server_default=sa.false(), nullable=False))
    op.create_index(
        "ix_rejected_payments_unresolved", "rejected_payments", ["order_id"], postgresql_where="resolution IS NULL"
    )
    # A new version makes devices pull the affected orders again, and the users without their e-mail addresses.
    op.execute("UPDATE businesses SET version = version + 1")
    op.execute("UPDATE users SET version = businesses.version FROM businesses WHERE businesses.id = users.business_id")
    op.execute("""
        UPDATE orders SET version = businesses.version FROM businesses
        WHERE businesses.id = orders.business_id
            AND orders.id IN (SELECT order_id FROM rejected_payments WHERE resolution IS NULL)
    """)


def downgrade() -> None:
    op.drop_index("ix_rejected_payments_unresolved", "rejected_payments")
    op.drop_column("payments", "is_opening_balance")

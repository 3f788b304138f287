"""Keep finer statistics of the customers' search text"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    # With the default of 100, one chance match in the histogram puts a rare search term at 1% of the customers,
    # and the order search then scans the business's orders instead of using the trigram index.
    op.execute("ALTER TABLE customers ALTER COLUMN search_text SET STATISTICS 1000")


def downgrade() -> None:
    op.execute("ALTER TABLE customers ALTER COLUMN search_text SET STATISTICS -1")

"""Create the triggers for append-only money rows and change notifications"""

from alembic import op

revision = "0003"
down_revision = "0002"

# The columns left out stay writable: merging customers moves customer_id, and erasing one clears note.
IMMUTABLE_COLUMNS = {
    "payments": "id, business_id, order_id, amount, method, card_ref, reversed_payment_id, by_user_id, at",
    "discounts": "id, business_id, order_id, amount, by_user_id, at",
    "ledger_entries": "id, business_id, kind, amount, method, user_id, is_held, expected_amount, by_user_id, at",
}


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION enforce_append_only() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            -- The cascade from a deleted business is the only permitted delete.
            IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM businesses WHERE id = OLD.business_id) THEN
                RETURN OLD;
            END IF;
            RAISE integrity_constraint_violation USING MESSAGE = TG_TABLE_NAME || ' is append-only';
        END $$
    """)
    for table, columns in IMMUTABLE_COLUMNS.items():
        op.execute(f"""
            CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OF {columns} ON {table}
            FOR EACH ROW EXECUTE FUNCTION enforce_append_only()
        """)
    op.execute("""
        CREATE FUNCTION notify_business_changed() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('business_changed', CAST(OLD.id AS text));
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER notify_changed AFTER DELETE OR UPDATE OF version, sync_epoch ON businesses
        FOR EACH ROW EXECUTE FUNCTION notify_business_changed()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION enforce_append_only, notify_business_changed CASCADE")

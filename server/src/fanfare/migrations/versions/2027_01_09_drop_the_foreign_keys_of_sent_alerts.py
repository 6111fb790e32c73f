"""Drop the foreign keys of sent alerts"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.drop_constraint(op.f("fk_sent_alerts_event_id"), "sent_alerts", type_="foreignkey")
    op.drop_constraint(op.f("fk_sent_alerts_device_id"), "sent_alerts", type_="foreignkey")
    op.drop_index(op.f("ix_sent_alerts_device_id"), table_name="sent_alerts")


def downgrade() -> None:
    op.create_index(op.f("ix_sent_alerts_device_id"), "sent_alerts", ["device_id"])
    for column, table in (("event_id", "alert_events"), ("device_id", "devices")):
        op.execute(f"DELETE FROM sent_alerts WHERE {column} NOT IN (SELECT id FROM {table})")
        op.create_foreign_key(
            op.f(f"fk_sent_alerts_{column}"),
            "sent_alerts",
            table,
            [column],
            ["id"],
            ondelete="CASCADE",
        )

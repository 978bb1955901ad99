"""Record the writes that another device has superseded."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

TABLE_NAMES = ("diary_entries", "personal_routes")


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        op.add_column(table_name, sa.Column("superseded_revisions", sa.JSON(), nullable=True))


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_column(table_name, "superseded_revisions")

"""Create the resource and track tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "identifier_links",
        sa.Column("external_id", sa.String(), nullable=False),
        sa.Column("linked_external_id", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("external_id", name=op.f("pk_identifier_links")),
    )
    op.create_table(
        "municipalities",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("boundary", sa.LargeBinary(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_municipalities")),
    )
    op.create_table(
        "resources",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("merged_fields", sa.JSON(), nullable=False),
        sa.Column("source_ids", sa.JSON(), nullable=False),
        sa.Column("source_date", sa.Date(), nullable=False),
        sa.Column("is_curated", sa.Boolean(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.Column("merged_into_id", sa.String(), nullable=True),
        sa.Column("corrections", sa.JSON(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("corrected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("category", sa.String(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resources")),
    )
    op.create_table(
        "settlements",
        sa.Column("is_from_catalog", sa.Boolean(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint(
            "is_from_catalog", "name", "lat", "lng", name=op.f("pk_settlements")
        ),
    )
    op.create_table(
        "source_records",
        sa.Column("dataset_id", sa.String(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("source_ids", sa.JSON(), nullable=False),
        sa.Column("authority", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("fields", sa.JSON(), nullable=False),
        sa.Column("external_ids", sa.JSON(), nullable=False),
        sa.Column("fixed_id", sa.String(), nullable=True),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.Column("resource_id", sa.String(), nullable=True),
        sa.PrimaryKeyConstraint("dataset_id", "key", name=op.f("pk_source_records")),
    )
    op.create_index(
        op.f("ix_source_records_resource_id"), "source_records", ["resource_id"], unique=False
    )
    op.create_table(
        "source_tracks",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("points", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_source_tracks")),
    )
    op.create_table(
        "sources",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("licence", sa.String(), nullable=False),
        sa.Column("credit", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("url", sa.String(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sources")),
    )
    op.create_table(
        "content_photos",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("media_key", sa.String(), nullable=False),
        sa.Column("credit", sa.String(), nullable=False),
        sa.Column("resource_id", sa.String(), nullable=True),
        sa.Column("stage_id", sa.String(), nullable=True),
        sa.CheckConstraint(
            "(resource_id IS NULL) != (stage_id IS NULL)", name=op.f("ck_content_photos_one_owner")
        ),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_content_photos_resource_id_resources")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_photos")),
    )
    op.create_index(
        op.f("ix_content_photos_resource_id"), "content_photos", ["resource_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_content_photos_resource_id"), table_name="content_photos")
    op.drop_table("content_photos")
    op.drop_table("sources")
    op.drop_table("source_tracks")
    op.drop_index(op.f("ix_source_records_resource_id"), table_name="source_records")
    op.drop_table("source_records")
    op.drop_table("settlements")
    op.drop_table("resources")
    op.drop_table("municipalities")
    op.drop_table("identifier_links")

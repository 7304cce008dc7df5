"""Create the catalog tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "builds",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("started_by", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "RUNNING", "PUBLISHED", "UNCHANGED", "FAILED", name="buildstatus", native_enum=False
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sha256", sa.Text(), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_builds")),
    )
    op.create_table(
        "bundles",
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("built_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("set_count", sa.Integer(), nullable=False),
        sa.Column("minifig_count", sa.Integer(), nullable=False),
        sa.Column("barcode_set_count", sa.Integer(), nullable=False),
        sa.Column("price_set_count", sa.Integer(), nullable=False),
        sa.Column("retire_date_set_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("sha256", name=op.f("pk_bundles")),
    )
    op.create_table(
        "imported_minifigs",
        sa.Column("fig_num", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("fig_num", name=op.f("pk_imported_minifigs")),
    )
    op.create_table(
        "imported_rates",
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("units_per_eur", sa.Double(), nullable=False),
        sa.Column("rate_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("currency", name=op.f("pk_imported_rates")),
    )
    op.create_table(
        "imported_sets",
        sa.Column("set_num", sa.Text(), nullable=False),
        sa.Column("set_key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("theme_id", sa.Integer(), nullable=False),
        sa.Column("num_parts", sa.Integer(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("minifig_quantities", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("set_num", name=op.f("pk_imported_sets")),
    )
    op.create_table(
        "imported_themes",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("parent_id", sa.Integer(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_imported_themes")),
    )
    op.create_table(
        "minifig_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("set_key", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_minifig_codes")),
    )
    op.create_table(
        "operator_imports",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("uploaded_by", sa.Text(), nullable=True),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.Column("problem_count", sa.Integer(), nullable=False),
        sa.Column("problems", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_imports")),
    )
    op.create_table(
        "set_corrections",
        sa.Column("set_key", sa.Text(), nullable=False),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("set_key", name=op.f("pk_set_corrections")),
    )
    op.create_table(
        "set_details",
        sa.Column("set_key", sa.Text(), nullable=False),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("set_key", name=op.f("pk_set_details")),
    )
    op.create_table(
        "set_revisions",
        sa.Column("set_num", sa.Text(), nullable=False),
        sa.Column("content_hash", sa.LargeBinary(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("set_num", name=op.f("pk_set_revisions")),
    )


def downgrade() -> None:
    op.drop_table("set_revisions")
    op.drop_table("set_details")
    op.drop_table("set_corrections")
    op.drop_table("operator_imports")
    op.drop_table("minifig_codes")
    op.drop_table("imported_themes")
    op.drop_table("imported_sets")
    op.drop_table("imported_rates")
    op.drop_table("imported_minifigs")
    op.drop_table("bundles")
    op.drop_table("builds")

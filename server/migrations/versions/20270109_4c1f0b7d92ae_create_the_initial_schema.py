"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "4c1f0b7d92ae"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "catalog_revision",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("token", sa.Uuid(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_catalog_revision_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_revision")),
    )
    op.create_table(
        "fonts",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("family_name", sa.Text(), nullable=False),
        sa.Column("style_name", sa.Text(), nullable=False),
        sa.Column("weight", sa.SmallInteger(), nullable=False),
        sa.Column("is_italic", sa.Boolean(), nullable=False),
        sa.Column("publisher", sa.Text(), nullable=False),
        sa.Column(
            "license",
            sa.Enum(
                "free",
                "freemium",
                "commercial",
                "google",
                name="license",
                native_enum=False,
                create_constraint=True,
            ),
            nullable=False,
        ),
        sa.Column("source_url", sa.Text(), nullable=False),
        sa.Column(
            "origin",
            sa.Enum(
                "directory",
                "manifest",
                "google",
                name="origin",
                native_enum=False,
                create_constraint=True,
            ),
            nullable=False,
        ),
        sa.Column("precedence", sa.Integer(), nullable=False),
        sa.Column("declared_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("axis_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("model_version", sa.Text(), nullable=False),
        sa.Column("letterform_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("embeddings", sa.LargeBinary(), nullable=False),
        sa.Column("letterforms", sa.LargeBinary(), nullable=False),
        sa.CheckConstraint("source_url ~* '^https?://'", name=op.f("ck_fonts_source_url_scheme")),
        sa.CheckConstraint("weight BETWEEN 1 AND 1000", name=op.f("ck_fonts_weight_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fonts")),
        postgresql_with={"toast_tuple_target": 8160},
    )
    op.create_index(op.f("ix_fonts_content_hash"), "fonts", ["content_hash"], unique=False)
    op.create_index(op.f("ix_fonts_license"), "fonts", ["license"], unique=False)
    op.create_index(op.f("ix_fonts_model_version"), "fonts", ["model_version"], unique=False)
    op.create_table(
        "uploads",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("crop", sa.LargeBinary(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_uploads")),
    )
    # PNG is compressed already, and PostgreSQL's own attempt doubles the time of a large insert.
    op.execute("ALTER TABLE uploads ALTER COLUMN crop SET STORAGE EXTERNAL")
    op.create_index(op.f("ix_uploads_created_at"), "uploads", ["created_at"], unique=False)
    op.create_index(op.f("ix_uploads_device_id"), "uploads", ["device_id"], unique=False)
    op.create_table(
        "jobs",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("upload_key", sa.Text(), nullable=False),
        sa.Column("parameters", sa.Text(), nullable=False),
        sa.Column("result", sa.LargeBinary(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["upload_key"],
            ["uploads.key"],
            name=op.f("fk_jobs_upload_key_uploads"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(op.f("ix_jobs_upload_key"), "jobs", ["upload_key"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_jobs_upload_key"), table_name="jobs")
    op.drop_table("jobs")
    op.drop_index(op.f("ix_uploads_device_id"), table_name="uploads")
    op.drop_index(op.f("ix_uploads_created_at"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_index(op.f("ix_fonts_model_version"), table_name="fonts")
    op.drop_index(op.f("ix_fonts_license"), table_name="fonts")
    op.drop_index(op.f("ix_fonts_content_hash"), table_name="fonts")
    op.drop_table("fonts")
    op.drop_table("catalog_revision")

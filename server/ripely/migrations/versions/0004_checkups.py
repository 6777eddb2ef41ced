"""Create the table of checkups."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "checkups",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("systolic", sa.Float(), nullable=True),
        sa.Column("diastolic", sa.Float(), nullable=True),
        sa.Column("fasting_glucose", sa.Float(), nullable=True),
        sa.Column("hba1c", sa.Float(), nullable=True),
        sa.Column("ldl", sa.Float(), nullable=True),
        sa.Column("hdl", sa.Float(), nullable=True),
        sa.Column("triglycerides", sa.Float(), nullable=True),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(systolic, diastolic, fasting_glucose, hba1c, ldl, hdl, triglycerides)"
            " > 0",
            name=op.f("ck_checkups_has_value"),
        ),
        sa.ForeignKeyConstraint(["file_id"], ["media_files.id"], name=op.f("fk_checkups_file_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_checkups_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_checkups")),
        sa.UniqueConstraint("file_id", name=op.f("uq_checkups_file_id")),
    )


def downgrade() -> None:
    op.drop_table("checkups")

"""Create the tables of accounts, plans, families, pantries and lists."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=True),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("language", sa.String(32), nullable=False),
        sa.Column("reminder_days", sa.Integer(), nullable=False),
        sa.Column("notifications_on", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("reminder_days IN (1, 3, 7)", name=op.f("ck_users_reminder_days")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "account_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.Column("code_digest", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_account_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_account_codes")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "families",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("invite_code", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_families_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_families")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_families_invite_code")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_families_owner_id")),
    )
    op.create_table(
        "identities",
        sa.Column("provider", sa.String(32), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_identities")),
    )
    op.create_index(op.f("ix_identities_user_id"), "identities", ["user_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("purchase_id", sa.String(), nullable=False),
        sa.Column("tier", sa.String(32), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "tier IN ('premium', 'family')", name=op.f("ck_subscriptions_paid_tier")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("purchase_id", "tier", name=op.f("pk_subscriptions")),
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "usage",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.String(), nullable=False),
        sa.Column("ai_scans", sa.Integer(), nullable=False),
        sa.Column("ai_recipes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_usage_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "month", name=op.f("pk_usage")),
    )
    op.create_table(
        "containers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("name", sa.String(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("family_id", sa.Uuid(), nullable=True),
        sa.Column("invite_code", sa.String(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(user_id IS NULL) <> (family_id IS NULL)", name=op.f("ck_containers_one_owner")
        ),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_containers_family_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_containers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_containers")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_containers_invite_code")),
    )
    op.create_index(op.f("ix_containers_family_id"), "containers", ["family_id"], unique=False)
    op.create_index(op.f("ix_containers_user_id"), "containers", ["user_id"], unique=False)
    op.create_index(
        "uq_containers_default",
        "containers",
        ["user_id", "kind"],
        unique=True,
        postgresql_where=sa.text("name IS NULL"),
    )
    op.create_table(
        "family_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["families.id"],
            name=op.f("fk_family_members_family_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_family_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_family_members")),
    )
    op.create_index(
        op.f("ix_family_members_family_id"), "family_members", ["family_id"], unique=False
    )
    op.create_table(
        "container_members",
        sa.Column("container_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["container_id"],
            ["containers.id"],
            name=op.f("fk_container_members_container_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_container_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("container_id", "user_id", name=op.f("pk_container_members")),
    )
    op.create_index(
        op.f("ix_container_members_user_id"), "container_members", ["user_id"], unique=False
    )
    op.create_table(
        "list_items",
        sa.Column("container_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("added_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("food_id", sa.String(), nullable=True),
        sa.Column("quantity", sa.Float(), nullable=True),
        sa.Column("unit", sa.String(32), nullable=True),
        sa.Column("checked", sa.Boolean(), nullable=False),
        sa.Column("from_recipe_id", sa.String(), nullable=True),
        sa.Column("from_recipe_title", sa.String(), nullable=True),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 80", name=op.f("ck_list_items_name_length")
        ),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_list_items_quantity")),
        sa.ForeignKeyConstraint(
            ["added_by"], ["users.id"], name=op.f("fk_list_items_added_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["container_id"],
            ["containers.id"],
            name=op.f("fk_list_items_container_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("container_id", "id", name=op.f("pk_list_items")),
    )
    op.create_index(op.f("ix_list_items_added_by"), "list_items", ["added_by"], unique=False)
    op.create_index(
        op.f("ix_list_items_container_id_revision"),
        "list_items",
        ["container_id", "revision"],
        unique=False,
    )
    op.create_table(
        "pantry_items",
        sa.Column("container_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("added_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("food_id", sa.String(), nullable=True),
        sa.Column("quantity", sa.Float(), nullable=False),
        sa.Column("unit", sa.String(32), nullable=False),
        sa.Column("location", sa.String(32), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("is_expiry_estimated", sa.Boolean(), nullable=False),
        sa.Column("purchase_date", sa.Date(), nullable=False),
        sa.Column("archive_date", sa.Date(), nullable=True),
        sa.Column("barcode", sa.String(), nullable=True),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.CheckConstraint(
            "quantity > 0 OR (quantity = 0 AND status <> 'active')",
            name=op.f("ck_pantry_items_quantity"),
        ),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 80", name=op.f("ck_pantry_items_name_length")
        ),
        sa.ForeignKeyConstraint(
            ["added_by"], ["users.id"], name=op.f("fk_pantry_items_added_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["container_id"],
            ["containers.id"],
            name=op.f("fk_pantry_items_container_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("container_id", "id", name=op.f("pk_pantry_items")),
    )
    op.create_index(op.f("ix_pantry_items_added_by"), "pantry_items", ["added_by"], unique=False)
    op.create_index(
        op.f("ix_pantry_items_container_id_barcode"),
        "pantry_items",
        ["container_id", "barcode"],
        unique=False,
        postgresql_where=sa.text("barcode IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_pantry_items_container_id_revision"),
        "pantry_items",
        ["container_id", "revision"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("container_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["container_id"],
            ["containers.id"],
            name=op.f("fk_tombstones_container_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("container_id", "id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_container_id_revision"),
        "tombstones",
        ["container_id", "revision"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("tombstones")
    op.drop_table("pantry_items")
    op.drop_table("list_items")
    op.drop_table("container_members")
    op.drop_table("family_members")
    op.drop_table("containers")
    op.drop_table("usage")
    op.drop_table("subscriptions")
    op.drop_table("identities")
    op.drop_table("families")
    op.drop_table("auth_sessions")
    op.drop_table("account_codes")
    op.drop_table("users")

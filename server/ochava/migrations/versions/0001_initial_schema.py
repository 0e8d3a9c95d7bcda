"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "agencies",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "country",
            sa.Enum("AR", "UY", "CL", "PY", name="country", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column(
            "default_currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "default_sale_currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "default_rent_currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("enabled_currencies", sa.JSON(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("licence_number", sa.String(), nullable=True),
        sa.Column("logo_file_key", sa.String(), nullable=True),
        sa.Column("last_reference_number", sa.Integer(), nullable=False),
        sa.Column("last_receipt_number", sa.Integer(), nullable=False),
        sa.Column("last_statement_number", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agencies")),
        sa.UniqueConstraint("code", name=op.f("uq_agencies_code")),
        sa.UniqueConstraint("logo_file_key", name=op.f("uq_agencies_logo_file_key")),
    )
    op.create_table(
        "expenses",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("category", sa.String(), nullable=False),
        sa.Column("category_key", sa.String(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_expenses_agency_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_expenses")),
        sa.UniqueConstraint("id", name=op.f("uq_expenses_id")),
    )
    op.create_index(
        op.f("ix_expenses_agency_id_category_key_category"),
        "expenses",
        ["agency_id", "category_key", "category"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_agency_id_date"), "expenses", ["agency_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_expenses_agency_id_date_currency_category_amount"),
        "expenses",
        ["agency_id", "date", "currency", "category", "amount"],
        unique=False,
    )
    op.create_table(
        "import_jobs",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column(
            "resource_type",
            sa.Enum("properties", "clients", name="resourcetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("dry_run", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "running", "completed", "failed", name="importstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("failure_code", sa.String(), nullable=True),
        sa.Column("finished_at", sa.DateTime(), nullable=True),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("valid_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("rejected_count", sa.Integer(), nullable=False),
        sa.Column("appraisal_count", sa.Integer(), nullable=False),
        sa.Column("without_location_count", sa.Integer(), nullable=False),
        sa.Column("owner_count", sa.Integer(), nullable=False),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("sheet_name", sa.String(), nullable=True),
        sa.Column("sheet_names", sa.JSON(), nullable=False),
        sa.Column("columns", sa.JSON(), nullable=False),
        sa.Column("column_mapping", sa.JSON(), nullable=False),
        sa.Column("preview_rows", sa.JSON(), nullable=False),
        sa.Column("warnings", sa.JSON(), nullable=False),
        sa.Column("row_errors", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_import_jobs_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_import_jobs")),
        sa.UniqueConstraint("id", name=op.f("uq_import_jobs_id")),
    )
    op.create_index(
        op.f("ix_import_jobs_agency_id_dry_run"),
        "import_jobs",
        ["agency_id", "dry_run"],
        unique=False,
    )
    op.create_table(
        "index_values",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("index_name", sa.String(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_index_values_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_index_values")),
        sa.UniqueConstraint("id", name=op.f("uq_index_values_id")),
    )
    op.create_index(
        op.f("ix_index_values_agency_id_date"), "index_values", ["agency_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_index_values_agency_id_index_name_date"),
        "index_values",
        ["agency_id", "index_name", "date"],
        unique=True,
    )
    op.create_table(
        "members",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "agent", "rentals", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("news_read_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_members_agency_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_members")),
        sa.UniqueConstraint("email", name=op.f("uq_members_email")),
        sa.UniqueConstraint("id", "agency_id", name=op.f("uq_members_id_agency_id")),
        sa.UniqueConstraint("id", name=op.f("uq_members_id")),
    )
    op.create_index(op.f("ix_members_agency_id"), "members", ["agency_id"], unique=False)
    op.create_table(
        "news_entries",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "importCompleted",
                "newProperty",
                "priceChange",
                "newMatch",
                "inquiry",
                "shareReceived",
                "partnershipRequest",
                "partnershipAccepted",
                "rentDue",
                "leaseEnding",
                "rentAdjustment",
                name="newskind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "ref_type",
            sa.Enum(
                "import",
                "property",
                "client",
                "partnership",
                "sharedProperty",
                "lease",
                name="newsreftype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.String(), nullable=False),
        sa.Column(
            "permission",
            sa.Enum(
                "records",
                "deleteProperty",
                "sales",
                "rentals",
                "administration",
                name="permission",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_news_entries_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_news_entries")),
        sa.UniqueConstraint("id", name=op.f("uq_news_entries_id")),
    )
    op.create_index(
        op.f("ix_news_entries_agency_id_created_at"),
        "news_entries",
        ["agency_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_news_entries_agency_id_ref_id"),
        "news_entries",
        ["agency_id", "ref_id"],
        unique=False,
    )
    op.create_table(
        "partnerships",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("inviter_id", sa.String(), nullable=False),
        sa.Column("invitee_id", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "revoked",
                name="partnershipstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["invitee_id"],
            ["agencies.id"],
            name=op.f("fk_partnerships_invitee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["inviter_id"],
            ["agencies.id"],
            name=op.f("fk_partnerships_inviter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_partnerships")),
        sa.UniqueConstraint("id", name=op.f("uq_partnerships_id")),
    )
    op.create_index(
        op.f("ix_partnerships_invitee_id"), "partnerships", ["invitee_id"], unique=False
    )
    op.create_index(
        op.f("ix_partnerships_inviter_id"), "partnerships", ["inviter_id"], unique=False
    )
    op.create_table(
        "websites",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("key_hash", sa.String(), nullable=True),
        sa.Column("key_created_at", sa.DateTime(), nullable=True),
        sa.Column("catalog_enabled", sa.Boolean(), nullable=False),
        sa.Column("slug", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_websites_agency_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_websites")),
        sa.UniqueConstraint("id", name=op.f("uq_websites_id")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_websites_key_hash")),
        sa.UniqueConstraint("slug", name=op.f("uq_websites_slug")),
    )
    op.create_index(op.f("ix_websites_agency_id"), "websites", ["agency_id"], unique=True)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("member_id", sa.String(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_auth_sessions_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_member_id"), "auth_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "clients",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("phones", sa.JSON(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("roles", sa.JSON(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "new",
                "contacted",
                "visiting",
                "negotiating",
                "closed",
                "lost",
                name="clientstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notes", sa.String(), nullable=True),
        sa.Column(
            "lead_source",
            sa.Enum(
                "website",
                "portal",
                "signboard",
                "referral",
                "social",
                "walkIn",
                "phone",
                "other",
                name="leadsource",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("tax_id", sa.String(), nullable=True),
        sa.Column("agent_id", sa.String(), nullable=True),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("property_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id", "agent_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_clients_agency_id_agent_id"),
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_clients_agency_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_clients")),
        sa.UniqueConstraint("id", "agency_id", name=op.f("uq_clients_id_agency_id")),
        sa.UniqueConstraint("id", name=op.f("uq_clients_id")),
    )
    op.create_index(op.f("ix_clients_agency_id"), "clients", ["agency_id"], unique=False)
    op.create_index(
        op.f("ix_clients_agency_id_agent_id"), "clients", ["agency_id", "agent_id"], unique=False
    )
    op.create_index(
        op.f("ix_clients_agency_id_created_at_stage_roles_lead_source_agent_id_id"),
        "clients",
        ["agency_id", "created_at", "stage", "roles", "lead_source", "agent_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_clients_agency_id_stage"), "clients", ["agency_id", "stage"], unique=False
    )
    op.create_table(
        "invites",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("issuer_id", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "agent", "rentals", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id", "issuer_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_invites_agency_id_issuer_id"),
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_invites_agency_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invites_code_hash")),
        sa.UniqueConstraint("id", name=op.f("uq_invites_id")),
    )
    op.create_index(op.f("ix_invites_agency_id"), "invites", ["agency_id"], unique=False)
    op.create_table(
        "mail_messages",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("member_id", sa.String(), nullable=True),
        sa.Column("recipient", sa.String(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "sent",
                "failed",
                "dismissed",
                name="mailstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(), nullable=True),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "member_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_mail_messages_agency_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_mail_messages_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_mail_messages")),
        sa.UniqueConstraint("id", name=op.f("uq_mail_messages_id")),
    )
    op.create_index(
        op.f("ix_mail_messages_agency_id_created_at"),
        "mail_messages",
        ["agency_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_mail_messages_agency_id_member_id_status"),
        "mail_messages",
        ["agency_id", "member_id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_mail_messages_next_attempt_at"), "mail_messages", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "password_resets",
        sa.Column("member_id", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_password_resets_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_password_resets")),
    )
    op.create_table(
        "stored_responses",
        sa.Column("member_id", sa.String(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_stored_responses_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "key", name=op.f("pk_stored_responses")),
    )
    op.create_index(
        op.f("ix_stored_responses_created_at"), "stored_responses", ["created_at"], unique=False
    )
    op.create_table(
        "client_stage_changes",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column(
            "previous_stage",
            sa.Enum(
                "new",
                "contacted",
                "visiting",
                "negotiating",
                "closed",
                "lost",
                name="clientstage",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "new",
                "contacted",
                "visiting",
                "negotiating",
                "closed",
                "lost",
                name="clientstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(), nullable=False),
        sa.Column("member_id", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_client_stage_changes_agency_id_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "member_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_client_stage_changes_agency_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_client_stage_changes_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_client_stage_changes")),
        sa.UniqueConstraint("id", name=op.f("uq_client_stage_changes_id")),
    )
    op.create_index(
        op.f("ix_client_stage_changes_agency_id_client_id"),
        "client_stage_changes",
        ["agency_id", "client_id"],
        unique=False,
    )
    op.create_table(
        "interests",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column(
            "operation",
            sa.Enum("sale", "rent", name="operation", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("types", sa.JSON(), nullable=False),
        sa.Column("min_price", sa.Integer(), nullable=True),
        sa.Column("max_price", sa.Integer(), nullable=True),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("min_rooms", sa.Integer(), nullable=True),
        sa.Column("min_bedrooms", sa.Integer(), nullable=True),
        sa.Column("min_covered_m2", sa.Double(), nullable=True),
        sa.Column("zones", sa.JSON(), nullable=False),
        sa.Column("zone_keys", sa.JSON(), nullable=False),
        sa.Column("center_lat", sa.Double(), nullable=True),
        sa.Column("center_lng", sa.Double(), nullable=True),
        sa.Column("radius_km", sa.Double(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id", "client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_interests_agency_id_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_interests_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_interests")),
        sa.UniqueConstraint("id", "agency_id", name=op.f("uq_interests_id_agency_id")),
        sa.UniqueConstraint("id", name=op.f("uq_interests_id")),
    )
    op.create_index(op.f("ix_interests_agency_id"), "interests", ["agency_id"], unique=False)
    op.create_index(
        op.f("ix_interests_agency_id_client_id"),
        "interests",
        ["agency_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_interests_agency_id_operation_currency_min_price_max_price"),
        "interests",
        ["agency_id", "operation", "currency", "min_price", "max_price"],
        unique=False,
    )
    op.create_table(
        "properties",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("reference_number", sa.Integer(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("unit_number", sa.String(), nullable=True),
        sa.Column("zone", sa.String(), nullable=True),
        sa.Column("zone_key", sa.String(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "location_precision",
            sa.Enum(
                "exact",
                "street",
                "locality",
                name="locationprecision",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "house",
                "apartment",
                "land",
                "commercial",
                "office",
                "garage",
                "other",
                name="propertytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "operation",
            sa.Enum("sale", "rent", name="operation", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "appraisal",
                "available",
                "reserved",
                "sold",
                "rented",
                "withdrawn",
                name="propertystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rooms", sa.Integer(), nullable=True),
        sa.Column("bedroom_count", sa.Integer(), nullable=True),
        sa.Column("bathroom_count", sa.Integer(), nullable=True),
        sa.Column("covered_m2", sa.Double(), nullable=True),
        sa.Column("total_m2", sa.Double(), nullable=True),
        sa.Column("price", sa.Integer(), nullable=True),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("building_fee", sa.Integer(), nullable=True),
        sa.Column(
            "building_fee_currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("publish_web", sa.Boolean(), nullable=False),
        sa.Column("shared", sa.Boolean(), nullable=False),
        sa.Column("owner_client_id", sa.String(), nullable=True),
        sa.Column("agent_id", sa.String(), nullable=True),
        sa.Column("cover_photo_id", sa.String(), nullable=True),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("relisted_at", sa.DateTime(), nullable=True),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("description", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "agent_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_properties_agency_id_agent_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "owner_client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_properties_agency_id_owner_client_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_properties_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_properties")),
        sa.UniqueConstraint("id", "agency_id", name=op.f("uq_properties_id_agency_id")),
        sa.UniqueConstraint("id", name=op.f("uq_properties_id")),
    )
    op.create_index(
        op.f(
            "ix_properties_agency_id_lat_lng_location_precision_operation_type_status_currency_price_rooms_bedroom_count"
        ),
        "properties",
        [
            "agency_id",
            "lat",
            "lng",
            "location_precision",
            "operation",
            "type",
            "status",
            "currency",
            "price",
            "rooms",
            "bedroom_count",
        ],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_agency_id_owner_client_id_reference_number"),
        "properties",
        ["agency_id", "owner_client_id", "reference_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_agency_id_publish_web_status_reference_number_zone_key_zone"),
        "properties",
        ["agency_id", "publish_web", "status", "reference_number", "zone_key", "zone"],
        unique=False,
    )
    op.create_index(
        op.f(
            "ix_properties_agency_id_reference_number_operation_type_status_currency_price_rooms_bedroom_count"
        ),
        "properties",
        [
            "agency_id",
            "reference_number",
            "operation",
            "type",
            "status",
            "currency",
            "price",
            "rooms",
            "bedroom_count",
        ],
        unique=False,
    )
    op.create_index(
        op.f(
            "ix_properties_agency_id_shared_row_id_operation_type_status_currency_price_rooms_bedroom_count"
        ),
        "properties",
        [
            "agency_id",
            "shared",
            "row_id",
            "operation",
            "type",
            "status",
            "currency",
            "price",
            "rooms",
            "bedroom_count",
        ],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_agency_id_status_created_at_relisted_at_id"),
        "properties",
        ["agency_id", "status", "created_at", "relisted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f(
            "ix_properties_agency_id_status_operation_currency_price_type_zone_key_rooms_bedroom_count_covered_m2_lat_lng_location_precision_owner_client_id"
        ),
        "properties",
        [
            "agency_id",
            "status",
            "operation",
            "currency",
            "price",
            "type",
            "zone_key",
            "rooms",
            "bedroom_count",
            "covered_m2",
            "lat",
            "lng",
            "location_precision",
            "owner_client_id",
        ],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_agency_id_status_reference_number_operation_type_currency_price"),
        "properties",
        ["agency_id", "status", "reference_number", "operation", "type", "currency", "price"],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_agency_id_zone_key_zone"),
        "properties",
        ["agency_id", "zone_key", "zone"],
        unique=False,
    )
    op.create_index(
        "ix_properties_located",
        "properties",
        ["agency_id", "reference_number", "lat", "lng"],
        unique=False,
        sqlite_where=sa.text("lat IS NOT NULL"),
    )
    op.create_index(
        "ix_properties_unlocated",
        "properties",
        ["agency_id", "lat", "reference_number"],
        unique=False,
        sqlite_where=sa.text("lat IS NULL"),
    )
    op.create_table(
        "statements",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("owner_client_id", sa.String(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "issued", "paid", name="settlementstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("issued_on", sa.Date(), nullable=False),
        sa.Column("member_id", sa.String(), nullable=True),
        sa.Column("collected", sa.Integer(), nullable=False),
        sa.Column("commission", sa.Integer(), nullable=False),
        sa.Column("net", sa.Integer(), nullable=False),
        sa.Column("deduction_total", sa.Integer(), nullable=False),
        sa.Column("payout", sa.Integer(), nullable=False),
        sa.Column("paid_on", sa.Date(), nullable=True),
        sa.Column(
            "method",
            sa.Enum(
                "transfer", "cash", "other", name="paymentmethod", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "member_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_statements_agency_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "owner_client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_statements_agency_id_owner_client_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_statements_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_statements")),
        sa.UniqueConstraint("id", "agency_id", name=op.f("uq_statements_id_agency_id")),
        sa.UniqueConstraint("id", name=op.f("uq_statements_id")),
    )
    op.create_index(
        op.f("ix_statements_agency_id_number"), "statements", ["agency_id", "number"], unique=True
    )
    op.create_index(
        op.f("ix_statements_agency_id_owner_client_id_number"),
        "statements",
        ["agency_id", "owner_client_id", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_statements_agency_id_status_number"),
        "statements",
        ["agency_id", "status", "number"],
        unique=False,
    )
    op.create_table(
        "ads",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("property_id", sa.String(), nullable=False),
        sa.Column("medium", sa.String(), nullable=False),
        sa.Column("start", sa.Date(), nullable=False),
        sa.Column("end", sa.Date(), nullable=True),
        sa.Column("stopped", sa.Boolean(), nullable=False),
        sa.Column("last_active_on", sa.Date(), nullable=False),
        sa.Column("cost", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_ads_agency_id_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_ads_agency_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_ads")),
        sa.UniqueConstraint("id", name=op.f("uq_ads_id")),
    )
    op.create_index(
        op.f("ix_ads_agency_id_last_active_on"),
        "ads",
        ["agency_id", "last_active_on"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ads_agency_id_last_active_on_currency_cost"),
        "ads",
        ["agency_id", "last_active_on", "currency", "cost"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ads_agency_id_property_id_last_active_on"),
        "ads",
        ["agency_id", "property_id", "last_active_on"],
        unique=False,
    )
    op.create_index(op.f("ix_ads_agency_id_start"), "ads", ["agency_id", "start"], unique=False)
    op.create_table(
        "appraisals",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("property_id", sa.String(), nullable=False),
        sa.Column("member_id", sa.String(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("comparables", sa.JSON(), nullable=False),
        sa.Column("area_m2", sa.Double(), nullable=False),
        sa.Column("adjustment_pct", sa.Integer(), nullable=False),
        sa.Column("suggested_value", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notes", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "member_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_appraisals_agency_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_appraisals_agency_id_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_appraisals_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_appraisals")),
        sa.UniqueConstraint("id", name=op.f("uq_appraisals_id")),
    )
    op.create_index(
        op.f("ix_appraisals_agency_id_date"), "appraisals", ["agency_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_appraisals_agency_id_property_id_date"),
        "appraisals",
        ["agency_id", "property_id", "date"],
        unique=False,
    )
    op.create_table(
        "calls",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("in", "out", name="calldirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=True),
        sa.Column("property_id", sa.String(), nullable=True),
        sa.Column("member_id", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("result", sa.String(), nullable=True),
        sa.Column("follow_up", sa.Date(), nullable=True),
        sa.Column("notes", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_calls_agency_id_client_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "member_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_calls_agency_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_calls_agency_id_property_id"),
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_calls_agency_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_calls")),
        sa.UniqueConstraint("id", "agency_id", name=op.f("uq_calls_id_agency_id")),
        sa.UniqueConstraint("id", name=op.f("uq_calls_id")),
    )
    op.create_index(op.f("ix_calls_agency_id_at"), "calls", ["agency_id", "at"], unique=False)
    op.create_index(
        op.f("ix_calls_agency_id_at_direction_member_id"),
        "calls",
        ["agency_id", "at", "direction", "member_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calls_agency_id_client_id_at"),
        "calls",
        ["agency_id", "client_id", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calls_agency_id_member_id_at"),
        "calls",
        ["agency_id", "member_id", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calls_agency_id_property_id_at"),
        "calls",
        ["agency_id", "property_id", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calls_agency_id_result_at"), "calls", ["agency_id", "result", "at"], unique=False
    )
    op.create_table(
        "deals",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("property_id", sa.String(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column("agent_id", sa.String(), nullable=True),
        sa.Column(
            "operation",
            sa.Enum("sale", "rent", name="operation", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "offer",
                "reserved",
                "contract",
                "closed",
                "cancelled",
                name="dealstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("stage_changed_at", sa.DateTime(), nullable=False),
        sa.Column("price", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deposit", sa.Integer(), nullable=True),
        sa.Column(
            "deposit_currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("deposit_expires_on", sa.Date(), nullable=True),
        sa.Column("buyer_commission_pct", sa.Integer(), nullable=False),
        sa.Column("seller_commission_pct", sa.Integer(), nullable=False),
        sa.Column("commission", sa.Integer(), nullable=False),
        sa.Column("closed_on", sa.Date(), nullable=True),
        sa.Column("cancellation_reason", sa.String(), nullable=True),
        sa.Column("notes", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "agent_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_deals_agency_id_agent_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_deals_agency_id_client_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_deals_agency_id_property_id"),
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_deals_agency_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_deals")),
        sa.UniqueConstraint("id", "agency_id", name=op.f("uq_deals_id_agency_id")),
        sa.UniqueConstraint("id", name=op.f("uq_deals_id")),
    )
    op.create_index(
        op.f("ix_deals_agency_id_client_id_stage_changed_at"),
        "deals",
        ["agency_id", "client_id", "stage_changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deals_agency_id_closed_on"), "deals", ["agency_id", "closed_on"], unique=False
    )
    op.create_index(
        op.f("ix_deals_agency_id_property_id_stage_changed_at"),
        "deals",
        ["agency_id", "property_id", "stage_changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deals_agency_id_stage_changed_at"),
        "deals",
        ["agency_id", "stage_changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deals_agency_id_stage_currency_agent_id_price_commission"),
        "deals",
        ["agency_id", "stage", "currency", "agent_id", "price", "commission"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deals_agency_id_stage_deposit_expires_on"),
        "deals",
        ["agency_id", "stage", "deposit_expires_on"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deals_agency_id_stage_stage_changed_at"),
        "deals",
        ["agency_id", "stage", "stage_changed_at"],
        unique=False,
    )
    op.create_table(
        "imported_rows",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("fingerprint", sa.String(), nullable=True),
        sa.Column("property_id", sa.String(), nullable=True),
        sa.Column("client_id", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_imported_rows_agency_id_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_imported_rows_agency_id_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_imported_rows_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_imported_rows")),
    )
    op.create_index(
        op.f("ix_imported_rows_agency_id_client_id"),
        "imported_rows",
        ["agency_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_imported_rows_agency_id_fingerprint"),
        "imported_rows",
        ["agency_id", "fingerprint"],
        unique=True,
    )
    op.create_index(
        op.f("ix_imported_rows_agency_id_property_id"),
        "imported_rows",
        ["agency_id", "property_id"],
        unique=False,
    )
    op.create_table(
        "leases",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("property_id", sa.String(), nullable=False),
        sa.Column("tenant_client_id", sa.String(), nullable=False),
        sa.Column("owner_client_id", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "active", "ended", name="leasestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("start", sa.Date(), nullable=False),
        sa.Column("end", sa.Date(), nullable=False),
        sa.Column("monthly_rent", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("due_day", sa.Integer(), nullable=False),
        sa.Column("commission_pct", sa.Integer(), nullable=False),
        sa.Column("daily_late_interest_pct", sa.Integer(), nullable=False),
        sa.Column(
            "adjustment_method",
            sa.Enum(
                "none", "fixed", "index", name="adjustmentmethod", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("adjust_every_months", sa.Integer(), nullable=True),
        sa.Column("adjust_pct", sa.Integer(), nullable=True),
        sa.Column("index_name", sa.String(), nullable=True),
        sa.Column(
            "index_frequency",
            sa.Enum("daily", "monthly", name="indexfrequency", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("index_lag_months", sa.Integer(), nullable=False),
        sa.Column("first_billed_period", sa.String(), nullable=False),
        sa.Column("opening_debt", sa.Integer(), nullable=True),
        sa.Column("deposit", sa.Integer(), nullable=True),
        sa.Column(
            "deposit_currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("deposit_refunded_on", sa.Date(), nullable=True),
        sa.Column("guarantor_name", sa.String(), nullable=True),
        sa.Column("guarantor_phone", sa.String(), nullable=True),
        sa.Column("notes", sa.String(), nullable=True),
        sa.Column("ended_on", sa.Date(), nullable=True),
        sa.Column("effective_end", sa.Date(), nullable=False),
        sa.Column("current_rent", sa.Integer(), nullable=False),
        sa.Column("balance", sa.Integer(), nullable=False),
        sa.Column("oldest_unpaid_due_on", sa.Date(), nullable=False),
        sa.Column("next_adjustment_on", sa.Date(), nullable=True),
        sa.Column("is_renewed", sa.Boolean(), nullable=False),
        sa.Column("next_sync_on", sa.Date(), nullable=True),
        sa.Column("announced_end", sa.Date(), nullable=True),
        sa.Column("announced_adjustment_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "owner_client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_leases_agency_id_owner_client_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_leases_agency_id_property_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "tenant_client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_leases_agency_id_tenant_client_id"),
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_leases_agency_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_leases")),
        sa.UniqueConstraint("id", "agency_id", name=op.f("uq_leases_id_agency_id")),
        sa.UniqueConstraint("id", name=op.f("uq_leases_id")),
    )
    op.create_index(op.f("ix_leases_agency_id"), "leases", ["agency_id"], unique=False)
    op.create_index(
        op.f("ix_leases_agency_id_next_adjustment_on"),
        "leases",
        ["agency_id", "next_adjustment_on"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leases_agency_id_next_sync_on"),
        "leases",
        ["agency_id", "next_sync_on"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leases_agency_id_oldest_unpaid_due_on"),
        "leases",
        ["agency_id", "oldest_unpaid_due_on"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leases_agency_id_owner_client_id"),
        "leases",
        ["agency_id", "owner_client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leases_agency_id_property_id"),
        "leases",
        ["agency_id", "property_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leases_agency_id_status"), "leases", ["agency_id", "status"], unique=False
    )
    op.create_index(
        op.f("ix_leases_agency_id_status_effective_end"),
        "leases",
        ["agency_id", "status", "effective_end"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leases_agency_id_tenant_client_id"),
        "leases",
        ["agency_id", "tenant_client_id"],
        unique=False,
    )
    op.create_table(
        "matches",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("interest_id", sa.String(), nullable=False),
        sa.Column("property_id", sa.String(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column("seen", sa.Boolean(), nullable=False),
        sa.Column("dismissed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id", "client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_matches_agency_id_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "interest_id"],
            ["interests.agency_id", "interests.id"],
            name=op.f("fk_matches_agency_id_interest_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_matches_agency_id_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_matches_agency_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_matches")),
        sa.UniqueConstraint("id", name=op.f("uq_matches_id")),
    )
    op.create_index(
        op.f("ix_matches_agency_id_client_id_dismissed"),
        "matches",
        ["agency_id", "client_id", "dismissed"],
        unique=False,
    )
    op.create_index(
        op.f("ix_matches_agency_id_dismissed"), "matches", ["agency_id", "dismissed"], unique=False
    )
    op.create_index(
        op.f("ix_matches_agency_id_interest_id_property_id"),
        "matches",
        ["agency_id", "interest_id", "property_id"],
        unique=True,
    )
    op.create_index(
        op.f("ix_matches_agency_id_property_id_client_id_dismissed"),
        "matches",
        ["agency_id", "property_id", "client_id", "dismissed"],
        unique=False,
    )
    op.create_index(
        op.f("ix_matches_agency_id_property_id_dismissed"),
        "matches",
        ["agency_id", "property_id", "dismissed"],
        unique=False,
    )
    op.create_index(
        op.f("ix_matches_agency_id_seen_dismissed"),
        "matches",
        ["agency_id", "seen", "dismissed"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("property_id", sa.String(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("file_key", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_photos_agency_id_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_photos_agency_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_photos")),
        sa.UniqueConstraint("id", name=op.f("uq_photos_id")),
    )
    op.create_index(
        op.f("ix_photos_agency_id_property_id_position"),
        "photos",
        ["agency_id", "property_id", "position"],
        unique=False,
    )
    op.create_table(
        "property_costs",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("property_id", sa.String(), nullable=False),
        sa.Column("concept", sa.String(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_property_costs_agency_id_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_property_costs_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_property_costs")),
        sa.UniqueConstraint("id", "agency_id", name=op.f("uq_property_costs_id_agency_id")),
        sa.UniqueConstraint("id", name=op.f("uq_property_costs_id")),
    )
    op.create_index(
        op.f("ix_property_costs_agency_id_currency_amount"),
        "property_costs",
        ["agency_id", "currency", "amount"],
        unique=False,
    )
    op.create_index(
        op.f("ix_property_costs_agency_id_date"),
        "property_costs",
        ["agency_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_property_costs_agency_id_property_id_date"),
        "property_costs",
        ["agency_id", "property_id", "date"],
        unique=False,
    )
    op.create_table(
        "property_links",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("property_id", sa.String(), nullable=False),
        sa.Column("token", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_property_links_agency_id_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_property_links_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_property_links")),
        sa.UniqueConstraint("id", name=op.f("uq_property_links_id")),
        sa.UniqueConstraint("token", name=op.f("uq_property_links_token")),
    )
    op.create_index(
        op.f("ix_property_links_agency_id_property_id"),
        "property_links",
        ["agency_id", "property_id"],
        unique=True,
    )
    op.create_table(
        "property_price_changes",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("property_id", sa.String(), nullable=False),
        sa.Column("previous_price", sa.Integer(), nullable=True),
        sa.Column(
            "previous_currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("price", sa.Integer(), nullable=True),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("at", sa.DateTime(), nullable=False),
        sa.Column("member_id", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "member_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_property_price_changes_agency_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_property_price_changes_agency_id_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_property_price_changes_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_property_price_changes")),
        sa.UniqueConstraint("id", name=op.f("uq_property_price_changes_id")),
    )
    op.create_index(
        op.f("ix_property_price_changes_agency_id_property_id"),
        "property_price_changes",
        ["agency_id", "property_id"],
        unique=False,
    )
    op.create_table(
        "property_status_changes",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("property_id", sa.String(), nullable=False),
        sa.Column(
            "previous_status",
            sa.Enum(
                "appraisal",
                "available",
                "reserved",
                "sold",
                "rented",
                "withdrawn",
                name="propertystatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "appraisal",
                "available",
                "reserved",
                "sold",
                "rented",
                "withdrawn",
                name="propertystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(), nullable=False),
        sa.Column("member_id", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "member_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_property_status_changes_agency_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_property_status_changes_agency_id_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_property_status_changes_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_property_status_changes")),
        sa.UniqueConstraint("id", name=op.f("uq_property_status_changes_id")),
    )
    op.create_index(
        op.f("ix_property_status_changes_agency_id_property_id"),
        "property_status_changes",
        ["agency_id", "property_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_property_status_changes_agency_id_status_at"),
        "property_status_changes",
        ["agency_id", "status", "at"],
        unique=False,
    )
    op.create_table(
        "signboards",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("code_key", sa.String(), nullable=False),
        sa.Column("size", sa.String(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "warehouse",
                "placed",
                "damaged",
                "lost",
                name="signboardstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("property_id", sa.String(), nullable=True),
        sa.Column("placed_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_signboards_agency_id_property_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_signboards_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_signboards")),
        sa.UniqueConstraint("id", "agency_id", name=op.f("uq_signboards_id_agency_id")),
        sa.UniqueConstraint("id", name=op.f("uq_signboards_id")),
    )
    op.create_index(
        op.f("ix_signboards_agency_id_code_key"),
        "signboards",
        ["agency_id", "code_key"],
        unique=True,
    )
    op.create_index(
        op.f("ix_signboards_agency_id_property_id_code_key"),
        "signboards",
        ["agency_id", "property_id", "code_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_signboards_agency_id_status_code_key"),
        "signboards",
        ["agency_id", "status", "code_key"],
        unique=False,
    )
    op.create_table(
        "timeline_events",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "note",
                "inquiry",
                "clientCreated",
                "stageChange",
                "appraisal",
                "dealStage",
                "signboardPlaced",
                "signboardRemoved",
                "propertyCreated",
                "statusChange",
                "priceChange",
                "leaseStarted",
                "leaseEnded",
                "call",
                "visit",
                "sheetSent",
                name="timelinekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=True),
        sa.Column("property_id", sa.String(), nullable=True),
        sa.Column("member_id", sa.String(), nullable=True),
        sa.Column("ref_id", sa.String(), nullable=True),
        sa.Column(
            "permission",
            sa.Enum(
                "records",
                "deleteProperty",
                "sales",
                "rentals",
                "administration",
                name="permission",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id", "client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_timeline_events_agency_id_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "member_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_timeline_events_agency_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_timeline_events_agency_id_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_timeline_events_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_timeline_events")),
        sa.UniqueConstraint("id", name=op.f("uq_timeline_events_id")),
    )
    op.create_index(
        op.f("ix_timeline_events_agency_id_client_id_at"),
        "timeline_events",
        ["agency_id", "client_id", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timeline_events_agency_id_property_id_at"),
        "timeline_events",
        ["agency_id", "property_id", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timeline_events_agency_id_ref_id"),
        "timeline_events",
        ["agency_id", "ref_id"],
        unique=False,
    )
    op.create_table(
        "agenda_items",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "visit",
                "call",
                "meeting",
                "appraisal",
                "other",
                name="agendaitemtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start", sa.DateTime(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=True),
        sa.Column("property_id", sa.String(), nullable=True),
        sa.Column("member_id", sa.String(), nullable=False),
        sa.Column("call_id", sa.String(), nullable=True),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("remind", sa.Boolean(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "interested",
                "undecided",
                "notInterested",
                "noShow",
                name="visitoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("feedback", sa.String(), nullable=True),
        sa.Column("notes", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "call_id"],
            ["calls.agency_id", "calls.id"],
            name=op.f("fk_agenda_items_agency_id_call_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_agenda_items_agency_id_client_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "member_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_agenda_items_agency_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
            name=op.f("fk_agenda_items_agency_id_property_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_agenda_items_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_agenda_items")),
        sa.UniqueConstraint("id", name=op.f("uq_agenda_items_id")),
    )
    op.create_index(
        op.f("ix_agenda_items_agency_id_call_id"),
        "agenda_items",
        ["agency_id", "call_id"],
        unique=True,
    )
    op.create_index(
        op.f("ix_agenda_items_agency_id_client_id_start"),
        "agenda_items",
        ["agency_id", "client_id", "start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_agenda_items_agency_id_member_id_done_start"),
        "agenda_items",
        ["agency_id", "member_id", "done", "start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_agenda_items_agency_id_member_id_start"),
        "agenda_items",
        ["agency_id", "member_id", "start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_agenda_items_agency_id_property_id_start"),
        "agenda_items",
        ["agency_id", "property_id", "start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_agenda_items_agency_id_start"),
        "agenda_items",
        ["agency_id", "start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_agenda_items_agency_id_type_done_start"),
        "agenda_items",
        ["agency_id", "type", "done", "start"],
        unique=False,
    )
    op.create_table(
        "charges",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("lease_id", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "rent",
                "openingDebt",
                "penalty",
                "adjustment",
                "refund",
                name="chargekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("period", sa.String(), nullable=False),
        sa.Column("due_on", sa.Date(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("owner_client_id", sa.String(), nullable=False),
        sa.Column("commission_pct", sa.Integer(), nullable=False),
        sa.Column("daily_late_interest_pct", sa.Integer(), nullable=False),
        sa.Column("rent", sa.Integer(), nullable=False),
        sa.Column("carried_adjustment", sa.Integer(), nullable=False),
        sa.Column("interest", sa.Integer(), nullable=False),
        sa.Column("line_total", sa.Integer(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("paid", sa.Integer(), nullable=False),
        sa.Column("balance", sa.Integer(), nullable=False),
        sa.Column("collected", sa.Integer(), nullable=False),
        sa.Column("commission_base", sa.Integer(), nullable=False),
        sa.Column("index_name", sa.String(), nullable=True),
        sa.Column("initial_rent", sa.Integer(), nullable=True),
        sa.Column("base_index_date", sa.Date(), nullable=True),
        sa.Column("adjustment_index_date", sa.Date(), nullable=True),
        sa.Column("is_adjustment_pending", sa.Boolean(), nullable=False),
        sa.Column("adjustment_difference", sa.Integer(), nullable=True),
        sa.Column("is_announced", sa.Boolean(), nullable=False),
        sa.Column("voided_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "lease_id"],
            ["leases.agency_id", "leases.id"],
            name=op.f("fk_charges_agency_id_lease_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "owner_client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_charges_agency_id_owner_client_id"),
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_charges_agency_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_charges")),
        sa.UniqueConstraint("id", "agency_id", name=op.f("uq_charges_id_agency_id")),
        sa.UniqueConstraint("id", name=op.f("uq_charges_id")),
    )
    op.create_index(
        "ix_charges_adjustment_pending",
        "charges",
        ["agency_id"],
        unique=False,
        sqlite_where=sa.text("is_adjustment_pending = 1"),
    )
    op.create_index(
        op.f("ix_charges_agency_id_lease_id_period"),
        "charges",
        ["agency_id", "lease_id", "period"],
        unique=False,
    )
    op.create_index(
        op.f("ix_charges_agency_id_owner_client_id"),
        "charges",
        ["agency_id", "owner_client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_charges_agency_id_period"), "charges", ["agency_id", "period"], unique=False
    )
    op.create_index(
        op.f("ix_charges_agency_id_period_voided_at_currency_due_on_paid_balance_lease_id"),
        "charges",
        ["agency_id", "period", "voided_at", "currency", "due_on", "paid", "balance", "lease_id"],
        unique=False,
    )
    op.create_index(
        "ix_charges_indexed",
        "charges",
        ["agency_id", "index_name", "base_index_date", "adjustment_index_date"],
        unique=False,
        sqlite_where=sa.text("index_name IS NOT NULL"),
    )
    op.create_index(
        "ix_charges_unpaid",
        "charges",
        ["agency_id", "due_on", "row_id", "currency", "balance"],
        unique=False,
        sqlite_where=sa.text("balance > 0"),
    )
    op.create_index(
        "ix_charges_unpaid_by_lease",
        "charges",
        ["agency_id", "lease_id", "due_on", "balance"],
        unique=False,
        sqlite_where=sa.text("balance > 0"),
    )
    op.create_index(
        "uq_charges_rent_period",
        "charges",
        ["agency_id", "lease_id", "period"],
        unique=True,
        sqlite_where=sa.text("kind = 'rent' AND voided_at IS NULL"),
    )
    op.create_table(
        "deal_stage_changes",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("deal_id", sa.String(), nullable=False),
        sa.Column(
            "previous_stage",
            sa.Enum(
                "offer",
                "reserved",
                "contract",
                "closed",
                "cancelled",
                name="dealstage",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "offer",
                "reserved",
                "contract",
                "closed",
                "cancelled",
                name="dealstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("price", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(), nullable=False),
        sa.Column("member_id", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "deal_id"],
            ["deals.agency_id", "deals.id"],
            name=op.f("fk_deal_stage_changes_agency_id_deal_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "member_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_deal_stage_changes_agency_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_deal_stage_changes_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_deal_stage_changes")),
        sa.UniqueConstraint("id", name=op.f("uq_deal_stage_changes_id")),
    )
    op.create_index(
        op.f("ix_deal_stage_changes_agency_id_at"),
        "deal_stage_changes",
        ["agency_id", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deal_stage_changes_agency_id_deal_id"),
        "deal_stage_changes",
        ["agency_id", "deal_id"],
        unique=False,
    )
    op.create_table(
        "settlements",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("lease_id", sa.String(), nullable=False),
        sa.Column("owner_client_id", sa.String(), nullable=False),
        sa.Column("period", sa.String(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "issued", "paid", name="settlementstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("collected", sa.Integer(), nullable=False),
        sa.Column("commission", sa.Integer(), nullable=False),
        sa.Column("net", sa.Integer(), nullable=False),
        sa.Column("deduction_total", sa.Integer(), nullable=False),
        sa.Column("payout", sa.Integer(), nullable=False),
        sa.Column("statement_id", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "lease_id"],
            ["leases.agency_id", "leases.id"],
            name=op.f("fk_settlements_agency_id_lease_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "owner_client_id"],
            ["clients.agency_id", "clients.id"],
            name=op.f("fk_settlements_agency_id_owner_client_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "statement_id"],
            ["statements.agency_id", "statements.id"],
            name=op.f("fk_settlements_agency_id_statement_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_settlements_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_settlements")),
        sa.UniqueConstraint("id", "agency_id", name=op.f("uq_settlements_id_agency_id")),
        sa.UniqueConstraint("id", name=op.f("uq_settlements_id")),
    )
    op.create_index(
        op.f("ix_settlements_agency_id_lease_id_period"),
        "settlements",
        ["agency_id", "lease_id", "period"],
        unique=False,
    )
    op.create_index(
        op.f("ix_settlements_agency_id_owner_client_id_period"),
        "settlements",
        ["agency_id", "owner_client_id", "period"],
        unique=False,
    )
    op.create_index(
        op.f("ix_settlements_agency_id_period"),
        "settlements",
        ["agency_id", "period"],
        unique=False,
    )
    op.create_index(
        op.f("ix_settlements_agency_id_period_currency_commission_collected"),
        "settlements",
        ["agency_id", "period", "currency", "commission", "collected"],
        unique=False,
    )
    op.create_index(
        op.f("ix_settlements_agency_id_statement_id_period"),
        "settlements",
        ["agency_id", "statement_id", "period"],
        unique=False,
    )
    op.create_index(
        "ix_settlements_draft_by_owner",
        "settlements",
        ["agency_id", "owner_client_id", "currency", "payout", "statement_id"],
        unique=False,
        sqlite_where=sa.text("statement_id IS NULL"),
    )
    op.create_index(
        "uq_settlements_draft",
        "settlements",
        ["agency_id", "lease_id", "period", "owner_client_id"],
        unique=True,
        sqlite_where=sa.text("statement_id IS NULL"),
    )
    op.create_table(
        "sign_moves",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("signboard_id", sa.String(), nullable=False),
        sa.Column(
            "from_status",
            sa.Enum(
                "warehouse",
                "placed",
                "damaged",
                "lost",
                name="signboardstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("from_property_id", sa.String(), nullable=True),
        sa.Column("from_address", sa.String(), nullable=True),
        sa.Column(
            "to_status",
            sa.Enum(
                "warehouse",
                "placed",
                "damaged",
                "lost",
                name="signboardstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("to_property_id", sa.String(), nullable=True),
        sa.Column("to_address", sa.String(), nullable=True),
        sa.Column("at", sa.DateTime(), nullable=False),
        sa.Column("member_id", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "member_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_sign_moves_agency_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "signboard_id"],
            ["signboards.agency_id", "signboards.id"],
            name=op.f("fk_sign_moves_agency_id_signboard_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_sign_moves_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_sign_moves")),
        sa.UniqueConstraint("id", name=op.f("uq_sign_moves_id")),
    )
    op.create_index(
        op.f("ix_sign_moves_agency_id_at"), "sign_moves", ["agency_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_sign_moves_agency_id_from_property_id"),
        "sign_moves",
        ["agency_id", "from_property_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_moves_agency_id_signboard_id"),
        "sign_moves",
        ["agency_id", "signboard_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_moves_agency_id_to_property_id"),
        "sign_moves",
        ["agency_id", "to_property_id"],
        unique=False,
    )
    op.create_table(
        "charge_lines",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("charge_id", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("buildingFee", "other", name="chargelinekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("concept", sa.String(), nullable=True),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id", "charge_id"],
            ["charges.agency_id", "charges.id"],
            name=op.f("fk_charge_lines_agency_id_charge_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_charge_lines_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_charge_lines")),
        sa.UniqueConstraint("id", name=op.f("uq_charge_lines_id")),
    )
    op.create_index(
        op.f("ix_charge_lines_agency_id_charge_id"),
        "charge_lines",
        ["agency_id", "charge_id"],
        unique=False,
    )
    op.create_table(
        "deductions",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("settlement_id", sa.String(), nullable=False),
        sa.Column("concept", sa.String(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("cost_id", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "cost_id"],
            ["property_costs.agency_id", "property_costs.id"],
            name=op.f("fk_deductions_agency_id_cost_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "settlement_id"],
            ["settlements.agency_id", "settlements.id"],
            name=op.f("fk_deductions_agency_id_settlement_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_deductions_agency_id")
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_deductions")),
        sa.UniqueConstraint("id", name=op.f("uq_deductions_id")),
    )
    op.create_index(
        op.f("ix_deductions_agency_id_cost_id"), "deductions", ["agency_id", "cost_id"], unique=True
    )
    op.create_index(
        op.f("ix_deductions_agency_id_settlement_id"),
        "deductions",
        ["agency_id", "settlement_id"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("row_id", sa.Integer(), nullable=False),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("agency_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("charge_id", sa.String(), nullable=False),
        sa.Column("lease_id", sa.String(), nullable=False),
        sa.Column("period", sa.String(), nullable=False),
        sa.Column("receipt_number", sa.Integer(), nullable=False),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "transfer", "cash", "other", name="paymentmethod", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.String(), nullable=True),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("exchange_rate", sa.Integer(), nullable=True),
        sa.Column("settled_amount", sa.Integer(), nullable=False),
        sa.Column(
            "settlement_currency",
            sa.Enum(
                "ARS",
                "UYU",
                "CLP",
                "PYG",
                "USD",
                "CLF",
                "UYI",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("waive_interest", sa.Boolean(), nullable=False),
        sa.Column("interest_amount", sa.Integer(), nullable=False),
        sa.Column("rent_amount", sa.Integer(), nullable=False),
        sa.Column("line_amount", sa.Integer(), nullable=False),
        sa.Column("waived_interest", sa.Integer(), nullable=False),
        sa.Column("balance_after", sa.Integer(), nullable=False),
        sa.Column("voided_at", sa.DateTime(), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.Column("voided_by_member_id", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "charge_id"],
            ["charges.agency_id", "charges.id"],
            name=op.f("fk_payments_agency_id_charge_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "lease_id"],
            ["leases.agency_id", "leases.id"],
            name=op.f("fk_payments_agency_id_lease_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "member_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_payments_agency_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "voided_by_member_id"],
            ["members.agency_id", "members.id"],
            name=op.f("fk_payments_agency_id_voided_by_member_id"),
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_payments_agency_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_payments")),
        sa.UniqueConstraint("id", name=op.f("uq_payments_id")),
    )
    op.create_index(
        op.f("ix_payments_agency_id_charge_id_receipt_number"),
        "payments",
        ["agency_id", "charge_id", "receipt_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_agency_id_lease_id_receipt_number"),
        "payments",
        ["agency_id", "lease_id", "receipt_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_agency_id_paid_on"), "payments", ["agency_id", "paid_on"], unique=False
    )
    op.create_index(
        op.f("ix_payments_agency_id_receipt_number"),
        "payments",
        ["agency_id", "receipt_number"],
        unique=True,
    )

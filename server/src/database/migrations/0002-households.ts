import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table households (
      id uuid primary key,
      version bigint not null check (version > 0),
      latest_timestamp bigint not null,
      name text not null check (char_length(name) between 1 and 40),
      language text not null,
      choosing_time text check (choosing_time in ('morning', 'evening')),
      switch_hour integer not null check (switch_hour between 1 and 23),
      school_days integer[] not null check (cardinality(school_days) > 0),
      created_at bigint not null,
      edited_at jsonb not null
    );

    create table members (
      household_id uuid not null references households on delete cascade,
      id uuid not null unique,
      version bigint not null,
      email text not null,
      joined_at bigint not null,
      primary key (household_id, id),
      -- Deferred because deleting an account removes the user before the member.
      foreign key (id, email) references users (id, email) deferrable initially deferred
    );

    create table children (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      version bigint not null,
      name text not null check (char_length(name) between 1 and 30),
      color text not null,
      avatar text not null,
      daily_confirm_limit integer not null check (daily_confirm_limit between 1 and 5),
      category_limits jsonb not null,
      speech boolean not null,
      fixed_layout boolean not null,
      calm boolean not null,
      steady_taps boolean not null,
      allergies jsonb not null,
      layout_snack_ids uuid[] not null,
      deleted boolean not null,
      created_at bigint not null,
      edited_at jsonb not null,
      primary key (household_id, id)
    );

    create table snacks (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      version bigint not null,
      name text not null check (char_length(name) between 1 and 40),
      picture jsonb not null,
      category text not null,
      available boolean not null,
      running_low boolean not null,
      offered_to jsonb not null,
      note text not null check (char_length(note) <= 80),
      allergen_answers jsonb not null,
      deleted boolean not null,
      created_at bigint not null,
      edited_at jsonb not null,
      primary key (household_id, id)
    );

    create table recipients (
      household_id uuid not null references households on delete cascade,
      id uuid not null,
      version bigint not null,
      label text not null check (char_length(label) between 1 and 30),
      phone text not null check (phone ~ '^[+][1-9][0-9]{6,14}$'),
      enabled boolean not null,
      phone_revision integer not null check (phone_revision >= 0),
      test_delivery jsonb,
      created_at bigint not null,
      edited_at jsonb not null,
      primary key (household_id, id),
      -- Deferred because one request may move a number from one recipient to another.
      unique (household_id, phone) deferrable initially deferred
    );

    create table favorites (
      household_id uuid not null,
      id uuid not null,
      version bigint not null,
      recent_boxes jsonb not null,
      primary key (household_id, id),
      foreign key (household_id, id) references children on delete cascade
    );

    create table boxes (
      household_id uuid not null,
      id text not null,
      version bigint not null,
      child_id uuid not null,
      date date not null,
      draft_slots jsonb not null check (jsonb_array_length(draft_slots) = 9),
      draft_edited_at bigint not null,
      confirmation jsonb,
      confirm_count integer not null check (confirm_count >= 0),
      unlocked boolean not null check (not unlocked or confirmation is not null),
      conflict text,
      deliveries jsonb not null,
      packing jsonb not null,
      primary key (household_id, id),
      unique (household_id, date, child_id),
      foreign key (household_id, child_id) references children on delete cascade
    );
    create index on boxes (household_id, version);

    create table removed_records (
      household_id uuid not null references households on delete cascade,
      table_name text not null check (table_name in ('members', 'recipients')),
      id uuid not null,
      version bigint not null,
      primary key (household_id, table_name, id)
    );

    create table command_outcomes (
      household_id uuid not null references households on delete cascade,
      command_id uuid not null,
      rejection text,
      created_at bigint not null,
      primary key (household_id, command_id)
    );

    create table texts (
      household_id uuid not null references households on delete cascade,
      id bigint generated always as identity,
      -- No foreign key: a text outlives its recipient until it has been cancelled.
      recipient_id uuid not null,
      box_id text,
      request jsonb not null,
      status text not null default 'queued' check (status in ('queued', 'sending')),
      queued_at bigint not null,
      deadline bigint check ((deadline is null) = (status = 'queued')),
      primary key (household_id, id)
    );
    create index on texts (status, id);

    create table failed_texts (
      household_id uuid not null references households on delete cascade,
      id bigint not null,
      box_id text not null,
      request jsonb not null,
      failed_at bigint not null,
      mail_due_at bigint not null,
      primary key (household_id, id)
    );

    create table invites (
      household_id uuid primary key references households on delete cascade,
      code text not null unique check (char_length(code) = 6),
      expires_at bigint not null
    );

    create table photos (
      household_id uuid not null references households on delete cascade,
      hash text not null check (hash ~ '^[0-9a-f]{64}$'),
      jpeg bytea not null check (octet_length(jpeg) < 200000),
      unused_since bigint,
      primary key (household_id, hash)
    );
  `.execute(database);
}

import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique check (email = lower(email)),
      created_at bigint not null,
      unique (id, email)
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      device_name text,
      last_seen_at bigint not null
    );
    create index on sessions (user_id);

    create table revoked_sessions (
      id uuid primary key
    );

    create table one_time_codes (
      email text not null,
      purpose text not null check (purpose in ('sign-in', 'gate')),
      code_hash text not null,
      attempt_count integer not null check (attempt_count >= 0),
      expires_at bigint not null,
      primary key (email, purpose)
    );

    create table rate_limits (
      key text primary key,
      use_count integer not null check (use_count > 0),
      expires_at bigint not null
    );
  `.execute(database);
}

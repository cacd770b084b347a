export async function up(knex) {
  await knex.raw(`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      password_hash text,
      is_email_verified boolean not null default false,
      role text not null default 'athlete' check (role in ('athlete', 'coach')),
      tier text not null default 'starter' check (tier in ('starter', 'pro')),
      token_version integer not null default 0,
      revision bigint not null default 0,
      created_at timestamptz not null default now(),
      deleted_at timestamptz
    );

    create table refresh_tokens (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      token_version integer not null,
      family_id uuid not null,
      parent_hash text,
      expires_at timestamptz not null
    );
    create index on refresh_tokens (user_id);
    create index on refresh_tokens (family_id);

    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    -- The columns and their order are those that rate-limiter-flexible expects.
    create table rate_limits (
      key text primary key,
      points integer not null default 0,
      expire bigint
    );

    create table record_versions (
      user_id uuid not null references users on delete cascade,
      collection text collate "C" not null,
      id text collate "C" not null,
      revision bigint not null,
      updated_at timestamptz not null,
      is_edit boolean not null default false,
      primary key (id, collection, user_id)
    );
    create index on record_versions (user_id, revision);

    create table profiles (
      user_id uuid not null references users on delete cascade,
      id text not null,
      name text not null,
      sex text not null,
      birth_year integer not null,
      height_cm float8 not null,
      goal text not null,
      experience text not null,
      equipment text[] not null,
      activity_level text not null,
      units text not null,
      health_sync_enabled boolean not null,
      time_zone text,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );
  `);
}

export async function down(knex) {
  await knex.raw(
    'drop table profiles, record_versions, rate_limits, sign_in_codes, refresh_tokens, users',
  );
}

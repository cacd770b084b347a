export async function up(knex) {
  await knex.raw(`
    create table workout_imports (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      source text not null,
      session_count integer not null,
      set_count integer not null,
      first_date date not null,
      last_date date not null,
      exercise_mappings jsonb not null,
      created_at timestamptz not null
    );
    create index on workout_imports (user_id);

    -- A row outlives its session, so a session that the user deleted is not imported again.
    create table imported_sessions (
      user_id uuid not null references users on delete cascade,
      source_key text not null,
      session_id uuid not null,
      import_id uuid references workout_imports on delete set null,
      primary key (user_id, source_key)
    );
    create index on imported_sessions (import_id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table imported_sessions, workout_imports');
}

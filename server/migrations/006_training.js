export async function up(knex) {
  await knex.raw(`
    create table sessions (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      date date not null,
      title text not null,
      program_id uuid,
      program_day_id uuid,
      started_at timestamptz not null,
      ended_at timestamptz,
      notes text not null,
      status text not null,
      edited_at timestamptz,
      is_reduced_load boolean not null,
      volume_kg float8 not null,
      set_count integer not null,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on sessions (user_id, date);

    create table set_entries (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      session_id uuid not null,
      date date not null,
      exercise_id text not null,
      exercise_index integer not null,
      index integer not null,
      type text not null,
      weight_kg float8 not null,
      reps integer not null,
      rpe float8,
      duration_sec integer,
      distance_m float8,
      superset_group integer,
      notes text not null,
      form_reps integer,
      rom_pct float8,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on set_entries (user_id, session_id);

    create table exercise_settings (
      user_id uuid not null references users on delete cascade,
      id text not null,
      note text not null,
      weight_unit text,
      weight_step float8,
      bar_weight float8,
      rest_sec integer,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table exercise_settings, set_entries, sessions');
}

export async function up(knex) {
  await knex.raw(`
    create table programs (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      assigned_by_id uuid,
      assigned_by_name text,
      source text not null,
      title text not null,
      weeks integer not null,
      days_per_week integer not null,
      status text not null,
      days jsonb not null,
      skipped_day_ids uuid[] not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );

    -- The server-owned fields of each program that the owner did not write.
    create table program_origins (
      user_id uuid not null references users on delete cascade,
      program_id uuid not null,
      source text not null,
      assigned_by_id uuid references users on delete set null,
      assigned_by_name text,
      primary key (user_id, program_id)
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table program_origins, programs');
}

export async function up(knex) {
  await knex.raw(`
    create table assessment_results (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      type text not null,
      version integer not null,
      answers jsonb not null,
      result jsonb not null,
      taken_at timestamptz not null,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );

    create table supplement_items (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      name text not null,
      dose float8 not null,
      unit text not null,
      times text[] not null,
      is_stopped boolean not null,
      start_date date not null,
      past_schedules jsonb not null,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );

    create table supplement_logs (
      user_id uuid not null references users on delete cascade,
      id text not null,
      item_id uuid not null,
      date date not null,
      time text not null,
      taken boolean not null,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table supplement_logs, supplement_items, assessment_results');
}

export async function up(knex) {
  await knex.raw(`
    create table check_ins (
      user_id uuid not null references users on delete cascade,
      id date not null,
      date date not null,
      sleep_quality integer not null,
      energy integer not null,
      soreness integer not null,
      stress integer not null,
      mood integer not null,
      sleep_hours float8,
      sleep_source text,
      hrv_ms float8,
      hrv_metric text,
      hrv_source text,
      readiness integer not null,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on check_ins (user_id, date);
  `);
}

export async function down(knex) {
  await knex.raw('drop table check_ins');
}

export async function up(knex) {
  await knex.raw(`
    create table exercises (
      id text primary key,
      name text not null,
      aliases text[] not null,
      category text not null,
      equipment text[] not null,
      primary_muscles text[] not null,
      secondary_muscles text[] not null,
      movement_pattern text not null,
      difficulty text not null,
      popularity integer not null,
      tracking_type text not null,
      load_type text not null,
      default_rest_sec integer not null,
      form_check_eligible boolean not null,
      form_check_lift text,
      instructions text not null,
      common_mistake text not null
    );

    create table custom_exercises (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      name text not null,
      category text not null,
      equipment text[] not null,
      primary_muscles text[] not null,
      secondary_muscles text[] not null,
      tracking_type text not null,
      load_type text not null,
      instructions text not null,
      default_rest_sec integer not null,
      is_archived boolean not null,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table custom_exercises, exercises');
}

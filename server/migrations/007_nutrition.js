export async function up(knex) {
  await knex.raw(`
    create table meals (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      date date not null,
      slot text not null,
      name text not null,
      grams float8,
      kcal float8 not null,
      protein_g float8 not null,
      carbs_g float8 not null,
      fat_g float8 not null,
      source text not null,
      photo_key text,
      ai_estimated boolean not null,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on meals (user_id, date);

    create table custom_foods (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      barcode text,
      name text not null,
      per100g jsonb not null,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );

    create table nutrition_targets (
      user_id uuid not null references users on delete cascade,
      id date not null,
      kcal integer not null,
      protein_g integer not null,
      carbs_g integer not null,
      fat_g integer not null,
      method text not null,
      weight_kg float8,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table nutrition_targets, custom_foods, meals');
}

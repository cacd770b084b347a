export async function up(knex) {
  await knex.raw(`
    create extension if not exists pg_trgm;
    create extension if not exists unaccent;

    create table photos (
      photo_key text primary key,
      user_id uuid not null references users on delete cascade,
      is_purged boolean not null default false,
      created_at timestamptz not null default now()
    );
    create index on photos (user_id);

    -- The id of a product is its GTIN-14. A generic food has no barcode.
    create table foods (
      id text collate "C" primary key,
      source text not null,
      barcode text,
      name text not null,
      brand text,
      aliases text,
      per100g jsonb not null,
      portions jsonb not null,
      is_common boolean not null,
      popularity real not null,
      search_vector tsvector not null
    );
    create index foods_common on foods (popularity) where is_common;
    create index foods_generic on foods using gin (search_vector) where barcode is null;
    create index foods_scanned_products on foods using gin (search_vector)
      where barcode is not null and popularity > -2;
    create index foods_other_products on foods using gin (search_vector)
      where barcode is not null and popularity <= -2;

    create table food_terms (
      term text collate "C" primary key,
      food_count integer not null,
      generic_food_count integer not null
    );
    create index on food_terms using gin (term gin_trgm_ops);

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
      basis jsonb,
      portions jsonb,
      logged_at timestamptz,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on meals (user_id, date);
    create index on meals (photo_key) where photo_key is not null;

    create table custom_foods (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      barcode text,
      name text not null,
      per100g jsonb not null,
      portions jsonb not null,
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
  await knex.raw('drop table nutrition_targets, custom_foods, meals, food_terms, foods, photos');
}

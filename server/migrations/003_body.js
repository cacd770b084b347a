export async function up(knex) {
  await knex.raw(`
    create table body_entries (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      date date not null,
      weight_kg float8,
      body_fat_pct float8,
      muscle_mass_kg float8,
      waist_cm float8,
      hips_cm float8,
      chest_cm float8,
      arm_cm float8,
      thigh_cm float8,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on body_entries (user_id, date);
  `);
}

export async function down(knex) {
  await knex.raw('drop table body_entries');
}

export async function up(knex) {
  await knex.raw(`
    alter table programs
      add column plan_updated_at timestamptz,
      add column status_updated_at timestamptz,
      add column progress_updated_at timestamptz;

    update programs
      set plan_updated_at = updated_at,
        status_updated_at = updated_at,
        progress_updated_at = updated_at;

    alter table programs
      alter column plan_updated_at set not null,
      alter column status_updated_at set not null,
      alter column progress_updated_at set not null;
  `);
}

export async function down(knex) {
  await knex.raw(`
    alter table programs
      drop column plan_updated_at,
      drop column status_updated_at,
      drop column progress_updated_at;
  `);
}

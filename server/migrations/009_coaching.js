export async function up(knex) {
  await knex.raw(`
    create table coach_links (
      id uuid primary key default gen_random_uuid(),
      coach_id uuid not null references users on delete cascade,
      client_id uuid references users on delete cascade,
      status text not null check (status in ('pending', 'active', 'ended')),
      created_at timestamptz not null default now()
    );
    create index on coach_links (coach_id);
    create index on coach_links (client_id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table coach_links');
}

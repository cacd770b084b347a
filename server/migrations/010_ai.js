export async function up(knex) {
  await knex.raw(`
    -- An assistant turn names the user turn that it answers in question_id.
    create table chat_turns (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      sequence_number bigint generated always as identity,
      role text not null check (role in ('user', 'assistant')),
      text text not null,
      question_id uuid,
      proposal jsonb,
      is_sample boolean not null default false,
      created_at timestamptz not null default now(),
      primary key (user_id, id),
      unique (user_id, question_id)
    );
    create index on chat_turns (user_id, sequence_number);

    -- Marks a deleted AI program after which its Starter owner stored another.
    alter table program_origins add column is_replaced boolean not null default false;

    create index set_entries_heaviest
      on set_entries (user_id, exercise_id, weight_kg desc, reps desc, date);
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop index set_entries_heaviest;
    alter table program_origins drop column is_replaced;
    drop table chat_turns;
  `);
}

export async function up(knex) {
  await knex.raw(`
    create table coach_links (
      id uuid primary key default gen_random_uuid(),
      coach_id uuid not null references users on delete cascade,
      client_id uuid references users on delete cascade,
      status text not null check (status in ('pending', 'active', 'ended')),
      invite_email text,
      invite_code text unique,
      expires_at timestamptz,
      -- The latest check-in, until the coach has seen it.
      unread_check_in_id uuid,
      created_at timestamptz not null default now()
    );
    create index on coach_links (coach_id);
    create index on coach_links (client_id);
    create unique index on coach_links (coach_id, invite_email) where status = 'pending';
    create unique index on coach_links (coach_id, client_id) where status = 'active';

    create table coach_messages (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      link_id uuid not null references coach_links on delete cascade,
      sender_id uuid not null,
      kind text not null check (kind in ('message', 'feedback')),
      body text not null,
      session_id uuid,
      sent_at timestamptz not null default now(),
      read_at timestamptz,
      -- When the sender wrote the message, by their phone's clock.
      updated_at timestamptz not null default now()
    );
    create index on coach_messages (link_id, sequence_number);
    create index on coach_messages (link_id, sender_id) where read_at is null;
    create index on coach_messages (session_id) where session_id is not null;

    create table coach_check_ins (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      -- Not a foreign key: a check-in belongs to the client, and outlives the coach's account.
      link_id uuid not null,
      date date not null,
      weight_kg float8 not null,
      adherence integer not null,
      notes text not null,
      photo_key text,
      updated_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on coach_check_ins (photo_key);
  `);
}

export async function down(knex) {
  await knex.raw('drop table coach_check_ins, coach_messages, coach_links');
}

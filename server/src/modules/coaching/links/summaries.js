import { BACKDATING_MARGIN_DAYS } from '../../programs/backdatingMargin.js';

const RECENT_DAY_COUNT = 14;

const PROGRAM_SUMMARY_SQL = `
  select json_build_object(
    'daysPerWeek', days_per_week,
    'startDate', created_at::date,
    'remainingDayCount', (
      select count(*) from jsonb_array_elements_text(jsonb_path_query_array(days, '$[*].id')) day_id
      where day_id::uuid <> all (
        (
          select skipped_day_ids || array_agg(program_day_id) from sessions
          where user_id = programs.user_id and status = 'completed' and program_day_id is not null
            and date >= programs.created_at::date - ${BACKDATING_MARGIN_DAYS}
        )::uuid[]
      )
    )
  )
  from programs where user_id = link.client_id and status = 'active' limit 1`;

// One statement for any number of clients. Each subquery reads a bounded range of an index.
const CLIENTS_SQL = `
  select
    link.id as link_id, link.status, invite_email, invite_code, expires_at, unread_check_in_id,
    coalesce(nullif(trim(profiles.name), ''), invite_email, '') as name,
    (
      select count(*) from coach_messages
      where link_id = link.id and sender_id = link.client_id and read_at is null
    ) as unread_count,
    (
      select coalesce(json_agg(score order by date), '[]') from (
        select date, readiness from check_ins
        where user_id = link.client_id and date > :today ::date - ${RECENT_DAY_COUNT}
      ) as score
    ) as recent_scores,
    (
      select coalesce(json_agg(date order by date), '[]') from sessions
      where user_id = link.client_id and status = 'completed'
        and date > :today ::date - ${RECENT_DAY_COUNT}
    ) as recent_session_dates,
    (${PROGRAM_SUMMARY_SQL}) as program
  from coach_links as link
  left join profiles on profiles.user_id = link.client_id
  where link.coach_id = :coachId and link.status <> 'ended'
  order by link.created_at`;

const COACHES_SQL = `
  select
    link.id as link_id,
    coalesce(nullif(trim(profiles.name), ''), users.email) as name,
    (
      select count(*) from coach_messages
      where link_id = link.id and sender_id = link.coach_id and read_at is null
    ) as unread_count
  from coach_links as link
  join users on users.id = link.coach_id
  left join profiles on profiles.user_id = link.coach_id
  where link.client_id = :clientId and link.status = 'active'
  order by link.created_at`;

/** Returns the stored facts of each client and invite. The phone decides who needs attention. */
export async function listClients(database, coachId, today = new Date().toISOString()) {
  return (await database.raw(CLIENTS_SQL, { coachId, today })).rows;
}

export async function listCoaches(database, clientId) {
  return (await database.raw(COACHES_SQL, { clientId })).rows;
}

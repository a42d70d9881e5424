import { randomUUID } from 'node:crypto';
import { sql } from './company';

/** Everybody joined long ago, and the company works on these weekdays. */
export async function establish(company, workingDays = [1, 2, 3, 4, 5, 6]) {
  await sql(`update members set created_at = '2020-01-01' where company_id = $1`, company.id);
  await sql('update companies set working_days = $2 where id = $1', company.id, workingDays);
}

export async function addLabourer(company, name) {
  const [labourer] = await sql(
    `insert into members (company_id, name, role, permissions) values ($1, $2, 'worker', '{}') returning id, name`,
    company.id,
    name,
  );
  return labourer;
}

export const makeForeman = (member) =>
  sql(`update members set permissions = permissions || '{crewClock}' where id = $1`, member.id);

/** Nine hours on the company's project. */
export const assignAt = (company, member, startsAt) =>
  sql(
    `insert into assignments (company_id, member_id, project_id, work_date, starts_at, ends_at)
     select id, $2, $3, private.local_date(start, timezone), start, start + interval '9h'
     from companies, private.moment($4) start where id = $1`,
    company.id,
    member.id,
    company.project.id,
    startsAt,
  );

export const grantLeave = (company, member, from, to = from) =>
  sql(
    `insert into leave_requests (company_id, member_id, kind, from_date, to_date, status) values ($1, $2, 'sick', $3, $4, 'approved')`,
    company.id,
    member.id,
    from,
    to,
  );

/** The manager adds a shift. Resolves to its id. */
export async function addMissedShift(company, member, start, end, more = {}) {
  const args = {
    p_id: randomUUID(),
    p_member: member.id,
    p_start: start,
    p_end: end,
    p_reason: 'Lupa absen',
    ...more,
  };
  await company.manager.call('add_shift', args);
  return args.p_id;
}

export const hoursOf = (member) =>
  sql(
    'select *, work_date::text from private.daily_hours where member_id = $1 order by first_in_at',
    member.id,
  );

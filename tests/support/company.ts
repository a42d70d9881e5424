import { randomUUID } from 'node:crypto';
import { DEFAULT_PERMISSIONS } from '@domain/permissions';
import { createLogin, signedInAs, withDatabase } from '../../dev/supabase/access';
import { SITE } from './places';

if (!process.env.REGU_TEST_SUPABASE) throw new Error('Run these tests with `npm test`.');

export const local = JSON.parse(process.env.REGU_TEST_SUPABASE);

/** Reads or writes as the database's owner. */
export const sql = (text, ...values) =>
  withDatabase(local, async (db) => (await db.query(text, values)).rows);

export const uniqueEmail = (name) => `${name}-${randomUUID().slice(0, 8)}@regu.test`;

export async function addMember(companyId, name, role, login?) {
  const email = login?.email ?? uniqueEmail(role);
  const userId = login?.userId ?? (await createLogin(local, email));
  const [{ id }] = await sql(
    `with member as (
       insert into members (company_id, user_id, name, role, permissions) values ($1, $2, $3, $4, $5) returning id
     )
     insert into member_contacts (member_id, company_id, email) select id, $1, $6 from member returning member_id as id`,
    companyId,
    userId,
    name,
    role,
    DEFAULT_PERMISSIONS[role],
    email,
  );
  return connectMember({ id, userId, companyId, name, email });
}

/** Adds API access to a member whose login has the test password. */
export function connectMember(member) {
  let signedIn;
  const client = () => (signedIn ??= signedInAs(local, member.email));
  /** Calls a SQL function through the API as this member. A refusal throws its code. */
  const call = async (fn, args = {}) => (await (await client()).rpc(fn, args).throwOnError()).data;
  /** The same for an Edge Function. */
  async function invoke(fn, body) {
    const { data, error } = await (await client()).functions.invoke(fn, { body });
    if (error) throw new Error((await error.context.json()).refusal ?? error.message);
    return data;
  }
  return { ...member, client, call, invoke };
}

/** A company of its own for one test: an admin, a manager, and a worker on one project. */
export async function newCompany({ name = 'PT Uji Coba', timezone = 'WIB' } = {}) {
  const [{ id }] = await sql(
    'insert into companies (name, timezone) values ($1, $2) returning id',
    name,
    timezone,
  );
  const [admin, manager, worker] = await Promise.all([
    addMember(id, 'Hendra Wijaya', 'admin'),
    addMember(id, 'Ratna Sari', 'manager'),
    addMember(id, 'Budi Santoso', 'worker'),
  ]);
  const project = { id: randomUUID(), name: 'Ruko Cibubur', site: SITE };
  await sql(
    `with project as (
       insert into projects (id, company_id, name, site_lat, site_lng, site_radius_m) values ($1, $2, $3, $4, $5, $6)
     )
     insert into project_members (project_id, company_id, member_id) values ($1, $2, $7)`,
    project.id,
    id,
    project.name,
    SITE.lat,
    SITE.lng,
    SITE.radiusM,
    worker.id,
  );
  return { id, name, admin, manager, worker, project };
}

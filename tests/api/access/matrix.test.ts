import { readdirSync } from 'node:fs';
import { Client } from 'pg';
import { local } from '../../support/company';
import { bucketOf, upload } from '../../support/projects';
import { buildArguments, buildEdgeFunctionBody } from './arguments';
import {
  EDGE_FUNCTION_CALLERS,
  FILE_DELETERS,
  FILE_READERS,
  FUNCTION_CALLERS,
  PERSONAS,
  RELATION_READERS,
  SERVICE_FUNCTION_ACTORS,
} from './expectations';
import { createAccessFixture } from './fixture';

const INSUFFICIENT_PRIVILEGE = '42501';
const REFUSAL = 'P0001';

const database = new Client(local.databaseUrl);
let fixture;
let relations;
let functions;

const selectRows = async (query, values?) => (await database.query(query, values)).rows;

const selectByName = async (query) =>
  Object.fromEntries((await selectRows(query)).map((row) => [row.name, row]));

beforeAll(async () => {
  await database.connect();
  fixture = await createAccessFixture();
  relations = await selectByName(`
    select oid::regclass::text as name,
      exists (select from pg_attribute where attrelid = oid and attname = 'member_id') as "hasMemberId"
    from pg_class
    where relnamespace::regnamespace::text in ('public', 'private') and relkind in ('r', 'p', 'v', 'm')`);
  // The local emulator adds a function whose name starts with an underscore.
  functions = await selectByName(`
    select proname as name, array(
      select json_build_object('name', substr(proargnames[n], 3), 'type', proargtypes[n - 1]::regtype)
      from generate_series(1, pronargs - pronargdefaults) n
    ) as parameters
    from pg_proc where pronamespace = 'public'::regnamespace and proname !~ '^_'`);
});

afterAll(() => database.end());

/** Runs `query` with an API role and user in a rolled-back transaction. Returns no rows if it is denied. */
async function selectAs(role, userId, query, values) {
  await database.query('begin');
  try {
    await database.query(
      `select set_config('role', $1, true), set_config('request.jwt.claim.sub', $2, true)`,
      [role, userId ?? ''],
    );
    return await selectRows(query, values);
  } catch (error) {
    if ([INSUFFICIENT_PRIVILEGE, REFUSAL].includes(error.code)) return [];
    throw error;
  } finally {
    await database.query('rollback');
  }
}

const getApiRole = ({ userId }) => (userId ? 'authenticated' : 'anon');

async function getAllowedPersonas(isAllowed) {
  const allowed = [];
  for (const name of PERSONAS) if (await isAllowed(fixture.personas[name])) allowed.push(name);
  return allowed;
}

/** These filter their rows by caller, and return an empty result where others refuse. */
const GET_RESULT_ROWS = {
  shift_history: (result) => result,
  shift_projects: (result) => result,
  approvals_page: (result) => result.items,
  assistant_schedule: (result) => result.items,
  assistant_expenses: (result) => result.items,
};

async function canCallFunction(name, role, userId, extraArguments = {}) {
  const args = {
    ...buildArguments(name, functions[name].parameters, fixture.records),
    ...extraArguments,
  };
  const placeholders = Object.keys(args).map((key, index) => `p_${key} => $${index + 1}`);
  const values = Object.values(args).map((value) =>
    typeof value === 'object' ? JSON.stringify(value) : value,
  );
  const query = `select to_json(array(select public.${name}(${placeholders}))) -> 0 as result`;
  const [row] = await selectAs(role, userId, query, values);
  if (!row) return false;
  return name in GET_RESULT_ROWS ? GET_RESULT_ROWS[name](row.result).length > 0 : true;
}

describe('an expectation exists for every', () => {
  const getSortedKeys = (object) => Object.keys(object).sort();

  test('table and view', () => {
    expect(getSortedKeys(relations)).toEqual(getSortedKeys(RELATION_READERS));
  });

  test('SQL function', () => {
    expect(getSortedKeys(functions)).toEqual(
      getSortedKeys({ ...FUNCTION_CALLERS, ...SERVICE_FUNCTION_ACTORS }),
    );
  });

  test('Edge Function', () => {
    const directories = readdirSync('supabase/functions').filter((name) => /^[a-z-]+$/.test(name));

    expect(directories.sort()).toEqual(getSortedKeys(EDGE_FUNCTION_CALLERS));
  });

  test('type of stored file', async () => {
    const [{ types }] = await selectRows(
      'select enum_range(null::attachment_parent)::text[] as types',
    );

    expect([...types, 'selfie'].sort()).toEqual(getSortedKeys(FILE_READERS));
  });

  test('bucket', async () => {
    expect(await selectRows('select id, public from storage.buckets')).toEqual([
      { id: 'files', public: false },
    ]);
  });
});

test.each(Object.entries(RELATION_READERS))('%s is read by %j', async (name, expected) => {
  const { company, owner } = fixture.records;
  const companyColumn = name === 'companies' ? 'id' : 'company_id';
  const [column, value] = relations[name].hasMemberId
    ? ['member_id', owner]
    : [companyColumn, company];
  // A relation that nobody reads may have neither column.
  const filter = expected.length > 0 ? `where ${column} = '${value}'` : '';

  const allowed = await getAllowedPersonas(async (persona) => {
    const query = `select from ${name} ${filter}`;
    return (await selectAs(getApiRole(persona), persona.userId, query, [])).length > 0;
  });

  expect(allowed).toEqual(expected);
});

test.each(Object.entries(FUNCTION_CALLERS))('%s is called by %j', async (name, expected) => {
  const allowed = await getAllowedPersonas((persona) =>
    canCallFunction(name, getApiRole(persona), persona.userId),
  );

  expect(allowed).toEqual(expected);
});

describe.each(Object.entries(SERVICE_FUNCTION_ACTORS))('%s', (name, expectedActors) => {
  const hasActor = expectedActors.length > 0;

  test('is called by no user, even in the name of an admin', async () => {
    const actorArgument = hasActor ? { actor: fixture.personas.admin.userId } : {};

    const allowed = await getAllowedPersonas((persona) =>
      canCallFunction(name, getApiRole(persona), persona.userId, actorArgument),
    );

    expect(allowed).toEqual([]);
  });

  if (hasActor) {
    test(`acts for ${expectedActors}`, async () => {
      const allowed = await getAllowedPersonas(({ userId }) =>
        canCallFunction(name, 'service_role', undefined, { actor: userId }),
      );

      expect(allowed).toEqual(expectedActors);
    });
  }
});

describe('storage', () => {
  test.each(Object.entries(FILE_READERS))('a %s file is signed for %j', async (type, expected) => {
    const allowed = await getAllowedPersonas(async (persona) => {
      const bucket = await bucketOf(persona);
      return !(await bucket.createSignedUrl(fixture.filePaths[type], 60)).error;
    });

    expect(allowed).toEqual(expected);
  });

  test.each(Object.keys(FILE_READERS))('nobody uploads an undeclared %s file', async (type) => {
    const path = fixture.filePaths[type].replace(/[^/]+$/, 'undeclared.jpg');

    const allowed = await getAllowedPersonas(
      async (persona) => !(await upload(persona, path)).error,
    );

    expect(allowed).toEqual([]);
  });

  test('a declared file is uploaded only by the member who declared it', async () => {
    const ownerBucket = await bucketOf(fixture.personas.owner);

    const allowed = await getAllowedPersonas(async (persona) => {
      const { error } = await upload(persona, fixture.pendingFilePath);
      await ownerBucket.remove([fixture.pendingFilePath]);
      return !error;
    });

    expect(allowed).toEqual(['owner']);
  });

  test.each(Object.entries(FILE_DELETERS))(
    'a %s file is deleted by nobody except %j',
    async (type, deleters) => {
      const path = fixture.filePaths[type];

      for (const name of PERSONAS.filter((persona) => !deleters.includes(persona))) {
        await (await bucketOf(fixture.personas[name])).remove([path]);
      }

      expect(await selectRows('select from storage.objects where name = $1', [path])).toHaveLength(
        1,
      );
    },
  );
});

// These commit their changes, so they come last.
test.each(Object.entries(EDGE_FUNCTION_CALLERS))('%s is invoked by %j', async (name, expected) => {
  const allowed = await getAllowedPersonas(async (persona) => {
    const body = buildEdgeFunctionBody(name, fixture.records);
    return !(await (await persona.client()).functions.invoke(name, { body })).error;
  });

  expect(allowed).toEqual(expected);
});

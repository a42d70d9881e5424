import { callTool, createAssistantCompany, sendMessage } from '../../support/assistant';
import { sql } from '../../support/company';
import { QUESTIONS } from './question-set';

const MIN_CORRECT_ROUTES = 90;

/** A reply's figures: a draft's amount and quantity, or the rupiah amounts and table cells of an answer. */
function getFigures({ text, tables = [], draft }) {
  if (draft) return [draft.amount, draft.qty].filter(Boolean);
  const cells = tables.flatMap((table) => table.rows.flatMap((row) => row.cells));
  return [...(text.match(/Rp\s[\d.]*\d/g) ?? []), ...cells];
}

function getRoute({ answers, draft }) {
  const [call] = answers ?? [];
  return { tool: call?.tool, period: call?.args.period ?? draft?.date ?? draft?.dueDate };
}

const isSame = (left, right) => JSON.stringify(left) === JSON.stringify(right);

async function evaluateQuestion(company, [role, text, tool, args]) {
  const member = company[role];
  // Without history, no question is read as a follow-up to the previous one.
  await sql('delete from assistant_messages where member_id = $1', member.id);
  const actual = await sendMessage(member, { text });
  const expected = await callTool(member, tool, args);
  return {
    summary: `${text} => ${JSON.stringify(actual.answers)}`,
    hasExpectedRoute: isSame(getRoute(actual), getRoute(expected)),
    hasWrongFigure:
      getFigures(actual).length > 0 && !isSame(getFigures(actual), getFigures(expected)),
  };
}

const results = [];

beforeAll(async () => {
  const company = await createAssistantCompany();
  for (const question of QUESTIONS) results.push(await evaluateQuestion(company, question));
});

test(`at least ${MIN_CORRECT_ROUTES} of 100 questions reach the expected tool and period`, () => {
  const misses = results.filter((result) => !result.hasExpectedRoute);

  expect(results).toHaveLength(100);
  expect(results.length - misses.length).toBeGreaterThanOrEqual(MIN_CORRECT_ROUTES);
});

test('no question gets figures that differ from those of the expected call', () => {
  const wrong = results.filter((result) => result.hasWrongFigure);

  expect(wrong.map((result) => result.summary)).toEqual([]);
});

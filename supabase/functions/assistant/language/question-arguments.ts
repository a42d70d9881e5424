import type { ToolName } from '../tools/index.ts';
import { CATEGORY, isAboutMe } from './rules/facts.ts';
import type { NameKind } from './names.ts';
import { is, isIdle, isUnknown, type Part, type Sign, textOf, typedOf } from './parts.ts';

interface Reading {
  /** The names that it takes. One that could be of two kinds is of the first. */
  names?: NameKind[];
  /** Arguments whose value is a meaning. The first wins, unless "and" joins two. */
  picks?: Record<string, Sign[]>;
  /** The other meanings that its answer covers. */
  covers: Sign[];
  /** The argument that takes the asker's own words. */
  search?: 'search' | 'product';
}

// prettier-ignore
const READINGS: Partial<Record<ToolName, Reading>> = {
  attendance: {
    names: ['person', 'project'],
    picks: { status: ['late', 'onTime', 'sick', 'leave', 'absent', 'wentHome', 'working', 'present'] },
    covers: ['attendance', 'work', 'clock', 'schedule', 'project', 'position', 'rate', 'each'],
  },
  hours: {
    names: ['person', 'project'],
    picks: { show: ['overtime'] },
    covers: ['hours', 'work', 'clock', 'present', 'project', 'rate', 'each'],
  },
  schedule: {
    names: ['person', 'project'],
    covers: ['schedule', 'work', 'present', 'wentHome', 'clock', 'hours', 'project', 'position', 'inProgress', 'dayOff', 'todo'],
  },
  my_leave: { covers: ['leave', 'sick', 'request', 'approval', 'approved', 'pending', 'rejected', 'balance', 'use', 'usage', 'latest'] },
  tasks: {
    names: ['person', 'project'],
    picks: { status: ['overdue', 'unassigned', 'due', 'todo', 'open', 'done', 'inProgress'] },
    covers: ['task', 'job', 'assign', 'project', 'pending', 'work', 'progress', 'each'],
    search: 'search',
  },
  projects: {
    names: ['project'],
    picks: { show: ['budget', 'cost', 'spend', 'pay', 'who', 'staff'], status: ['todo', 'inProgress', 'done'] },
    covers: ['project', 'progress', 'job', 'work', 'open', 'overdue', 'materials', 'usage', 'use', 'expense', 'money', 'outflow', 'client', 'each'],
  },
  stock: {
    names: ['warehouse'],
    picks: { status: ['low'] },
    covers: ['stock', 'product', 'materials', 'store', 'price', 'cost', 'unit', 'buy', 'each', 'balance'],
    search: 'product',
  },
  material_usage: {
    names: ['project'],
    covers: ['use', 'usage', 'stock', 'product', 'materials', 'project', 'unit'],
    search: 'product',
  },
  approvals: {
    names: ['person'],
    picks: { kind: ['leave', 'sick', 'advance', 'borrow', 'expense', 'claim', 'purchase'] },
    covers: ['approval', 'pending', 'request', 'present'],
  },
  pay: {
    names: ['person'],
    picks: { show: ['payslip', 'latest', 'rate'] },
    covers: ['pay', 'earn', 'paying', 'paid', 'payable', 'unpaid', 'overtime', 'money', 'work', 'cost', 'debt', 'each'],
  },
  advances: {
    names: ['person'],
    covers: ['advance', 'borrow', 'debt', 'receivable', 'balance', 'money', 'unpaid', 'paid', 'paying', 'payable', 'request',
      'approval', 'approved', 'pending', 'rejected', 'latest', 'each'],
  },
  expenses: {
    names: ['person', 'project'],
    picks: { category: CATEGORY, status: ['rejected', 'pending', 'approved'] },
    covers: ['expense', 'claim', 'spend', 'cost', 'buy', 'paying', 'money', 'project', 'request', 'approval', 'latest'],
  },
  invoices_bills: {
    names: ['project'],
    picks: {
      kind: ['client', 'supplier', 'receivable', 'payable', 'invoice', 'bill', 'debt'],
      status: ['overdue', 'due', 'partial', 'unpaid', 'paid', 'payable', 'receivable'],
    },
    covers: ['paying', 'pending', 'money', 'balance', 'project', 'price', 'todo', 'each'],
    search: 'search',
  },
  cash_flow: {
    names: ['project'],
    picks: { show: ['project'] },
    covers: ['cash', 'inflow', 'outflow', 'profit', 'balance', 'money', 'earn', 'expense', 'spend', 'paying', 'category', 'present', 'position', 'each'],
  },
};

/** Meanings that a tool knows by another name. */
const VALUES: Partial<Record<`${ToolName}.${string}`, Partial<Record<Sign, string>>>> = {
  'projects.show': { budget: 'cost', spend: 'cost', pay: 'cost', who: 'team', staff: 'team' },
  'projects.status': { todo: 'planned', inProgress: 'active' },
  'approvals.kind': { sick: 'leave', borrow: 'advance', claim: 'expense' },
  'pay.show': { latest: 'payslip' },
  'expenses.status': { pending: 'submitted' },
  'invoices_bills.kind': {
    client: 'invoice',
    receivable: 'invoice',
    supplier: 'bill',
    payable: 'bill',
    debt: 'bill',
  },
  'invoices_bills.status': { payable: 'due', receivable: 'unpaid' },
};

export const isQuestionTool = (tool: string): tool is ToolName => Object.hasOwn(READINGS, tool);

function picked(parts: Part[], signs: Sign[]) {
  const found = parts.filter((part) => is(part, ...signs));
  const between = parts.slice(parts.indexOf(found[0]!), parts.indexOf(found.at(-1)!));
  const isList = between.some((part) => is(part, 'and') || /[,/]/.test(part.gap));
  const each = signs.filter((sign) =>
    found.some((part) => signs.find((it) => is(part, it)) === sign),
  );
  return { found, signs: isList ? each : each.slice(0, 1) };
}

function ownWords(left: Part[], into: Reading['search']) {
  const products = left.filter((part) => is(part, 'productName'));
  const isDetail = (part: Part) =>
    is(part, 'productName', 'code') || (products.length > 0 && is(part, 'quantity', 'number'));
  if (into === 'search')
    return left.filter(
      (part) => isUnknown(part) || isDetail(part) || is(part, 'personName', 'stranger'),
    );
  if (into !== 'product') return [];
  return left.filter(
    (part) =>
      isDetail(part) ||
      (products.length === 0 && (isUnknown(part) || is(part, 'stranger', ...CATEGORY))),
  );
}

/** A question's arguments, each with every value that it was given, and the parts that none of them took. */
export function readQuestion(tool: ToolName, parts: Part[]) {
  const has = (...signs: Sign[]) => parts.some((part) => is(part, ...signs));
  const { names = [], picks = {}, covers = [], search } = READINGS[tool] ?? {};
  const values: Record<string, string[]> = {};
  let left = parts.filter((part) => !isIdle(part) && !is(part, ...covers));

  function take(arg: string, taken: Part[], given = taken.map(({ text }) => text)) {
    left = left.filter((part) => !taken.includes(part));
    if (taken.length > 0) values[arg] = [...new Set(given)];
  }

  take(
    'period',
    left.filter((part) => is(part, 'period')),
  );
  for (const kind of names) {
    take(
      kind,
      left.filter(
        (part) => is(part, `${kind}Name`) && !(search === 'product' && is(part, 'productName')),
      ),
    );
  }
  const strangers = search ? [] : left.filter((part) => is(part, 'stranger'));
  const isPlace = /^(di|at|in|on|proyek|project)$/.test(
    parts[parts.indexOf(strangers[0]!) - 1]?.text ?? '',
  );
  const kind = isPlace ? names.at(-1) : names[0];
  if (kind && !values[kind]) take(kind, strangers, [typedOf(strangers)]);

  for (const [arg, options] of Object.entries(picks)) {
    const { found, signs } = picked(parts, options);
    take(
      arg,
      found,
      signs.map((sign) => VALUES[`${tool}.${arg}`]?.[sign] ?? sign),
    );
  }
  const words = ownWords(left, search);
  if (search) take(search, words, [textOf(words)]);
  // "Has PT Griya paid?" and "is the roof done?" ask how those stand, whichever way.
  if (values.search && /^(paid|done)$/.test(values.status?.join() ?? '') && !values.period)
    delete values.status;

  if (names.includes('person') && !values.person && tool !== 'approvals') {
    if (has('who', 'staff') || (tool === 'tasks' && has('all', 'we') && !isAboutMe(parts)))
      values.person = ['all'];
    else if (isAboutMe(parts)) values.person = ['me'];
  }
  if (
    tool === 'attendance' &&
    has('now') &&
    has('present', 'work', 'in') &&
    (values.status?.[0] ?? 'present') === 'present'
  ) {
    values.status = ['working'];
  }
  return { values, left };
}

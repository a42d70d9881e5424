import type { ToolName } from '../../tools/index.ts';
import { CATEGORY, type Fact } from './facts.ts';
import { firstOf, when } from './rule.ts';

const PEOPLE: Fact[] = ['personName', 'staff', 'who'];
const PROJECT: Fact[] = ['project', 'projectName'];
const TASK: Fact[] = ['task', 'job'];
const TRADE: Fact[] = ['invoice', 'bill', 'supplier', 'client'];
const CLAIM: Fact[] = ['expense', 'claim', ...CATEGORY];
const GOODS: Fact[] = ['stock', 'product', 'productName'];

const toDecide = when('approval', 'pending', 'request').unless(
  ...TASK,
  ...TRADE,
  'work',
  'paying',
  'pay',
  'approved',
  'rejected',
);
const projectMoney = when(...PROJECT).unless(
  ...CATEGORY.filter((it) => it !== 'materials'),
  'cash',
  ...TRADE,
  ...TASK,
);

/** From the words that say most to those that say least. */
export const questionFor = firstOf<ToolName>([
  [
    'approvals',
    toDecide.unless('isMine'),
    toDecide.unless('advance', 'leave', 'sick', 'request', ...CLAIM),
    when('who').and('wants:advance', 'wants:borrow', 'wants:leave', 'wants:claim'),
  ],
  ['invoices_bills', when('receivable').unless('personName', 'staff', 'advance')],
  [
    'advances',
    when('advance', 'borrow').unless('about:pay'),
    when('debt', 'receivable').and('personName', 'staff').unless('pay', 'payable'),
    when('debt')
      .and('isMine')
      .unless(...TRADE, 'who'),
  ],
  [
    'pay',
    when('pay', 'payslip').unless(...PROJECT, ...TRADE),
    when('earn').and('isMine', ...PEOPLE),
    when('earn').unless('we', 'seesFinance'),
    when('paying', 'paid', 'payable')
      .and('isMine', 'personName', 'staff')
      .unless(...TRADE, ...CLAIM, 'who'),
    when('tariff').unless('attendance', 'absent', 'progress', 'spend'),
  ],
  [
    'projects',
    projectMoney.and('cost', 'pay'),
    projectMoney.and('spend', 'expense', 'money').unless('period', 'isMine', 'personName'),
  ],
  [
    'cash_flow',
    when('inflow', 'outflow', 'cash').unless(
      ...GOODS,
      ...CATEGORY,
      'hours',
      'clock',
      'unpaid',
      'cost',
    ),
  ],
  [
    'invoices_bills',
    when('invoice', 'bill', 'payable', 'debt', 'supplier'),
    when('client').unless(...PROJECT, ...TASK),
    when('unpaid', 'maturity').unless(...PROJECT, ...TASK, ...CLAIM, 'open'),
    when('unpaid')
      .and('howMuch')
      .and('seesFinance')
      .unless(...TASK),
    when('paying').and('due', 'overdue', 'pending', 'unpaid'),
    // In a question about a payment, unrecognized words are a client's or supplier's name.
    when('paying', 'paid')
      .and('hasOwnWords')
      .and('seesFinance')
      .unless(...CLAIM, ...GOODS, 'spend'),
  ],
  ['tasks', when('task', 'unassigned'), when('job').unless('progress', 'cost', 'budget')],
  ['projects', when('progress', 'budget').unless('attendance', 'present')],
  ['material_usage', when('use', 'usage').unless('money', 'leave', 'cost', 'spend', 'left')],
  [
    'stock',
    when('stock'),
    when('low').unless('hours', 'overtime', 'work', 'present', 'staff', 'money', 'balance'),
  ],
  [
    'cash_flow',
    when('profit', 'earn'),
    when('balance', 'money')
      .and('seesFinance', 'we')
      .unless(...CLAIM, 'leave', 'overtime', 'personName'),
    // To those who see the cash, "pengeluaran" is all that went out.
    when('expense', 'spend', 'paying')
      .and('seesFinance')
      .unless('isMine', ...PEOPLE, ...CATEGORY, 'claim', 'approved', 'rejected'),
  ],
  [
    'expenses',
    when('expense', 'claim', 'spend', 'buy'),
    when('cost').unless('productName', 'overtime'),
  ],
  ['tasks', when('work').and('pending', 'open', 'due', 'todo').unless('hours')],
  ['attendance', when('late').unless(...PROJECT, 'hours'), when('late').and(...PEOPLE, 'period')],
  ['hours', when('hours', 'overtime').unless('schedule')],
  [
    'schedule',
    when('dayOff')
      .and('isAhead')
      .unless(...PEOPLE),
  ],
  [
    'my_leave',
    when('leave', 'sick')
      .and('isMine', 'left', 'balance', 'approved', 'rejected')
      .unless(...PEOPLE),
  ],
  [
    'schedule',
    when('schedule'),
    when('isAhead').and('work', 'present', 'where', 'clock'),
    when('work').and('where'),
    when('clock').and('inProgress'),
  ],
  [
    'attendance',
    when('attendance', 'present', 'working', 'wentHome', 'onTime', 'absent', 'leave', 'sick'),
    when('work').and('who', 'staff', 'now'),
  ],
  ['hours', when('work', 'clock')],
  [
    'tasks',
    when('due'),
    when('open', 'done', 'inProgress', 'todo').unless(...PROJECT, ...GOODS),
    when('overdue').and('isMine', 'personName'),
    // "What is late at Cibubur" is about its tasks, and "is Cibubur late" about the project.
    when('projectName')
      .and('first:question')
      .and('second:open', 'second:overdue', 'second:todo', 'second:left'),
  ],
]);

/** Weaker signs, such as a name alone. These give way to a follow-up on the question before. */
export const hintFor = firstOf<ToolName>([
  ['stock', when(...GOODS, 'price', 'materials'), when('store').unless('project')],
  [
    'attendance',
    when(...PEOPLE)
      .and('projectName')
      .and('period', 'now'),
    when('who').and('projectName').unless('project', 'staff', 'client'),
    when(...PEOPLE)
      .and('in', 'left')
      .unless(...PROJECT),
  ],
  ['projects', when(...PROJECT)],
  ['stock', when('warehouseName'), when('left').and('hasOwnWords', ...CATEGORY)],
  ['expenses', when(...CATEGORY)],
  ['pay', when('money', 'paying', 'paid').unless('seesFinance')],
  ['invoices_bills', when('overdue', 'paying', 'paid').and('who', 'stranger')],
  ['tasks', when('overdue').unless('seesFinance')],
  [
    'cash_flow',
    when('we')
      .and('period')
      .and('seesFinance')
      .unless('hasOwnWords', 'isAhead', ...PEOPLE),
  ],
  ['help', when('help')],
]);

/** What to offer when no rule fits. */
export const offersFor = firstOf<ToolName[]>([
  [['attendance', 'hours', 'tasks', 'pay', 'advances'], when('personName')],
  [['tasks', 'invoices_bills'], when('overdue')],
  [['my_leave', 'advances', 'expenses'], when('request', 'approved', 'rejected')],
  [['pay', 'advances', 'cash_flow'], when('money', 'balance', 'paying', 'paid')],
  [['attendance', 'schedule', 'tasks', 'cash_flow'], when('period', 'who', 'staff')],
]);

import type { ToolName } from '../../tools/index.ts';
import type { Screen } from '../../tools/screens.ts';
import { CATEGORY, type Fact } from './facts.ts';
import { firstOf, when } from './rule.ts';

/** A sentence that has none of these, and an amount or a quantity, tells of something to record. */
const NOT_NEW: Fact[] = [
  'isQuestion',
  'change',
  'approved',
  'rejected',
  'pending',
  'first:approval',
];
const SPENDING: Fact[] = ['expense', 'claim', 'buy', 'paying', 'cost', 'spend'];
const OWED: Fact[] = ['bill', 'invoice', 'debt', 'client'];

const aTask = when('hasOwnWords').unless('question', 'who');
const aBill = when('isCommand', 'amount', 'first:new').unless(...NOT_NEW, 'client');
const anExpense = when('amount')
  .unless(...NOT_NEW)
  .unless('about:stock', 'about:price', 'about:budget', 'about:task', 'about:pay', 'about:advance')
  .unless('about:inflow', 'about:invoice', 'about:bill', 'about:debt');
const aQuantity = when('productName').and('count').and('quantity').unless('isQuestion');

export const draftFor = firstOf<ToolName>([
  [
    'draft_task',
    when('isCommand').and('about:task', 'about:job', 'second:assign'),
    when('first:assign').unless('question', 'who'),
    aTask.and('tellsSomeone'),
    aTask
      .and('first:task', 'second:task')
      .and('first:new', 'second:new', 'colon')
      .unless('first:show'),
  ],
  [
    'draft_product',
    when('about:product').and('isCommand', 'new').unless('isQuestion', 'use', 'usage'),
  ],
  [
    'draft_advance',
    when('about:advance', 'about:borrow')
      .and('isCommand', 'wants:advance', 'amount', 'number', 'borrow')
      .unless(...NOT_NEW),
    when('about:advance', 'about:borrow').and('wants:amount').unless('who', 'change'),
    when('wants:amount').unless(
      'isQuestion',
      'record',
      'price',
      'use',
      ...SPENDING,
      ...OWED,
      ...CATEGORY,
    ),
  ],
  [
    'draft_bill',
    aBill.and('about:bill'),
    aBill.and('about:invoice').and('supplier', 'from'),
    aBill.and('about:debt').and('isCommand'),
  ],
  [
    'draft_usage',
    when('use', 'usage')
      .and('isCommand', 'first:use', 'count')
      .unless(...NOT_NEW, 'amount', 'leave', 'money'),
    // "Pakai 1.500 bata" has a number that could be rupiah.
    when('use', 'usage')
      .and('productName')
      .and('number')
      .unless(...NOT_NEW, ...SPENDING),
  ],
  [
    'draft_expense',
    anExpense.and(...CATEGORY),
    anExpense.unless(...OWED, 'advance', 'pay'),
    when('isCommand')
      .and('expense', 'claim', 'cost', 'buy', ...CATEGORY)
      .unless(...OWED, 'stock', 'count'),
    when('wants:claim').unless(...NOT_NEW),
  ],
  [
    'draft_usage',
    aQuantity
      .and('projectName', 'isCommand', 'outflow')
      .unless('stock', 'buy', 'move', 'price', 'present', 'purchase'),
  ],
]);

/** What the app does, and the assistant does not. */
export const screenFor = firstOf<Screen>([
  [
    'leave',
    when('wants:leave', 'wants:sick').unless(...NOT_NEW, 'staff'),
    when('isCommand').and('leave', 'sick'),
  ],
  ['clock', when('wants:clocking').unless('isQuestion', 'period', 'staff')],
  [
    'movement',
    when('stock', 'productName', 'store').and('isCommand', 'move').unless('isQuestion'),
    aQuantity.and('present'),
  ],
  ['project', when('isCommand').and('second:project', 'second:new').and('project')],
  ['members', when('isCommand').and('second:staff', 'second:new').and('staff')],
  ['schedule', when('isCommand').and('second:schedule')],
  ['invoices', when('isCommand').and('invoice', 'client')],
  ['purchases', when('purchase').unless('approval', 'pending')],
  [
    'map',
    when('position', 'where')
      .and('personName', 'staff')
      .unless('isAhead', 'schedule', 'task', 'work', 'present'),
  ],
]);

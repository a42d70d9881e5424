import { HOUR, MINUTE } from '@domain/time';
import { TOOLS } from '../../../supabase/functions/assistant/tools/index.ts';
import {
  callTool,
  createAssistantCompany,
  getCells,
  getText,
  sendMessage,
} from '../../support/assistant';
import { addLabourer } from '../../support/attendance';
import { newCompany } from '../../support/company';
import { inDays } from '../../support/leave';

const today = inDays(0);
const yesterday = inDays(-1);

let company;

beforeAll(async () => {
  company = await createAssistantCompany();
});

describe('figures', () => {
  test.each([
    ['admin', 'attendance', { period: yesterday }, 'Present: 2 people. Late: 1 person. Absent: 1'],
    ['admin', 'hours', { period: `${inDays(-9)}..${today}` }, 'Worked: 37 h. Overtime: 5 h.'],
    ['worker', 'schedule', { period: inDays(1) }, '1 shift.'],
    ['worker', 'tasks', {}, '1 task'],
    ['worker', 'pay', {}, 'Rp 350.000: Rp 300.000 for 2 days and Rp 50.000 of overtime'],
    ['worker', 'pay', { show: 'payslip' }, 'Rp 150.000 net'],
    ['admin', 'pay', {}, 'Rp 725.000: Rp 600.000 for 4 days'],
    ['worker', 'advances', {}, 'Still owed: Rp 200.000. Waiting for approval: Rp 100.000.'],
    ['admin', 'advances', {}, 'Still owed: Rp 670.000, 2 people.'],
    ['worker', 'stock', { product: 'semen' }, '90 sak.'],
    ['admin', 'stock', {}, '3 products. Low: 1. Value: Rp 8.300.000.'],
    ['admin', 'material_usage', { period: today }, 'Cost: Rp 680.000.'],
    ['admin', 'approvals', {}, '3 requests.'],
    ['admin', 'expenses', { period: today }, 'Approved: Rp 85.000. Waiting: Rp 240.000.'],
    ['admin', 'invoices_bills', { kind: 'invoice' }, 'Rp 10.000.000 still to be paid'],
    ['admin', 'invoices_bills', { status: 'overdue' }, '1 bill, Rp 1.360.000'],
    ['admin', 'cash_flow', { period: today }, 'In: Rp 2.000.000. Out: Rp 905.000.'],
    ['admin', 'projects', { project: 'cibubur' }, 'Progress: 50%'],
    ['admin', 'projects', { project: 'cibubur' }, 'Cost to date: Rp 1.640.000.'],
    ['manager', 'projects', { project: 'cibubur' }, 'excluding labour: Rp 765.000.'],
  ])('%s calls %s with %j and reads "%s"', async (role, tool, args, expectedText) => {
    expect(getText(await callTool(company[role], tool, args))).toContain(expectedText);
  });

  test('a row holds typed cells and links to its record', async () => {
    const { tables } = await sendMessage(company.manager, { text: 'siapa yang telat kemarin' });

    const [[name, , clockInAt, clockOutAt, lateBy]] = getCells(tables[0]);
    expect([name, clockOutAt - clockInAt, lateBy]).toEqual(['Agus Salim', 8 * HOUR, 30 * MINUTE]);
    expect(tables[0].rows[0].link).toBe(`/team/${company.agus.id}/${yesterday}`);
  });
});

describe('ambiguous input', () => {
  test('a name that matches two members returns choices and no table', async () => {
    const other = await newCompany();
    await addLabourer(other, 'Budi Hartono');

    const reply = await sendMessage(other.manager, { text: 'jam kerja budi' });

    expect(reply.choices.map(({ label }) => label).sort()).toEqual([
      'Budi Hartono',
      'Budi Santoso',
    ]);
    expect(reply.tables).toBeUndefined();
  });

  test.each([
    'pengeluaran selain bensin',
    'jam kerja kecuali budi',
    'expenses except fuel',
    'expenses other than fuel',
  ])('the exclusion in "%s" returns a choice and no figure', async (text) => {
    const reply = await sendMessage(company.admin, { text });

    expect(reply.choices).toHaveLength(1);
    expect(reply.text).not.toMatch(/\d/);
  });

  test('a material that is not in the catalogue is not respelled', async () => {
    const reply = await sendMessage(company.admin, { text: 'stok besi' });

    expect(reply.text).toBe('No product matches “besi”.');
  });

  test('an unrelated sentence returns the menu and no figure', async () => {
    const { worker } = await newCompany();

    const reply = await sendMessage(worker, { text: 'resep rendang enak' });

    expect(reply.choices.length).toBeGreaterThan(3);
    expect(reply.text).not.toMatch(/\d/);
  });
});

describe('a worker', () => {
  const RESTRICTED_NAMES = /Siti Aminah|Ratna|Klinik Depok|Ukur lahan|Sinar Niaga|Sumber Jaya/;
  // Unit and project costs, other members' pay, advances and expenses, cash totals and bills.
  const RESTRICTED_AMOUNTS = /\b(68|680|375|725|470|670|240|905|1\.?360|2\.?000)\.?000\b/;
  const period = `${inDays(-60)}..${inDays(30)}`;
  const ARGUMENT_SETS = [
    {},
    { period },
    { period, person: 'all' },
    { period, person: 'agus' },
    { period, project: 'depok' },
    { project: 'cibubur', show: 'cost' },
    { product: 'semen' },
    { person: 'all', show: 'rate' },
  ];

  test.each(Object.keys(TOOLS))('gets no restricted data from %s', async (tool) => {
    const argumentSets = [
      ...ARGUMENT_SETS,
      { period, person: company.agus.id },
      { period, project: company.clinicId },
    ];

    for (const args of argumentSets) {
      const replyJson = JSON.stringify(await callTool(company.worker, tool, args));
      expect(replyJson).not.toMatch(RESTRICTED_NAMES);
      expect(replyJson).not.toMatch(RESTRICTED_AMOUNTS);
    }
  });

  test.each(['attendance', 'hours', 'schedule', 'pay', 'advances', 'expenses'])(
    "is refused a colleague's %s",
    async (tool) => {
      const reply = await callTool(company.worker, tool, { period, person: company.agus.id });

      expect(reply.text).toContain('You can only see your own.');
      expect(reply.tables).toBeUndefined();
    },
  );

  test.each([
    ['assistant_attendance', { p_from: yesterday, p_to: today }],
    ['assistant_pay', {}],
  ])('is refused by %s for another member', async (functionName, args) => {
    const request = { p_company: company.id, p_member: company.agus.id, ...args };

    await expect(company.worker.call(functionName, request)).rejects.toThrow('forbidden');
  });
});

import { z } from 'zod';
import { rupiahText } from '../../_shared/domain/amounts.ts';
import { periodText } from '../../_shared/domain/period-text.ts';
import { dayAfter, type Period } from '../../_shared/domain/time.ts';
import type { Caller } from '../caller.ts';
import { justToday, oneOf, period, person } from './arguments.ts';
import { sumOf, tableOf } from './tables.ts';
import { type Answer, defineTool } from './tool.ts';
import { countText, datesText, sentences } from './wording.ts';

const wage = z
  .object({ from: z.string(), daily: z.number(), overtimeHourly: z.number() })
  .nullable();
const dated = z.object({ id: z.string(), from: z.string(), to: z.string() });

const statement = z.object({
  paidUntil: z.string().nullable(),
  wage,
  earned: z.array(
    z.object({
      name: z.string(),
      days: z.number(),
      wagePay: z.number(),
      overtimePay: z.number(),
      lacksWage: z.boolean(),
    }),
  ),
  payslips: z.array(
    dated.extend({
      base: z.number(),
      adjustments: z.number(),
      advanceDeduction: z.number(),
      net: z.number(),
    }),
  ),
});

type Statement = z.output<typeof statement>;

function wageText(rate: Statement['wage'], { t, language }: Caller) {
  if (!rate) return t('No wage is set.', 'Upah belum diatur.');
  const [daily, hourly] = [rate.daily, rate.overtimeHourly].map(rupiahText);
  const from = periodText(justToday(rate.from), language);
  return t(
    `From ${from}: ${daily} a day, and ${hourly} an hour of overtime.`,
    `Mulai ${from}: ${daily} per hari, lembur ${hourly} per jam.`,
  );
}

async function allWages({ t, read }: Caller): Promise<Answer> {
  const people = await read(
    'wage_list',
    {},
    z.array(z.object({ id: z.string(), name: z.string(), active: z.boolean(), wage })),
  );
  return {
    scope: [t('Wages', 'Upah'), t('everybody', 'semua anggota')],
    text: t('As they are set now.', 'Yang berlaku sekarang.'),
    tables: tableOf(
      people
        .filter(({ active }) => active)
        .sort((a, b) => (b.wage?.daily ?? 0) - (a.wage?.daily ?? 0)),
      [
        [t('Name', 'Nama'), 'text', (it) => it.name],
        [t('Daily wage', 'Upah harian'), 'rupiah', (it) => it.wage?.daily ?? null],
        [t('Overtime hour', 'Lembur per jam'), 'rupiah', (it) => it.wage?.overtimeHourly ?? null],
      ],
      { row: (it) => ({ link: `/wages/${it.id}` }) },
    ),
  };
}

async function payrollTable(dates: Period | undefined, { t, read, language }: Caller) {
  const shape = z.object({
    periods: z.array(dated.extend({ payslips: z.number().nullable(), net: z.number().nullable() })),
  });
  const finalized = (await read('payroll_overview', {}, shape)).periods.filter(
    ({ net }) => net !== null,
  );
  return tableOf(
    dates
      ? finalized.filter(({ from, to }) => from <= dates.to && to >= dates.from)
      : finalized.slice(0, 3),
    [
      [t('Period', 'Periode'), 'text', (it) => periodText(it, language)],
      [t('Payslips', 'Slip gaji'), 'count', (it) => it.payslips],
      [t('Net paid', 'Dibayar bersih'), 'rupiah', (it) => it.net],
    ],
    {
      title: dates
        ? t('Payrolls that include those days', 'Penggajian yang mencakup tanggal itu')
        : t('Latest payrolls', 'Penggajian terakhir'),
      row: (it) => ({ link: `/payroll/${it.id}` }),
    },
  );
}

const payslipTable = (
  { payslips }: Statement,
  dates: Period | undefined,
  { t, language }: Caller,
) =>
  tableOf(
    payslips,
    [
      [t('Period', 'Periode'), 'text', (it) => periodText(it, language)],
      [t('Earned', 'Upah'), 'rupiah', (it) => it.base],
      payslips.some((it) => it.adjustments) && [
        t('Adjustments', 'Penyesuaian'),
        'rupiah',
        (it) => it.adjustments,
      ],
      payslips.some((it) => it.advanceDeduction) && [
        t('Advance', 'Potong kasbon'),
        'rupiah',
        (it) => -it.advanceDeduction,
      ],
      [t('Net', 'Bersih'), 'rupiah', (it) => it.net],
    ],
    {
      title: dates
        ? t('Payslips that include those days', 'Slip gaji yang mencakup tanggal itu')
        : t('Latest payslips', 'Slip gaji terakhir'),
      row: (it) => ({ link: `/payslips/${it.id}` }),
    },
  );

function earnedText({ earned }: Statement, caller: Caller) {
  const { t } = caller;
  if (earned.length === 0)
    return t(
      'Nothing earned. A shift counts once it is closed.',
      'Belum ada upah. Shift dihitung setelah ditutup.',
    );
  const [wages, overtime] = [
    sumOf(earned, (it) => it.wagePay),
    sumOf(earned, (it) => it.overtimePay),
  ];
  const [total, regular, extra] = [wages + overtime, wages, overtime].map(rupiahText);
  const days = countText(
    sumOf(earned, (it) => it.days),
    'day',
    caller,
  );
  return sentences(
    t(
      `${total}: ${regular} for ${days} and ${extra} of overtime, before adjustments and advances.`,
      `${total}: ${regular} untuk ${days} dan lembur ${extra}, sebelum penyesuaian dan potongan kasbon.`,
    ),
    earned.some((it) => it.lacksWage) &&
      t('Days with no wage set count as nothing.', 'Hari yang upahnya belum diatur dihitung nol.'),
  );
}

export const pay = defineTool({
  title: { en: 'Pay', id: 'Gaji' },
  about:
    'Wages earned, payslips and wage rates. With no period, what was earned since the last payroll.',
  takes: {
    period: period('back'),
    person: person('payroll'),
    show: oneOf('What is asked for, if not what was earned.', ['payslip', 'rate']),
  },
  async run({ period: dates, person: member, show }, caller) {
    const { t, read, language } = caller;
    if (show === 'rate' && !member) return allWages(caller);

    const found = await read(
      'assistant_pay',
      { p_member: member?.id, p_from: dates?.from, p_to: dates?.to },
      statement,
    );
    const whose = member?.name ?? t('everybody', 'semua anggota');
    const link =
      member?.id === caller.me.id
        ? { label: t('My pay', 'Gaji saya'), path: '/pay' }
        : { label: t('Payroll', 'Penggajian'), path: '/payroll' };
    if (show === 'rate')
      return { scope: [t('Wage', 'Upah'), whose], text: wageText(found.wage, caller), link };

    const paid = member ? payslipTable(found, dates, caller) : await payrollTable(dates, caller);
    if (show === 'payslip') {
      const [latest] = paid[0]?.rows ?? [];
      return {
        scope: [t('Payslips', 'Slip gaji'), whose, dates && datesText(dates, caller)],
        text: latest
          ? `${latest.cells[0]}: ${rupiahText(Number(latest.cells.at(-1)))} ${t('net', 'bersih')}.`
          : t('None yet.', 'Belum ada.'),
        tables: paid,
        link,
      };
    }

    const since = found.paidUntil && periodText(justToday(dayAfter(found.paidUntil, 1)), language);
    const unpaid = sentences(
      t('not yet paid', 'belum dibayar'),
      since && t(`(since ${since})`, `(sejak ${since})`),
    );
    const people = tableOf(member ? [] : found.earned, [
      [t('Name', 'Nama'), 'text', (it) => it.name],
      [t('Days', 'Hari'), 'count', (it) => it.days, 'sum'],
      [t('Overtime', 'Lembur'), 'rupiah', (it) => it.overtimePay, 'sum'],
      ['Total', 'rupiah', (it) => it.wagePay + it.overtimePay, 'sum'],
    ]);
    return {
      scope: [t('Earned', 'Upah'), whose, dates ? datesText(dates, caller) : unpaid],
      text: earnedText(found, caller),
      tables: [...people, ...paid],
      link,
    };
  },
});

import { grouped } from '../../_shared/domain/amounts.ts';
import { periodText } from '../../_shared/domain/period-text.ts';
import { dayAfter, type Period } from '../../_shared/domain/time.ts';
import type { Caller } from '../caller.ts';

/** Always with its dates, so that a period that was misread shows. */
export function datesText({ from, to }: Period, { language, today, t }: Caller) {
  const day = (date: string) => periodText({ from: date, to: date }, language);
  if (from.slice(0, 4) !== to.slice(0, 4)) return `${day(from)}–${day(to)}`;
  const names = {
    [dayAfter(today, -1)]: t('yesterday', 'kemarin'),
    [today]: t('today', 'hari ini'),
    [dayAfter(today, 1)]: t('tomorrow', 'besok'),
  };
  return from === to && names[from]
    ? `${names[from]}, ${day(from)}`
    : periodText({ from, to }, language);
}

const NOUNS = {
  person: ['person', 'people', 'orang'],
  day: ['day', 'days', 'hari'],
  shift: ['shift', 'shifts', 'shift'],
  task: ['task', 'tasks', 'tugas'],
  project: ['project', 'projects', 'proyek'],
  product: ['product', 'products', 'produk'],
  request: ['request', 'requests', 'pengajuan'],
  invoice: ['invoice', 'invoices', 'faktur'],
  bill: ['bill', 'bills', 'tagihan'],
} as const;

export function countText(count: number, noun: keyof typeof NOUNS, { t }: Caller) {
  const [one, many, id] = NOUNS[noun];
  return `${grouped(count)} ${t(count === 1 ? one : many, id)}`;
}

export function durationText(seconds: number, { t }: Caller) {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return [
    (hours > 0 || minutes === 0) && `${grouped(hours)} ${t('h', 'jam')}`,
    minutes > 0 && `${minutes} ${t('min', 'menit')}`,
  ]
    .filter(Boolean)
    .join(' ');
}

export const sentences = (...each: (string | false | null | undefined)[]) =>
  each.filter(Boolean).join(' ');

export const joinLines = (...lines: (string | false | null | undefined)[]) =>
  lines.filter(Boolean).join('\n');

export const tookAs = (typed: string, meant: string, { t }: Caller) =>
  t(`I read “${typed}” as “${meant}”.`, `“${typed}” saya baca sebagai “${meant}”.`);

export const leftOut = (words: string, { t }: Caller) =>
  t(
    `This answer does not take “${words}” into account.`,
    `Jawaban ini tidak memperhitungkan “${words}”.`,
  );

export const nothingMatches = (search: string, { t }: Caller) =>
  t(
    `Nothing matches “${search}”, so I left that out.`,
    `Tidak ada yang cocok dengan “${search}”, jadi kata itu saya abaikan.`,
  );

export const noAccess = ({ t }: Caller) =>
  t(
    'You do not have access to this. An admin can give it.',
    'Anda tidak punya akses ke sini. Admin bisa memberikannya.',
  );

import type { Named } from '../../_shared/domain/assistant/draft.ts';
import type { Permission } from '../../_shared/domain/permissions.ts';
import { type Day, dayAfter, monthOf, type Period, weekOf } from '../../_shared/domain/time.ts';
import { matchNames, type NameKind, similarNames } from '../language/names.ts';
import type { Viewpoint } from '../language/period-shapes.ts';
import { periodOf } from '../language/periods.ts';
import { wordsOf } from '../language/tokens.ts';
import { type Argument, type Asking, Unclear } from './tool.ts';
import { tookAs } from './wording.ts';

const MOST_OPTIONS = 8;

export const justToday = (today: Day) => ({ from: today, to: today });

export const periodArgument = (dates?: Period) => dates && `${dates.from}..${dates.to}`;

export function period<Usual extends Period | undefined = undefined>(
  looks: Viewpoint['looks'],
  usual?: (today: Day) => Usual,
): Argument<Period | NoInfer<Usual>> {
  return {
    about: 'A date as YYYY-MM-DD, or the first and last as YYYY-MM-DD..YYYY-MM-DD.',
    write: periodArgument,
    read(typed, { today, t }) {
      if (!typed) return usual?.(today) as Usual;
      const read = periodOf(wordsOf(typed), { today, looks });
      if (read && read.to <= dayAfter(read.from, 366)) return read;

      const option = (name: string, dates: Period) => ({ id: periodArgument(dates)!, name });
      throw new Unclear(
        read
          ? t('I can cover a year at most.', 'Saya hanya bisa merangkum paling lama setahun.')
          : t(
              `I cannot tell which dates “${typed}” means.`,
              `Saya tidak tahu “${typed}” itu tanggal berapa.`,
            ),
        [
          option(t('Today', 'Hari ini'), justToday(today)),
          option(t('This week', 'Minggu ini'), weekOf(today)),
          option(t('This month', 'Bulan ini'), monthOf(today)),
          option(t('Last month', 'Bulan lalu'), monthOf(today, -1)),
        ],
      );
    },
  };
}

export const oneOf = <const Value extends string>(
  about: string,
  values: readonly Value[],
): Argument<Value | undefined> => ({
  about,
  values,
  write: (value) => value,
  read(typed, { note, t }) {
    const value = values.find((each) => each === typed);
    if (typed && !value)
      note(
        t(`I cannot narrow this to “${typed}”.`, `Saya tidak bisa menyaring menurut “${typed}”.`),
      );
    return value;
  },
});

export const text = (about: string): Argument<string | undefined> => ({
  about,
  read: (typed) => typed,
});

const KINDS = {
  person: { en: 'member', id: 'anggota' },
  project: { en: 'project', id: 'proyek' },
  warehouse: { en: 'warehouse', id: 'gudang' },
};

async function lookUp(kind: NameKind, typed: string, asking: Asking): Promise<Named> {
  const { t, note, directory } = asking;
  const entries = (await directory())[kind];
  const { found, isExact } = matchNames(typed, entries);
  const [first, second] = found;
  if (second) {
    throw new Unclear(
      t(`Which “${typed}” do you mean?`, `“${typed}” yang mana?`),
      found.slice(0, MOST_OPTIONS),
    );
  }
  if (!first) {
    const { en, id } = KINDS[kind];
    throw new Unclear(t(`No ${en} is named “${typed}”.`, `Tidak ada ${id} bernama “${typed}”.`), [
      ...similarNames(typed, entries),
      { id: 'all', name: t(`Every ${en}`, `Semua ${id}`) },
    ]);
  }
  if (!isExact) note(tookAs(typed, first.name, asking));
  return first;
}

export const named = (kind: NameKind): Argument<Named | undefined> => ({
  about: `The ${kind}'s name, as the user wrote it.`,
  write: (value) => value?.id,
  read: (typed, asking) => (typed && typed !== 'all' ? lookUp(kind, typed, asking) : undefined),
});

/** One member, or undefined for everybody. Without any of `oversees`, only the caller. */
export const person = (...oversees: Permission[]): Argument<Named | undefined> => ({
  about: 'A member\'s name as the user wrote it, "me" for the user, or "all" for everybody.',
  write: (value) => value?.id ?? 'all',
  read(typed, asking) {
    const { me, may, t } = asking;
    if (typed === 'me' || typed === me.id) return me;
    if (may(...oversees))
      return typed && typed !== 'all' ? lookUp('person', typed, asking) : undefined;

    const own = matchNames(typed ?? '', [me]);
    if (!typed || (own.isExact && own.found.length > 0)) return me;
    throw new Unclear(
      t('You can only see your own.', 'Anda hanya bisa melihat milik Anda sendiri.'),
      [{ id: 'me', name: t('Show mine', 'Lihat milik saya') }],
    );
  },
});

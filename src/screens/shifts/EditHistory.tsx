import { Divider, Stack, Text } from '@/components/kit';
import type { Story } from '@/hooks/shifts';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { type Day, dayOf } from '@domain/time';

type Edit = Story['edits'][number];

function EditEntry({ edit, day }: { edit: Edit; day: Day }) {
  const t = useT();
  const format = useFormat();
  const moment = (at: number | null) =>
    at === null ? '–' : dayOf(at, format.zone) === day ? format.time(at) : format.dateTime(at);
  const wordsOf = (values: Edit['before']) =>
    values
      ? [
          moment(values.clockInAt),
          moment(values.clockOutAt),
          values.project ?? t('clock.noProject'),
        ]
      : [];
  const [before, after] = [wordsOf(edit.before), wordsOf(edit.after)];

  return (
    <Stack gap={0.25}>
      <Text kind="label">{t(`shifts.edits.${edit.kind}`, { name: edit.by })}</Text>
      <Text kind="caption">{format.dateTime(edit.at)}</Text>
      {[t('clock.in'), t('clock.out'), t('map.project')].map(
        (label, index) =>
          before[index] !== after[index] && (
            <Text key={label} kind="hint" color="body">
              {`${label}: ${[before[index], after[index]].filter(Boolean).join(' → ')}`}
            </Text>
          ),
      )}
      {edit.reason && <Text kind="hint">{`“${edit.reason}”`}</Text>}
    </Stack>
  );
}

export function EditHistory({ story }: { story: Story }) {
  const t = useT();
  const day = dayOf(story.clockInAt, useFormat().zone);
  return (
    <Stack gap={1.5} style={{ marginTop: -theme.space(1.5) }}>
      <Divider />
      <Text kind="strong" role="heading" aria-level={2}>
        {t('shifts.edits.title')}
      </Text>
      {story.edits.map((edit) => (
        <EditEntry key={edit.id} edit={edit} day={day} />
      ))}
    </Stack>
  );
}

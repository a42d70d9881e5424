import { useState } from 'react';
import { Prefilled } from '@/components/kit/Prefilled';
import { useEditShift } from '@/hooks/corrections';
import { type Story, useShiftStory } from '@/hooks/shifts';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { typedTimesOf } from '@domain/attendance';
import { ShiftFormScreen } from './ShiftFormScreen';

function EditForm({ story }: { story: Story }) {
  const t = useT();
  // Changes are measured against what the manager was shown, whatever arrives meanwhile.
  const [shown] = useState(story);
  const times = typedTimesOf(shown, useFormat().zone);
  // An auto-close is no guide to when the work ended.
  const unknownEnd = shown.status === 'autoClosed' &&
    !shown.endReviewed && { end: '', endsNextDay: false };
  return (
    <ShiftFormScreen
      title={t('shifts.edit.title')}
      name={shown.member.name}
      hasEnded={shown.status !== 'active'}
      values={{ ...times, ...unknownEnd, projectId: shown.project?.id ?? '' }}
      onSave={useEditShift(shown)}
    />
  );
}

export function EditShiftScreen({ shiftId }: { shiftId: string }) {
  const t = useT();
  const { query, story } = useShiftStory(shiftId);
  return (
    <Prefilled title={t('shifts.edit.title')} query={query}>
      {() => story && <EditForm story={story} />}
    </Prefilled>
  );
}

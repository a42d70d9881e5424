import { useState } from 'react';
import { View } from 'react-native';
import { DayLabel } from '@/components/DayLabel';
import { Button, ConfirmSheet, IconButton, Notice, Row, Sheet, Text } from '@/components/kit';
import { type PersonWeek, useUnassign } from '@/hooks/schedule';
import { useLanguage, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { LEAVE_NAMES } from '@domain/leave';

interface Props {
  person: PersonWeek;
  onAssign: () => void;
  onClose: () => void;
}

export function WeekSheet({ person, onAssign, onClose }: Props) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const unassign = useUnassign();
  const [removing, setRemoving] = useState<PersonWeek['slots'][number]>();

  return (
    <Sheet title={person.name} onClose={onClose}>
      {person.leave.length > 0 && (
        <Notice
          title={[...new Set(person.leave.map(({ kind }) => LEAVE_NAMES[kind][language]))].join(
            ', ',
          )}
          text={person.leave.map(({ day }) => format.shortDay(day)).join(' · ')}
        />
      )}
      <View>
        {person.slots.length === 0 && <Text>{t('schedule.nothingPlanned')}</Text>}
        {person.slots.map((slot) => (
          <Row
            key={[slot.projectId, slot.startsAt, slot.endsAt].join()}
            leading={<DayLabel day={slot.day} />}
            title={slot.project}
            detail={[
              format.span(slot.startsAt, slot.endsAt),
              slot.clash && t(`schedule.clash.${slot.clash}`),
            ]}
            trailing={
              <IconButton
                look={slot.clash ? 'danger' : 'plain'}
                icon="trash-outline"
                label={t('schedule.remove.label', {
                  project: slot.project,
                  day: format.shortDay(slot.day),
                })}
                onPress={() => setRemoving(slot)}
              />
            }
          />
        ))}
      </View>
      <Button icon="add" label={t('schedule.assignOne')} onPress={onAssign} />
      {removing && (
        <ConfirmSheet
          title={t('schedule.remove.title')}
          text={[
            removing.project,
            format.shortDay(removing.day),
            format.span(removing.startsAt, removing.endsAt),
          ].join(' · ')}
          action={{
            label: t('schedule.remove.confirm'),
            onPress: () =>
              unassign({
                memberIds: [person.id],
                from: removing.day,
                to: removing.day,
                only: removing,
              }),
          }}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Sheet>
  );
}

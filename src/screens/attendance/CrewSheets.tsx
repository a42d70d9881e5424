import { useState } from 'react';
import { Button, ChoiceSheet, ConfirmSheet, Row, Sheet, Text } from '@/components/kit';
import { type CrewPerson, useCrewActions } from '@/hooks/crew';
import { useCurrentFix } from '@/hooks/position';
import { useLocationAccess } from '@/hooks/tracking';
import { useT } from '@/locales';
import { useLocationObstacle } from '@/screens/clock/location-obstacle';
import { Position } from '@/screens/clock/Position';
import { isOnSite, type ProjectPlace } from '@domain/geo';
import { isPrecise } from '@domain/tracking/fix';

interface Props {
  people: CrewPerson[];
  onDone: () => void;
  onClose: () => void;
}

const namesOf = (people: CrewPerson[]) => people.map(({ name }) => name).join(', ');

/** The crew is clocked in where the foreman stands. */
export function CrewInSheet({
  people,
  projects,
  onDone,
  onClose,
}: Props & { projects: ProjectPlace[] }) {
  const t = useT();
  const access = useLocationAccess();
  const obstacle = useLocationObstacle(access);
  const fix = useCurrentFix(access !== undefined && !obstacle);
  const { clockIn } = useCrewActions();
  const [pickedId, pick] = useState<string>();
  const [isPicking, setPicking] = useState(false);
  const project =
    projects.find(({ id, site }) =>
      pickedId === undefined ? site && fix && isOnSite(fix, site) : id === pickedId,
    ) ?? null;

  return (
    <Sheet title={t('attendance.crew.in.title')} onClose={onClose}>
      <Text numberOfLines={3}>{namesOf(people)}</Text>
      <Position fix={fix} project={project} obstacle={obstacle} />
      {projects.length > 0 && (
        <Row
          icon="business-outline"
          title={project?.name ?? t('clock.pickProject')}
          detail={t('attendance.crew.projectHelp')}
          onPress={() => setPicking(true)}
        />
      )}
      {obstacle?.remedy ? (
        <Button icon="location-outline" {...obstacle.remedy} />
      ) : (
        <Button
          label={t('attendance.crew.in.confirm')}
          disabled={!fix || !isPrecise(fix)}
          onPress={() => fix && clockIn(people, fix, project?.id ?? null).then(onDone)}
        />
      )}
      {isPicking && (
        <ChoiceSheet
          label={t('clock.pickProject')}
          value={project?.id ?? ''}
          choices={[{ id: '', name: t('clock.noProject') }, ...projects].map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          onChange={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Sheet>
  );
}

export function CrewOutSheet({ people, onDone, onClose }: Props) {
  const t = useT();
  const { clockOut } = useCrewActions();
  // A clock-out never waits for a position.
  const fix = useCurrentFix(useLocationAccess()?.foreground === 'granted');
  return (
    <ConfirmSheet
      title={t('attendance.crew.out.title')}
      text={namesOf(people)}
      action={{
        look: 'accent',
        label: t('attendance.crew.out.confirm'),
        onPress: () => clockOut(people, fix && isPrecise(fix) ? fix : null).then(onDone),
      }}
      onClose={onClose}
    />
  );
}

import { useState } from 'react';
import { IconDisc, List, Row } from '@/components/kit';
import { useSetUp } from '@/hooks/account';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { BreakSheet } from '@/screens/account/BreakSheet';

/** What a new company still has to set up. */
export function NextSteps() {
  const t = useT();
  const open = useOpen();
  const done = useSetUp().data;
  const [isChoosingBreak, setChoosingBreak] = useState(false);

  const steps = [
    { name: 'break', icon: 'cafe-outline', start: () => setChoosingBreak(true) },
    { name: 'project', icon: 'business-outline', start: () => open('newProject') },
    { name: 'crew', icon: 'person-add-outline', start: () => open('invite') },
    { name: 'wages', icon: 'cash-outline', start: () => open('wages') },
  ] as const;
  const left = steps.filter(({ name }) => done && !done[name]);
  if (left.length === 0) return null;

  return (
    <>
      <List title={t('app.nextSteps')}>
        {left.map(({ name, icon, start }) => (
          <Row
            key={name}
            leading={<IconDisc name={icon} />}
            title={t(`account.steps.${name}.title`)}
            detail={t(`account.steps.${name}.help`)}
            onPress={start}
          />
        ))}
      </List>
      {isChoosingBreak && <BreakSheet onClose={() => setChoosingBreak(false)} />}
    </>
  );
}

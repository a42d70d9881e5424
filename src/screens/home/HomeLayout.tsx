import { Fill, Inline, Logo, Screen, useIsDesk } from '@/components/kit';
import { UnsentBadge } from '@/components/UnsentBadge';
import { useMay, useMember } from '@/context/MemberProvider';
import { useMyDay } from '@/hooks/clock';
import { useRefreshAll } from '@/hooks/data';
import { useT } from '@/locales';
import type { ClockParts } from '@/screens/clock/DayCard';
import { CrewCard } from './CrewCard';
import { NextSteps } from './NextSteps';
import { Warnings } from './Warnings';

/** Home around the clock: what needs the user first, then what their role looks after. */
export function HomeLayout({ card, action, children }: ClockParts) {
  const t = useT();
  const isDesk = useIsDesk();
  const member = useMember();
  const { data, error, dataUpdatedAt } = useMyDay();
  const refetch = useRefreshAll();
  const isAdmin = useMay('admin');
  const seesCrew = useMay('map');

  const overview = (
    <>
      {isAdmin && <NextSteps />}
      {seesCrew && <CrewCard />}
    </>
  );

  return (
    <Screen
      title={isDesk ? t('app.greeting', { name: member.name }) : <Logo />}
      subtitle={isDesk ? member.company.name : undefined}
      actions={<UnsentBadge />}
      query={{ data, error, dataUpdatedAt, refetch }}
      width="columns"
      footer={!isDesk && action}
    >
      <Warnings />
      {isDesk ? (
        <Inline gap={2} style={{ alignItems: 'flex-start' }}>
          <Fill gap={1.5}>
            {card}
            {action}
          </Fill>
          <Fill gap={1.5}>
            {overview}
            {children}
          </Fill>
        </Inline>
      ) : (
        <>
          {overview}
          {card}
          {children}
        </>
      )}
    </Screen>
  );
}

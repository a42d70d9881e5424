import { Columns, Logo, Screen, useIsDesk } from '@/components/kit';
import { UnsentBadge } from '@/components/UnsentBadge';
import { useMay, useMember } from '@/context/MemberProvider';
import { useMyDay } from '@/hooks/clock';
import { useRefreshAll } from '@/hooks/data';
import { useT } from '@/locales';
import { ApprovalsCard } from '@/screens/approvals/ApprovalsCard';
import { TodayCard } from '@/screens/attendance/TodayCard';
import { MoneyCard } from '@/screens/cash/MoneyCard';
import type { ClockParts } from '@/screens/clock/DayCard';
import { InboxBell } from '@/screens/inbox/InboxBell';
import { MyTasksCard } from '@/screens/projects/MyTasksCard';
import { ComingDays } from '@/screens/schedule/ComingDays';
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
  const isWorker = member.role === 'worker';
  const seesCrew = useMay('map');

  const overview = (
    <>
      {isAdmin && <NextSteps />}
      {seesCrew && <CrewCard />}
      <TodayCard />
      <ApprovalsCard />
    </>
  );
  const own = (
    <>
      <MyTasksCard />
      {children}
      <ComingDays />
    </>
  );

  return (
    <Screen
      title={isDesk ? t('app.greeting', { name: member.name }) : <Logo />}
      subtitle={isDesk ? member.company.name : undefined}
      actions={
        <>
          <UnsentBadge />
          <InboxBell />
        </>
      }
      query={{ data, error, dataUpdatedAt, refetch }}
      width="columns"
      footer={!isDesk && action}
    >
      <Warnings />
      {isDesk ? (
        <Columns
          side={
            <>
              {overview}
              {isWorker && own}
            </>
          }
        >
          {card}
          {action}
          <MoneyCard />
          {!isWorker && own}
        </Columns>
      ) : (
        <>
          {overview}
          <MoneyCard />
          {card}
          {own}
        </>
      )}
    </Screen>
  );
}

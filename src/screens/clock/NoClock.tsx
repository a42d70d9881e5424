import { Card, Empty } from '@/components/kit';
import { usePhone } from '@/context/phone';
import { openCompany } from '@/context/session';
import { useT } from '@/locales';
import type { ClockProps } from './DayCard';

/** For a member who may not clock in, or who is on shift at another of their companies. */
export function NoClock({ Layout }: ClockProps) {
  const t = useT();
  const elsewhere = usePhone(
    ({ identity, shift }) =>
      identity?.memberships?.find(({ company }) => company.id === shift?.companyId && !shift.end)
        ?.company,
  );
  return (
    <Layout
      card={
        <Card feature>
          {elsewhere ? (
            <Empty
              icon="time-outline"
              title={t('clock.onShiftElsewhere', { company: elsewhere.name })}
              text={t('clock.onShiftElsewhereHelp')}
              action={{
                label: t('clock.openThatCompany'),
                onPress: () => openCompany(elsewhere.id),
              }}
            />
          ) : (
            <Empty
              icon="time-outline"
              title={t('clock.notForYou')}
              text={t('clock.notForYouHelp')}
            />
          )}
        </Card>
      }
    />
  );
}

import { Card, Divider, Fact, Notice, Text } from '@/components/kit';
import type { Advance } from '@/hooks/advances';
import { useT } from '@/locales';
import { rupiahText } from '@domain/amounts';

/** What approving a request would leave the member owing, beside their pay if the reader sees it. */
export function OutlookCard({ advance: { amount, standing, earned } }: { advance: Advance }) {
  const t = useT();
  const afterwards = standing.owed + amount;
  const otherRequests = standing.waiting - amount;

  return (
    <>
      <Card gap={1}>
        <Fact label={t('advances.owed')} value={rupiahText(standing.owed)} />
        <Fact label={t('advances.ifApproved')} value={rupiahText(afterwards)} />
        {otherRequests > 0 && (
          <Text kind="hint">
            {t('advances.otherRequests', { amount: rupiahText(otherRequests) })}
          </Text>
        )}
        {earned !== null && (
          <>
            <Divider />
            <Fact label={t('pay.earned')} value={rupiahText(earned)} />
          </>
        )}
      </Card>
      {earned !== null && afterwards > earned && (
        <Notice
          tone="warning"
          text={t('advances.beyondEarned', { amount: rupiahText(afterwards - earned) })}
        />
      )}
    </>
  );
}

import { Fact } from '@/components/kit';
import type { Standing } from '@/hooks/advances';
import { useT } from '@/locales';
import { rupiahText } from '@domain/amounts';

export function StandingFacts({ standing, total }: { standing: Standing; total?: boolean }) {
  const t = useT();
  return (
    <>
      <Fact total={total} label={t('advances.owed')} value={rupiahText(standing.owed)} />
      {standing.waiting > 0 && (
        <Fact label={t('advances.waiting')} value={rupiahText(standing.waiting)} />
      )}
    </>
  );
}

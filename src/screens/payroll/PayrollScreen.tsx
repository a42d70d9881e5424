import { useState } from 'react';
import {
  Badge,
  Button,
  Card,
  Divider,
  Fill,
  IconButton,
  Inline,
  ListScreen,
  matchesSearch,
  Notice,
  Row,
  SearchField,
  Stack,
  Text,
} from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import { type ListedPeriod, usePayrollOverview } from '@/hooks/payroll';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { rupiahText } from '@domain/amounts';
import { periodAfter } from '@domain/pay-periods';
import { PeriodSheet } from './PeriodSheet';

const SEARCHED_FROM = 8;

function PeriodRow({ period }: { period: ListedPeriod }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const { id, net, payslips } = period;
  return (
    <Row
      title={format.period(period)}
      detail={
        net === null
          ? t('payroll.notFinalized')
          : [rupiahText(net), t('payroll.people', { count: payslips ?? 0 })]
      }
      badge={
        net === null ? (
          <Badge tone="warning" label={t('payroll.draft')} />
        ) : (
          <Badge tone="good" label={t('payroll.finalized')} />
        )
      }
      onPress={() => open('payrollPeriod', { periodId: id })}
    />
  );
}

export function PayrollScreen() {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const query = usePayrollOverview();
  const [search, setSearch] = useState('');
  const [isStarting, setStarting] = useState(false);
  const { periods = [], lateShifts = 0 } = query.data ?? {};
  const [latest] = periods;
  const draft = periods.findLast(({ net }) => net === null);
  const current = draft ?? (latest && periodAfter(latest));

  const start = {
    icon: 'add',
    label: t('payroll.start'),
    onPress: () => setStarting(true),
  } as const;
  const proceed = draft ? () => open('payrollPeriod', { periodId: draft.id }) : start.onPress;

  return (
    <>
      <ListScreen
        title={t('payroll.title')}
        query={query}
        header={
          <>
            <Card gap={0} style={{ paddingVertical: theme.space(0.5) }}>
              {current && (
                <>
                  <Stack accessible gap={0.25} style={{ paddingVertical: theme.space(1.5) }}>
                    <Text kind="hint">
                      {t(draft ? 'payroll.openPeriod' : 'payroll.nextPeriod')}
                    </Text>
                    <Text kind="title">{format.period(current)}</Text>
                    <Text kind="hint">
                      {t('payroll.endsOn', { day: format.longDay(current.to) })}
                    </Text>
                  </Stack>
                  <Divider />
                </>
              )}
              <Row
                icon="pricetag-outline"
                title={t('members.wages.title')}
                detail={t('payroll.wagesHelp')}
                onPress={() => open('wages')}
              />
            </Card>
            {lateShifts > 0 && (
              <Notice
                tone="warning"
                title={t('payroll.concerns.late')}
                text={t('payroll.late.waiting', { count: lateShifts })}
                onPress={proceed}
              />
            )}
            {periods.length >= SEARCHED_FROM && (
              <SearchField label={t('payroll.searchPeriods')} value={search} onChange={setSearch} />
            )}
          </>
        }
        items={periods.filter(
          ({ from, to }) =>
            search === '' || matchesSearch(search, format.month(from), format.month(to)),
        )}
        row={(period) => <PeriodRow period={period} />}
        empty={
          latest
            ? { icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }
            : {
                icon: 'calculator-outline',
                title: t('payroll.empty'),
                text: t('payroll.emptyHelp'),
              }
        }
        footer={
          draft ? (
            <Inline gap={1}>
              <Fill>
                <Button label={t('payroll.continue')} onPress={proceed} />
              </Fill>
              <IconButton size={56} {...start} />
            </Inline>
          ) : (
            query.data && <Button {...start} />
          )
        }
      />
      {isStarting && (
        <PeriodSheet
          after={latest}
          onSaved={(periodId) => open('payrollPeriod', { periodId })}
          onClose={() => setStarting(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import {
  Button,
  Card,
  Columns,
  Divider,
  Empty,
  Fact,
  IconButton,
  List,
  Loaded,
  Notice,
  Row,
  Screen,
  useIsDesk,
} from '@/components/kit';
import { type CashFilter, type CashFlow, useCashFlow } from '@/hooks/cash';
import { useOpen } from '@/hooks/navigation';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { rupiahText } from '@domain/amounts';
import { cashPeriod } from '@domain/cash-periods';
import { monthOf, type Period } from '@domain/time';
import { Breakdowns } from './Breakdowns';
import { FlowCard } from './FlowCard';
import { PeriodPicker } from './PeriodPicker';
import { useCashExport } from './workbook';

function Report({ flow, period }: { flow: CashFlow; period: Period }) {
  const t = useT();
  const open = useOpen();
  const { opening, closing, net } = flow.summary;
  const showEntries = (filter?: Partial<CashFilter>) =>
    open('cashEntries', { ...period, ...filter });

  return (
    <Columns
      side={
        <>
          <Breakdowns flow={flow} direction="out" onOpen={showEntries} />
          <Breakdowns flow={flow} direction="in" onOpen={showEntries} />
          {flow.categories.length === 0 && <Notice text={t('cash.nothingMoved')} />}
        </>
      }
    >
      <FlowCard flow={flow} period={period} onOpen={showEntries} />
      <Card gap={1}>
        <Fact label={t('cash.opening')} value={rupiahText(opening)} />
        <Fact label={t('cash.net')} value={rupiahText(net)} />
        <Divider />
        <Fact
          total
          label={t('cash.closing')}
          value={rupiahText(closing)}
          color={closing < 0 ? 'bad' : undefined}
        />
      </Card>
      {flow.days.length > 0 && (
        <List>
          <Row icon="list-outline" title={t('cash.entries.all')} onPress={() => showEntries()} />
        </List>
      )}
    </Columns>
  );
}

export function CashFlowScreen(asked: Partial<Period>) {
  const t = useT();
  const open = useOpen();
  const isDesk = useIsDesk();
  const today = useToday();
  const exportCash = useCashExport();
  const [period, setPeriod] = useState(() => cashPeriod.safeParse(asked).data ?? monthOf(today));
  const query = useCashFlow(period);
  const isNew = query.data?.summary.hasHistory === false;
  const add = !isNew && (
    <Button
      compact={isDesk}
      icon="add"
      label={t('cash.form.title')}
      onPress={() => open('newCashEntry')}
    />
  );

  return (
    <Screen
      title={t('cash.title')}
      width="columns"
      query={query}
      actions={
        <>
          {isDesk && add}
          {Boolean(query.data?.days.length) && (
            <IconButton
              icon="download-outline"
              label={t('common.export')}
              onPress={() => exportCash(period)}
            />
          )}
        </>
      }
      toolbar={!isNew && <PeriodPicker period={period} onChange={setPeriod} />}
      footer={!isDesk && add}
    >
      <Loaded query={query}>
        {(flow) =>
          isNew ? (
            <Empty
              icon="bar-chart-outline"
              title={t('cash.empty')}
              text={t('cash.emptyHelp')}
              action={{
                look: 'primary',
                label: t('cash.enterOpening'),
                onPress: () => open('newCashEntry', { category: 'opening' }),
              }}
            />
          ) : (
            <Report flow={flow} period={period} />
          )
        }
      </Loaded>
    </Screen>
  );
}

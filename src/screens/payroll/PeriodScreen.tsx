import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ListScreen, matchesSearch, Panes, SearchField } from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import { type PayrollLine, usePayrollPeriod } from '@/hooks/payroll';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import type { Concern } from '@domain/payroll';
import { Refusal } from '@domain/refusal';
import { Attention, ConcernFilter, linesWith } from './Attention';
import { DraftFooter } from './DraftFooter';
import { DraftMenu } from './DraftMenu';
import { Exports } from './Exports';
import { LineRow, TableHeadings, TableRow, TABLE_WINDOW } from './LineRows';
import { LineScreen } from './LineScreen';
import { PayslipScreen } from './PayslipScreen';
import { PeriodTotals } from './PeriodTotals';
import { BesideContext } from './StatementScreen';

const SEARCHED_FROM = 8;

/** A draft's preview, or what a finalized period paid. At a desk, a line opens beside the others. */
export function PeriodScreen({ periodId }: { periodId: string }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const isWide = useWindowDimensions().width >= TABLE_WINDOW;
  const { query, period: read } = usePayrollPeriod(periodId);
  const [search, setSearch] = useState('');
  const [chosenConcern, setConcern] = useState<Concern>();
  const [besideId, setBesideId] = useState<string>();

  const period = query.error instanceof Refusal ? undefined : read;
  const lines = period?.lines ?? [];
  // The filter lets go once its last line is settled.
  const concern =
    chosenConcern && linesWith(lines, chosenConcern).length > 0 ? chosenConcern : undefined;
  const shown = concern
    ? linesWith(lines, concern)
    : lines.filter(({ name }) => matchesSearch(search, name));
  const beside = isWide ? lines.find(({ id }) => id === besideId) : undefined;
  const isTable = isWide && !beside;
  const Line = isTable ? TableRow : LineRow;

  function openLine({ id: memberId, payslipId }: PayrollLine) {
    if (isWide) setBesideId(memberId);
    else if (payslipId) open('payslip', { payslipId });
    else open('payrollLine', { periodId, memberId });
  }

  return (
    <Panes
      beside={
        beside && (
          <BesideContext key={beside.id} value={{ close: () => setBesideId(undefined) }}>
            {beside.payslipId ? (
              <PayslipScreen payslipId={beside.payslipId} />
            ) : (
              <LineScreen periodId={periodId} memberId={beside.id} />
            )}
          </BesideContext>
        )
      }
    >
      <ListScreen
        width="columns"
        title={t(period?.status === 'draft' ? 'payroll.draftTitle' : 'payroll.title')}
        subtitle={period && format.period(period)}
        query={query}
        actions={period?.status === 'draft' && <DraftMenu draft={{ ...period, id: periodId }} />}
        header={
          period && (
            <>
              {concern ? (
                <ConcernFilter
                  periodId={periodId}
                  concern={concern}
                  onClear={() => setConcern(undefined)}
                />
              ) : (
                <>
                  {lines.length > 0 && <PeriodTotals period={period} isWide={isTable} />}
                  {period.status === 'draft' && (
                    <Attention draft={period} onOpen={openLine} onFilter={setConcern} />
                  )}
                  {lines.length >= SEARCHED_FROM && (
                    <SearchField
                      label={t('payroll.searchPeople')}
                      value={search}
                      onChange={setSearch}
                    />
                  )}
                </>
              )}
              {isTable && shown.length > 0 && <TableHeadings />}
            </>
          )
        }
        items={shown}
        row={(line) => <Line line={line} isOpen={line === beside} onPress={() => openLine(line)} />}
        empty={
          lines.length > 0
            ? { icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }
            : {
                icon: 'calendar-outline',
                title: t('payroll.nobody'),
                text: t('payroll.nobodyHelp'),
              }
        }
        footer={
          period &&
          (period.status === 'draft' ? (
            <DraftFooter periodId={periodId} draft={period} onRefused={query.refetch} />
          ) : (
            <Exports periodId={periodId} period={period} />
          ))
        }
      />
    </Panes>
  );
}

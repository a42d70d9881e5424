import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar, Fact, List, Touch } from '@/components/kit';
import type { CashFilter, CashFlow } from '@/hooks/cash';
import { useT } from '@/locales';
import { theme } from '@/theme';
import { rupiahText } from '@domain/amounts';
import type { CashDirection } from '@domain/cash';

const FIRST_SHOWN = 5;

interface Part {
  key: string;
  label: string;
  amount: number;
  onPress: () => void;
}

function Breakdown({ title, total, parts }: { title: string; total: number; parts: Part[] }) {
  const t = useT();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? parts : parts.slice(0, FIRST_SHOWN);
  const seeAll = { label: t('common.seeAll'), onPress: () => setShowsAll(true) };

  return (
    <List title={title} link={shown.length < parts.length ? seeAll : undefined}>
      <View style={styles.parts}>
        {shown.map(({ key, label, amount, onPress }) => (
          <Touch key={key} onPress={onPress} style={styles.part}>
            <Fact label={label} value={rupiahText(amount)} />
            <Bar share={amount / total} />
          </Touch>
        ))}
      </View>
    </List>
  );
}

interface Props {
  flow: CashFlow;
  direction: CashDirection;
  onOpen: (filter: Partial<CashFilter>) => void;
}

/** The inflow or the outflow, by category and by project. */
export function Breakdowns({ flow, direction, onOpen }: Props) {
  const t = useT();
  const total = flow.summary[direction === 'in' ? 'inflow' : 'outflow'];
  const isOurs = (part: { direction: CashDirection }) => part.direction === direction;
  if (total === 0) return null;

  return (
    <>
      <Breakdown
        title={t(`cash.byCategory.${direction}`)}
        total={total}
        parts={flow.categories.filter(isOurs).map(({ category, amount }) => ({
          key: category,
          label: t(`cash.categories.${category}`),
          amount,
          onPress: () => onOpen({ direction, category }),
        }))}
      />
      <Breakdown
        title={t(`cash.byProject.${direction}`)}
        total={total}
        parts={flow.projects.filter(isOurs).map(({ id, name, amount }) => ({
          key: id ?? 'none',
          label: name ?? t('cash.noProject'),
          amount,
          onPress: () => onOpen({ direction, project: id ?? 'none' }),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  parts: { paddingBottom: theme.space(1) },
  part: { minHeight: theme.target, gap: theme.space(0.75), paddingVertical: theme.space(1) },
});

import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  Chips,
  IconDisc,
  type IconName,
  Inline,
  List,
  Notice,
  Row,
} from '@/components/kit';
import { type PayrollDraft, type PayrollLine, useDraftActions } from '@/hooks/payroll';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { type Concern, CONCERNS, isObstacle } from '@domain/payroll';

const ICONS: Record<Concern, IconName> = {
  active: 'walk-outline',
  review: 'time-outline',
  noWage: 'pricetag-outline',
  negative: 'remove-circle-outline',
  late: 'cloud-upload-outline',
  overHalf: 'cut-outline',
  flagged: 'flag-outline',
  short: 'hourglass-outline',
};

const MOST_NAMED = 3;

export const toneOf = (concern: Concern) => (isObstacle(concern) ? 'bad' : 'warning');

export const linesWith = (lines: PayrollLine[], concern: Concern) =>
  lines.filter(({ concerns }) => concerns.includes(concern));

export const concernsIn = (lines: PayrollLine[]) =>
  CONCERNS.filter((concern) => linesWith(lines, concern).length > 0);

/** A concern, and whose lines have it. */
export function ConcernRow({
  concern,
  lines,
  onPress,
}: {
  concern: Concern;
  lines: PayrollLine[];
  onPress?: () => void;
}) {
  const t = useT();
  const all = linesWith(lines, concern).map(({ name }) => name);
  const names = all.slice(0, MOST_NAMED).join(', ');
  return (
    <Row
      leading={<IconDisc name={ICONS[concern]} tone={toneOf(concern)} />}
      title={t(`payroll.concerns.${concern}`)}
      detail={
        all.length > MOST_NAMED
          ? t('payroll.andOthers', { names, number: all.length - MOST_NAMED })
          : names
      }
      onPress={onPress}
    />
  );
}

interface Props {
  draft: PayrollDraft;
  onOpen: (line: PayrollLine) => void;
  onFilter: (concern: Concern) => void;
}

/** What stops a draft from being finalized, and then what is only worth a look. */
export function Attention({ draft: { lines, skipped }, onOpen, onFilter }: Props) {
  const t = useT();
  const format = useFormat();
  const concerns = concernsIn(lines);
  const groups = [
    { title: t('payroll.toSettle'), concerns: concerns.filter(isObstacle) },
    { title: t('payroll.toCheck'), concerns: concerns.filter((concern) => !isObstacle(concern)) },
  ].filter((group) => group.concerns.length > 0);

  function follow(concern: Concern) {
    const [line, another] = linesWith(lines, concern);
    if (line && !another) onOpen(line);
    else onFilter(concern);
  }

  return (
    <>
      {skipped && (
        <Notice tone="warning" text={t('payroll.skipped', { period: format.period(skipped) })} />
      )}
      {groups.length > 0 && (
        <Inline style={styles.groups}>
          {groups.map((group) => (
            <View key={group.title} style={styles.group}>
              <List title={group.title}>
                {group.concerns.map((concern) => (
                  <ConcernRow
                    key={concern}
                    concern={concern}
                    lines={lines}
                    onPress={() => follow(concern)}
                  />
                ))}
              </List>
            </View>
          ))}
        </Inline>
      )}
    </>
  );
}

/** Stands above the lines while only those with one concern are shown. */
export function ConcernFilter({
  periodId,
  concern,
  onClear,
}: {
  periodId: string;
  concern: Concern;
  onClear: () => void;
}) {
  const t = useT();
  const { lowerAllToHalf } = useDraftActions(periodId);
  return (
    <>
      <Chips>
        <Chip chosen icon="close" label={t(`payroll.concerns.${concern}`)} onPress={onClear} />
      </Chips>
      <Notice tone={toneOf(concern)} text={t(`payroll.concernHelp.${concern}`)} />
      {concern === 'overHalf' && (
        <Button
          compact
          look="outline"
          label={t('payroll.deduction.lowerAll')}
          onPress={() => lowerAllToHalf()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  groups: { flexWrap: 'wrap', alignItems: 'flex-start' },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: 400 },
});

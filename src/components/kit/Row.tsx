import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Fill, Inline } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  title: string;
  /** Parts are joined with a dot, and empty ones left out. */
  detail?: string | (string | false | null | undefined)[];
  icon?: IconName;
  leading?: ReactNode;
  /** Stands beside the title, which leaves the whole width to the detail. */
  badge?: ReactNode;
  /** A row that can be tapped shows an arrow unless it has this or a badge. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes it one of several choices. */
  chosen?: boolean;
  /** More than one of them can be chosen. */
  several?: boolean;
}

export function Row({
  title,
  detail,
  icon,
  leading,
  badge,
  trailing,
  onPress,
  chosen,
  several,
}: Props) {
  const details = [detail].flat().filter(Boolean).join(' · ');
  const isChoice = chosen !== undefined;
  const mark = isChoice ? (
    <Icon
      name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={chosen ? theme.colors.primary : theme.colors.outline}
    />
  ) : (
    <Icon name="chevron-forward" size={20} />
  );

  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <Fill>
        <Inline gap={1} style={styles.titleLine}>
          <Text kind="strong" numberOfLines={3}>
            {title}
          </Text>
          {badge}
        </Inline>
        {details !== '' && <Text kind="hint">{details}</Text>}
      </Fill>
      {trailing ?? (onPress && !badge && mark)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touch
      role={isChoice ? (several ? 'checkbox' : 'radio') : 'button'}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touch>
  );
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space(1.5),
    paddingVertical: 11,
  },
  titleLine: { justifyContent: 'space-between' },
  divider: { height: 1, backgroundColor: theme.colors.divider },
});

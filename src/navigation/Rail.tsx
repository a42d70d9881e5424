import { Fragment, use } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, Fill, Icon, Inline, Logo, Text, Touch } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { theme } from '@/theme';
import { groupModules, type Module, ModulesContext } from './modules';
import { useScrollIntoView } from './scroll-into-view';

interface RailItemProps {
  module: Module;
  isSelected: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

function RailItem({ module, isSelected, onLayout }: RailItemProps) {
  const t = useT();
  const open = useOpen();
  const color = isSelected ? 'onPrimary' : 'body';
  return (
    <Touch
      role="tab"
      aria-selected={isSelected}
      onPress={() => open(module.name)}
      onLayout={onLayout}
      style={[styles.item, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? module.icon : `${module.icon}-outline`}
        color={theme.colors[color]}
      />
      <Text kind="label" color={color} numberOfLines={1}>
        {t(module.title)}
      </Text>
    </Touch>
  );
}

export function Rail({ current }: { current: string }) {
  const t = useT();
  const member = useMember();
  const { top, bottom } = useSafeAreaInsets();
  const sections = groupModules(use(ModulesContext));
  const { scrollViewProps, trackItemLayout } = useScrollIntoView(current);

  return (
    <View role="navigation" style={[styles.rail, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.logo}>
        <Logo />
      </View>
      <ScrollView {...scrollViewProps}>
        <View role="tablist" style={styles.items}>
          {sections.map(({ group, modules }) => (
            <Fragment key={group}>
              {group !== 'main' && (
                <Text aria-hidden kind="tag" color="hint" style={styles.heading}>
                  {t(`app.groups.${group}`)}
                </Text>
              )}
              {modules.map((module) => (
                <RailItem
                  key={module.name}
                  module={module}
                  isSelected={module.name === current}
                  onLayout={trackItemLayout(module.name)}
                />
              ))}
            </Fragment>
          ))}
        </View>
      </ScrollView>
      <Inline style={styles.member}>
        <Avatar name={member.name} />
        <Fill>
          <Text kind="label" numberOfLines={1}>
            {member.name}
          </Text>
          <Text kind="caption" numberOfLines={1}>
            {member.company.name}
          </Text>
        </Fill>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: theme.widths.rail,
    backgroundColor: theme.colors.card,
    borderRightWidth: 1,
    borderRightColor: theme.colors.border,
  },
  logo: { paddingHorizontal: theme.space(3.5), paddingVertical: theme.space(2.5) },
  items: { paddingHorizontal: theme.space(1.5), paddingBottom: theme.space(1) },
  item: {
    minHeight: theme.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space(1.5),
    paddingHorizontal: theme.space(2),
    borderRadius: theme.radius.pill,
  },
  heading: {
    paddingHorizontal: theme.space(2),
    paddingTop: theme.space(1.5),
    paddingBottom: theme.space(0.5),
  },
  selected: { backgroundColor: theme.colors.primary },
  member: { padding: theme.space(2), borderTopWidth: 1, borderTopColor: theme.colors.divider },
});

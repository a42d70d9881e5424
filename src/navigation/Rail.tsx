import { use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, Fill, Icon, Inline, Logo, Text, Touch } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { theme } from '@/theme';
import { ModulesContext } from './modules';

export function Rail({ current }: { current: string }) {
  const t = useT();
  const open = useOpen();
  const member = useMember();
  const { top, bottom } = useSafeAreaInsets();
  const modules = use(ModulesContext).filter(({ name }) => name !== 'more');

  return (
    <View role="navigation" style={[styles.rail, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.logo}>
        <Logo />
      </View>
      <ScrollView>
        <View role="tablist" style={styles.items}>
          {modules.map(({ name, title, icon }) => {
            const isOpen = name === current;
            const color = isOpen ? 'onPrimary' : 'body';
            return (
              <Touch
                key={name}
                role="tab"
                aria-selected={isOpen}
                onPress={() => open(name)}
                style={[styles.item, isOpen && styles.open]}
              >
                <Icon name={isOpen ? icon : `${icon}-outline`} color={theme.colors[color]} />
                <Text kind="label" color={color} numberOfLines={1}>
                  {t(title)}
                </Text>
              </Touch>
            );
          })}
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
  logo: { paddingHorizontal: theme.space(3.5), paddingVertical: theme.space(3.5) },
  items: { paddingHorizontal: theme.space(1.5) },
  item: {
    minHeight: theme.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space(1.5),
    paddingHorizontal: theme.space(2),
    borderRadius: theme.radius.pill,
  },
  open: { backgroundColor: theme.colors.primary },
  member: { padding: theme.space(2), borderTopWidth: 1, borderTopColor: theme.colors.divider },
});

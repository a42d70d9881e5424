import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touch } from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { theme } from '@/theme';
import { ModulesContext } from './modules';

export function TabBar({ current }: { current?: string }) {
  const t = useT();
  const open = useOpen();
  const { bottom } = useSafeAreaInsets();
  const tabs = use(ModulesContext).filter((module) => module.isTab);
  const lit = tabs.some(({ name }) => name === current) ? current : 'more';

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map(({ name, title, icon }) => (
        <Touch
          key={name}
          role="tab"
          aria-selected={name === lit}
          onPress={() => open(name)}
          style={styles.tab}
        >
          <Icon
            name={name === lit ? icon : `${icon}-outline`}
            size={24}
            color={name === lit ? theme.colors.primary : undefined}
          />
          <Text
            kind={name === lit ? 'tag' : 'caption'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {t(title)}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.page,
  },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
});

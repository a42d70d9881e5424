import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '@/components/kit';
import { useUnreadCount } from '@/hooks/inbox';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { theme } from '@/theme';

const MOST_SHOWN = 9;

export function InboxBell() {
  const t = useT();
  const open = useOpen();
  const unread = useUnreadCount();

  return (
    <View style={styles.bell}>
      <IconButton
        look="plain"
        icon="notifications-outline"
        label={unread > 0 ? t('inbox.bell', { number: unread }) : t('inbox.title')}
        onPress={() => open('inbox')}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.count}>
          <Text kind="tag" allowFontScaling={false}>
            {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // It has no outline, so its target can take up the header's gaps on a narrow phone.
  bell: { marginHorizontal: -theme.space(1) },
  count: {
    position: 'absolute',
    top: theme.space(0.5),
    right: theme.space(0.5),
    minWidth: 18,
    height: 18,
    paddingHorizontal: theme.space(0.5),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
    pointerEvents: 'none',
  },
});

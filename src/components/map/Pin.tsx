import { StyleSheet, View } from 'react-native';
import { initialsOf, Text } from '@/components/kit';
import { discStyle } from '@/components/kit/Icon';
import { theme } from '@/theme';
import type { PinLook } from './scene';

const { colors } = theme;

function Disc({ size, fill, text }: { size: number; fill: string; text?: string | number }) {
  return (
    <View style={[discStyle(size, fill), styles.rim]}>
      {text !== undefined && (
        <Text
          kind={size > 40 ? 'strong' : 'tag'}
          color={fill === colors.accent ? 'heading' : 'onPrimary'}
          allowFontScaling={false}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

/** Every pin is laid out with its place at its centre. */
export function Pin({ look }: { look: PinLook }) {
  switch (look.kind) {
    case 'me':
      return <Disc size={22} fill={colors.primary} />;
    case 'start':
      return <Disc size={20} fill={theme.map.start} />;
    case 'stop':
      return <Disc size={28} fill={colors.accent} text={look.number} />;
    case 'cluster':
      return (
        <View>
          <Disc size={48} fill={colors.accent} text={look.count} />
          {look.alert && <View style={[discStyle(16, colors.bad), styles.rim, styles.alert]} />}
        </View>
      );
    case 'site':
      return (
        <View style={[styles.site, look.cramped && styles.cramped]}>
          <Text kind="tag" color="body" center numberOfLines={1} allowFontScaling={false}>
            {look.name}
          </Text>
        </View>
      );
    case 'person':
      return (
        <View style={[styles.person, look.caption !== undefined && styles.captioned]}>
          {look.caption !== undefined && (
            <View style={[styles.caption, look.faded && styles.fadedCaption]}>
              <Text kind="caption" color={look.faded ? 'hint' : 'heading'} allowFontScaling={false}>
                {look.caption}
              </Text>
            </View>
          )}
          <Disc
            size={40}
            fill={look.faded ? theme.map.faded : colors.primary}
            text={initialsOf(look.name)}
          />
        </View>
      );
  }
}

const CAPTION = 20;
const LINE = theme.type.tag.lineHeight;

const styles = StyleSheet.create({
  rim: { borderWidth: 2.5, borderColor: colors.onPrimary },
  alert: { position: 'absolute', top: 0, right: 0 },
  site: { maxWidth: 180, paddingTop: LINE + 6 },
  // Clears a cluster that covers the whole site.
  cramped: { paddingTop: LINE + 52 },
  person: { minWidth: theme.target, alignItems: 'center' },
  captioned: { paddingBottom: CAPTION },
  caption: {
    height: CAPTION,
    justifyContent: 'center',
    paddingHorizontal: theme.space(1),
    borderRadius: theme.radius.pill,
    backgroundColor: colors.field,
  },
  fadedCaption: { backgroundColor: colors.card },
});

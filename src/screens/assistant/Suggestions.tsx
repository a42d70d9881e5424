import { StyleSheet } from 'react-native';
import { Chip, Chips, Empty, List, Row, Sheet, Stack, Text } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import type { Message } from '@/hooks/assistant';
import { useT } from '@/locales';
import { theme } from '@/theme';
import { meetsAny } from '@domain/permissions';
import { SUGGESTED, type Suggestion } from './suggested';

const IN_WELCOME = 4;
const AS_CHIPS = 3;

interface Props {
  onPick: (message: Message) => void;
}

function useSuggestions() {
  const t = useT();
  const member = useMember();
  return Object.entries(SUGGESTED)
    .filter(([, { needs }]) => meetsAny(member, needs))
    .map(([name, { icon }]) => ({ icon, text: t(`assistant.suggestions.${name as Suggestion}`) }));
}

function useSuggestionRows(onPick: Props['onPick']) {
  return useSuggestions().map(({ icon, text }) => (
    <Row key={text} icon={icon} title={text} onPress={() => onPick({ text })} />
  ));
}

export function SuggestionSheet({ onPick, onClose }: Props & { onClose: () => void }) {
  const t = useT();
  return (
    <Sheet title={t('assistant.whatToAsk')} onClose={onClose}>
      <Text kind="hint">{t('assistant.whatToAskHelp')}</Text>
      <Stack gap={0}>{useSuggestionRows(onPick)}</Stack>
    </Sheet>
  );
}

export function SuggestionChips({ onPick, except }: Props & { except: string }) {
  const suggestions = useSuggestions().filter(({ text }) => text !== except);
  return (
    <Chips>
      {suggestions.slice(0, AS_CHIPS).map(({ text }) => (
        <Chip key={text} label={text} onPress={() => onPick({ text })} />
      ))}
    </Chips>
  );
}

export function Welcome({ onPick }: Props) {
  const t = useT();
  const rows = useSuggestionRows(onPick).slice(0, IN_WELCOME);
  return (
    <Stack gap={0} style={styles.welcome}>
      <Empty
        icon="chatbubble-ellipses-outline"
        title={t('assistant.welcome')}
        text={t('assistant.welcomeHelp')}
      />
      {rows.length > 0 && <List>{rows}</List>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  welcome: {
    width: '100%',
    maxWidth: theme.widths.form,
    alignSelf: 'center',
    marginVertical: 'auto',
    paddingBottom: theme.space(2),
  },
});

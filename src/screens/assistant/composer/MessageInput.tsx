import { useState } from 'react';
import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '@/components/kit';
import { Input } from '@/components/kit/Input';
import { useT } from '@/locales';
import { theme } from '@/theme';

interface Props {
  text: string;
  onType: (text: string) => void;
  onSend: () => void;
  onAttach: () => void;
}

/** A browser's text area neither grows nor submits by itself. Shift and Enter start a new line. */
function useTextArea({ text, onSend }: Props) {
  const [height, setHeight] = useState<number>();
  if (Platform.OS !== 'web') return {};
  return {
    height: text ? height : undefined,
    rows: 1,
    onContentSizeChange: ({ nativeEvent }: { nativeEvent: { contentSize: { height: number } } }) =>
      setHeight(nativeEvent.contentSize.height),
    onKeyPress(event: TextInputKeyPressEvent) {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      event.preventDefault();
      onSend();
    },
  };
}

export function MessageInput(props: Props) {
  const t = useT();
  const { height, ...textArea } = useTextArea(props);
  return (
    <Input
      {...textArea}
      round
      multiline
      aria-label={t('assistant.message')}
      placeholder={t('assistant.placeholder')}
      value={props.text}
      onChangeText={props.onType}
      style={[styles.input, { height }]}
      trailing={
        <IconButton
          look="plain"
          icon="attach"
          label={t('assistant.attach')}
          onPress={props.onAttach}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {
    maxHeight: 114,
    lineHeight: theme.type.body.lineHeight,
    paddingTop: 13,
    paddingBottom: 13,
  },
});

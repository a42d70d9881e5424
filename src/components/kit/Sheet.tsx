import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeError, useT } from '@/locales';
import { theme } from '@/theme';
import { Button, type ButtonProps, IconButton } from './Button';
import { Fill, Inline, useIsDesk } from './layout';
import { Notice } from './Notice';
import { PlacementContext } from './Screen';
import { Text } from './Text';
import { Toasts } from './Toasts';

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

function Layer({ title, onClose, children }: SheetProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** A whole screen laid over the current one, which stays alive beneath it. */
export function Cover({ children, ...layer }: SheetProps) {
  return (
    <Layer {...layer}>
      <PlacementContext value={{ back: layer.onClose }}>{children}</PlacementContext>
      <Toasts />
    </Layer>
  );
}

/** Rises from the bottom of a phone, and is a dialog at a desk. Render it only while it is open. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const t = useT();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  return (
    <Layer title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isDesk && styles.centred]}>
        <View
          style={[
            styles.sheet,
            isDesk && styles.dialog,
            { marginTop: insets.top + theme.space(3) },
          ]}
        >
          <Inline style={styles.header}>
            <Fill>
              <Text kind="heading" role="heading" aria-level={2}>
                {title}
              </Text>
            </Fill>
            <IconButton look="plain" icon="close" label={t('common.close')} onPress={onClose} />
          </Inline>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + theme.space(3) },
            ]}
          >
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Layer>
  );
}

/** Asks first. It closes once the action has worked, and shows why if it has not. */
export function ConfirmSheet({
  text,
  action,
  children,
  ...sheet
}: SheetProps & { text: string; action: ButtonProps }) {
  const t = useT();
  const [error, setError] = useState<unknown>();
  const confirm = () => Promise.resolve(action.onPress()).then(sheet.onClose, setError);
  return (
    <Sheet {...sheet}>
      <Text>{text}</Text>
      {children}
      {error !== undefined && <Notice tone="bad" text={describeError(t, error)} />}
      <View>
        <Button look="danger" {...action} onPress={confirm} />
        <Button look="plain" label={t('common.cancel')} onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: theme.colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: theme.widths.form,
    backgroundColor: theme.colors.card,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
  },
  dialog: { borderRadius: theme.radius.card, marginBottom: theme.space(3) },
  header: {
    paddingLeft: theme.space(3),
    paddingRight: theme.space(1.5),
    paddingTop: theme.space(1.5),
  },
  content: { gap: theme.space(2), paddingHorizontal: theme.space(3), paddingTop: theme.space(0.5) },
});

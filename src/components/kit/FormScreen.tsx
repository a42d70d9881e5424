import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useT } from '@/locales';
import { SubmitButton, type Submitting } from './form';
import { Screen, type ScreenProps } from './Screen';
import { ConfirmSheet } from './Sheet';
import { useUnloadWarning } from './unload';

interface Props extends ScreenProps {
  form: Submitting & { unsaved: boolean; isSaving: () => boolean };
  submitLabel?: string;
}

/** A screen that is one form. It asks before anything typed is left behind. */
export function FormScreen({ form, submitLabel, footer, children, ...screen }: Props) {
  const t = useT();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  useUnloadWarning(form.unsaved);
  usePreventRemove(form.unsaved, ({ data }) =>
    form.isSaving() ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  return (
    <Screen
      width="form"
      {...screen}
      footer={
        <>
          <SubmitButton form={form} label={submitLabel ?? t('common.save')} />
          {footer}
        </>
      }
    >
      {children}
      {leaving && (
        <ConfirmSheet
          title={t('common.leaveTitle')}
          text={t('common.leaveHelp')}
          action={{ label: t('common.leave'), onPress: () => navigation.dispatch(leaving) }}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}

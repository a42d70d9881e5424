import { Linking } from 'react-native';
import { IconButton } from '@/components/kit';
import { useT } from '@/locales';

export function CallButton({ phone }: { phone: string }) {
  const t = useT();
  return (
    <IconButton
      icon="call-outline"
      label={t('shifts.call')}
      onPress={() => Linking.openURL(`tel:${phone}`)}
    />
  );
}

import { Linking } from 'react-native';
import { Button, Card, Stack, Text, toast } from '@/components/kit';
import { useMember } from '@/context/MemberProvider';
import { appAddress, messageOutlet, passOn } from '@/device/messages';
import { useT } from '@/locales';
import { theme } from '@/theme';

interface Props {
  name: string;
  email: string;
  phone?: string | null;
}

/** Regu mails no invitation. The admin passes this message on, as people do on WhatsApp. */
export function InvitationCard({ name, email, phone }: Props) {
  const t = useT();
  const { company } = useMember();
  const message = [
    t('members.invitation.message', { name, email, company: company.name }),
    appAddress(),
  ]
    .filter(Boolean)
    .join('\n');
  const whatsApp = `https://wa.me/${phone?.slice(1) ?? ''}?text=${encodeURIComponent(message)}`;

  async function passMessageOn() {
    await passOn(message);
    if (messageOutlet === 'copy') toast(t('members.invitation.copied'));
  }

  return (
    <Card gap={1.5}>
      <Text kind="strong" role="heading" aria-level={2}>
        {t('members.invitation.title')}
      </Text>
      <Text
        selectable
        style={{
          padding: theme.space(1.5),
          borderRadius: theme.radius.field,
          backgroundColor: theme.colors.field,
        }}
      >
        {message}
      </Text>
      <Stack gap={1}>
        <Button
          compact
          icon="logo-whatsapp"
          label={t('members.invitation.whatsApp')}
          onPress={() => Linking.openURL(whatsApp)}
        />
        <Button
          compact
          look="outline"
          icon={`${messageOutlet}-outline`}
          label={t(`members.invitation.${messageOutlet}`)}
          onPress={passMessageOn}
        />
      </Stack>
    </Card>
  );
}

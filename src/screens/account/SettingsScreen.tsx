import { useState } from 'react';
import { Button, ChoiceSheet, ConfirmSheet, List, Notice, Row, Screen } from '@/components/kit';
import { useMay, useMember } from '@/context/MemberProvider';
import { usePhone } from '@/context/phone';
import { openCompany, setCreatingCompany, signOut } from '@/context/session';
import { canOpenSystemSettings, openSystemSettings } from '@/device/system-settings';
import { chooseLanguage } from '@/hooks/account';
import { useOpen } from '@/hooks/navigation';
import { useUnsent } from '@/hooks/outbox';
import { type Language, LANGUAGES, useLanguage, useT } from '@/locales';
import { PhoneList } from './PhoneList';
import { ProfileCard } from './ProfileCard';

function CompanySheet({ onClose }: { onClose: () => void }) {
  const t = useT();
  const { company } = useMember();
  const memberships = usePhone(({ identity }) => identity?.memberships) ?? [];
  return (
    <ChoiceSheet
      label={t('account.company')}
      value={company.id}
      choices={memberships.map((each) => ({
        value: each.company.id,
        label: each.company.name,
        detail: t(`members.roles.${each.role}`),
      }))}
      onChange={openCompany}
      onClose={onClose}
    >
      <Button
        look="outline"
        icon="add"
        label={t('account.createCompany')}
        onPress={() => setCreatingCompany(true)}
      />
    </ChoiceSheet>
  );
}

function LogOutSheet({ onClose }: { onClose: () => void }) {
  const t = useT();
  const isOnShift = usePhone(({ shift }) => shift !== null && !shift.end);
  const hasUnsent = useUnsent().length > 0;
  return (
    <ConfirmSheet
      title={t('account.logOutTitle')}
      text={t('account.logOutHelp')}
      action={{ label: t('account.logOut'), onPress: signOut }}
      onClose={onClose}
    >
      {isOnShift && <Notice tone="warning" text={t('account.logOutOnShift')} />}
      {hasUnsent && <Notice tone="warning" text={t('account.logOutUnsent')} />}
    </ConfirmSheet>
  );
}

export function SettingsScreen() {
  const t = useT();
  const open = useOpen();
  const language = useLanguage();
  const { company } = useMember();
  const isAdmin = useMay('admin');
  const setsWages = useMay('payroll');
  const [sheet, setSheet] = useState<'company' | 'language' | 'logOut'>();
  const close = () => setSheet(undefined);

  return (
    <Screen title={t('account.settings')}>
      <ProfileCard />
      <List>
        <Row
          icon="business-outline"
          title={t('account.company')}
          detail={[company.name, company.timezone]}
          onPress={() => setSheet('company')}
        />
        {isAdmin && (
          <Row
            icon="options-outline"
            title={t('account.companySettings')}
            detail={t('account.companySettingsHelp')}
            onPress={() => open('company')}
          />
        )}
        {setsWages && (
          <Row icon="cash-outline" title={t('members.wages.title')} onPress={() => open('wages')} />
        )}
      </List>
      <List>
        <Row
          icon="language-outline"
          title={t('account.language')}
          detail={LANGUAGES[language]}
          onPress={() => setSheet('language')}
        />
        <Row icon="key-outline" title={t('account.password')} onPress={() => open('password')} />
        {canOpenSystemSettings && (
          <Row
            icon="phone-portrait-outline"
            title={t('account.phoneSettings')}
            detail={t('account.phoneSettingsHelp')}
            onPress={() => openSystemSettings()}
          />
        )}
      </List>
      <PhoneList />
      <Button
        look="danger"
        icon="log-out-outline"
        label={t('account.logOut')}
        onPress={() => setSheet('logOut')}
      />
      <Button
        compact
        look="plain"
        label={t('account.deletion.title')}
        onPress={() => open('deleteAccount')}
      />

      {sheet === 'company' && <CompanySheet onClose={close} />}
      {sheet === 'logOut' && <LogOutSheet onClose={close} />}
      {sheet === 'language' && (
        <ChoiceSheet
          label={t('account.language')}
          value={language}
          choices={Object.entries(LANGUAGES).map(([value, label]) => ({
            value: value as Language,
            label,
          }))}
          onChange={chooseLanguage}
          onClose={close}
        />
      )}
    </Screen>
  );
}

import { Avatar, Button, Card, Empty, List, Notice, Row, Spinner } from '@/components/kit';
import { usePhone } from '@/context/phone';
import { openCompany, setCreatingCompany, signOut } from '@/context/session';
import { syncOrThrow } from '@/hooks/account';
import { useIsOffline } from '@/hooks/outbox';
import { useT } from '@/locales';
import { EntryLayout } from './EntryLayout';

/** For a signed-in user with no company open: there are several, none, or they are not known yet. */
export function CompanyGateScreen() {
  const t = useT();
  const isOffline = useIsOffline();
  const identity = usePhone((phone) => phone.identity);
  const logOut = <Button look="plain" label={t('account.logOut')} onPress={signOut} />;

  if (!identity?.memberships) {
    const retry = isOffline && <Button label={t('common.retry')} onPress={syncOrThrow} />;
    return (
      <EntryLayout
        title={t('account.opening')}
        footer={
          <>
            {retry}
            {logOut}
          </>
        }
      >
        {isOffline ? <Notice tone="warning" text={t('common.unreachable')} /> : <Spinner />}
      </EntryLayout>
    );
  }

  if (identity.memberships.length === 0) {
    return (
      <EntryLayout
        title={t('account.almostThere')}
        footer={
          <>
            <Button label={t('account.checkAgain')} onPress={syncOrThrow} />
            <Button
              look="outline"
              label={t('account.createCompany')}
              onPress={() => setCreatingCompany(true)}
            />
            {logOut}
          </>
        }
      >
        <Card feature>
          <Empty
            icon="key-outline"
            title={t('account.askForAccess')}
            text={t('account.askForAccessHelp', { email: identity.email })}
          />
        </Card>
      </EntryLayout>
    );
  }

  return (
    <EntryLayout
      title={t('account.chooseCompany')}
      text={t('account.chooseCompanyHelp')}
      footer={logOut}
    >
      <List>
        {identity.memberships.map(({ id, role, company }) => (
          <Row
            key={id}
            leading={<Avatar solid name={company.name} />}
            title={company.name}
            detail={t(`members.roles.${role}`)}
            onPress={() => openCompany(company.id)}
          />
        ))}
      </List>
    </EntryLayout>
  );
}

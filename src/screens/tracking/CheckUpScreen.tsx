import { useState } from 'react';
import {
  Button,
  Card,
  ConfirmSheet,
  Icon,
  List,
  Notice,
  Row,
  Screen,
  Spinner,
  Text,
} from '@/components/kit';
import { TrackingExplanation } from '@/components/TrackingExplanation';
import { TrackingRow } from '@/components/TrackingRow';
import { useMember } from '@/context/MemberProvider';
import { hasBackgroundLocation } from '@/device/background-location';
import { phoneMaker } from '@/device/battery';
import { openSystemSettings } from '@/device/system-settings';
import { useNeedsExplanation, useTrackingActions, useTrackingStatus } from '@/hooks/tracking';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { useChecks } from './checks';

function MakerSteps() {
  const t = useT();
  const maker = phoneMaker();
  if (!maker) return null;
  return (
    <Card gap={1}>
      <Text kind="strong" role="heading" aria-level={2}>
        {t(`tracking.makers.${maker}.title`)}
      </Text>
      <Text kind="hint">{t('tracking.checkUp.makerHelp')}</Text>
      <Text>{t(`tracking.makers.${maker}.steps`)}</Text>
      <Button
        compact
        look="outline"
        label={t('common.openSettings')}
        onPress={() => openSystemSettings()}
      />
    </Card>
  );
}

export function CheckUpScreen() {
  const t = useT();
  const format = useFormat();
  const { consent, company } = useMember();
  const status = useTrackingStatus();
  const actions = useTrackingActions();
  const needsExplanation = useNeedsExplanation() || !consent?.granted;
  const [sheet, setSheet] = useState<'explain' | 'takeOver' | 'withdraw'>();
  const close = () => setSheet(undefined);
  const checks = useChecks({
    consented: consent?.granted ?? false,
    explain: () => setSheet('explain'),
  });

  return (
    <Screen title={t('tracking.checkUp.title')}>
      <List>
        <TrackingRow />
      </List>
      {(status === 'elsewhere' || status === 'noPhone') && (
        <Button
          label={t('tracking.checkUp.trackHere')}
          onPress={needsExplanation ? () => setSheet('takeOver') : actions.trackHere}
        />
      )}
      {!hasBackgroundLocation && (
        <Notice tone="warning" text={t('tracking.checkUp.onlyWhileOpen')} />
      )}

      {checks ? (
        <List>
          {checks.map(({ name, passes, mend }) => (
            <Row
              key={name}
              leading={
                <Icon
                  name={passes ? 'checkmark-circle' : 'alert-circle'}
                  size={24}
                  color={theme.colors[passes ? 'good' : 'bad']}
                />
              }
              title={t(`tracking.checks.${name}.${passes ? 'good' : 'bad'}`)}
              detail={passes ? undefined : t(`tracking.checks.${name}.help`)}
              onPress={passes ? undefined : mend}
            />
          ))}
        </List>
      ) : (
        <Spinner />
      )}
      <MakerSteps />

      {consent?.granted && (
        <Card gap={1}>
          <Text kind="strong" role="heading" aria-level={2}>
            {t('tracking.checkUp.privacy')}
          </Text>
          <Text kind="hint">
            {t('tracking.checkUp.privacyHelp', {
              time: format.dateTime(consent.at),
              days: company.pingRetentionDays,
            })}
          </Text>
          <Button
            compact
            look="danger"
            label={t('tracking.checkUp.withdraw')}
            onPress={() => setSheet('withdraw')}
          />
        </Card>
      )}

      {(sheet === 'explain' || sheet === 'takeOver') && (
        <TrackingExplanation
          declineLabel={t('tracking.consent.decline')}
          onAnswered={sheet === 'takeOver' ? () => actions.trackHere().then(close) : close}
          onClose={close}
        />
      )}
      {sheet === 'withdraw' && (
        <ConfirmSheet
          title={t('tracking.checkUp.withdraw')}
          text={t('tracking.checkUp.withdrawHelp')}
          action={{ label: t('tracking.checkUp.confirmWithdraw'), onPress: actions.decline }}
          onClose={close}
        />
      )}
    </Screen>
  );
}

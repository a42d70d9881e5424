import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DecisionControl } from '@/components/DecisionControl';
import { Chip, Chips, Inline, ListScreen, SearchField, Text, useIsDesk } from '@/components/kit';
import { StoredPhoto } from '@/components/StoredPhoto';
import { type Approval, useApprovals, waitingIn } from '@/hooks/approvals';
import { useLanguage, useT } from '@/locales';
import { theme } from '@/theme';
import { APPROVAL_KINDS, type ApprovalKind } from '@domain/approvals/decision';
import { ApprovalRow } from './ApprovalRow';

function Request({ approval }: { approval: Approval }) {
  const isDesk = useIsDesk();
  const t = useT();
  const { kind, id, amount, note, facts } = approval;
  const { photo } = APPROVAL_KINDS[kind].describe(facts);
  return (
    <View style={isDesk && styles.sideBySide}>
      <View style={isDesk && styles.wide}>
        <ApprovalRow approval={approval} />
        {Boolean(note) && (
          <Text kind="hint" color="body" numberOfLines={2} style={styles.note}>
            {note}
          </Text>
        )}
      </View>
      <Inline gap={1} style={isDesk ? styles.beside : styles.below}>
        {photo && <StoredPhoto path={photo} label={t('attachments.title')} />}
        <View style={isDesk ? styles.buttons : styles.wide}>
          <DecisionControl compact kind={kind} id={id} amount={amount} right="granted" />
        </View>
      </Inline>
    </View>
  );
}

export function ApprovalsScreen() {
  const t = useT();
  const language = useLanguage();
  const [search, setSearch] = useState('');
  const [only, setOnly] = useState<ApprovalKind>();
  const { firstPage, ...list } = useApprovals(search, only);
  const counts = firstPage?.counts ?? [];
  const waiting = waitingIn(counts);

  return (
    <ListScreen
      {...list}
      title={t('approvals.title')}
      subtitle={waiting > 0 ? t('approvals.waiting', { number: waiting }) : undefined}
      toolbar={
        (waiting > 0 || search !== '' || only) && (
          <>
            <SearchField label={t('approvals.search')} value={search} onChange={setSearch} />
            {(counts.length > 1 || only) && (
              <Chips>
                <Chip label={t('common.all')} chosen={!only} onPress={() => setOnly(undefined)} />
                {counts.map(({ kind, count }) => (
                  <Chip
                    key={kind}
                    label={`${APPROVAL_KINDS[kind].name[language]} ${count}`}
                    chosen={kind === only}
                    onPress={() => setOnly(kind)}
                  />
                ))}
              </Chips>
            )}
          </>
        )
      }
      row={(approval) => <Request approval={approval} />}
      empty={
        waiting > 0
          ? { icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }
          : { icon: 'checkmark-done', title: t('approvals.empty'), text: t('approvals.emptyHelp') }
      }
    />
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: theme.space(2) },
  wide: { flex: 1 },
  note: {
    marginLeft: theme.space(6.5),
    marginTop: -theme.space(1),
    marginBottom: theme.space(1.5),
  },
  beside: {
    width: 280,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    paddingVertical: theme.space(1),
  },
  buttons: { width: 224 },
  below: { paddingBottom: theme.space(1.5) },
});

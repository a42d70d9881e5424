import { useLinkTo } from '@react-navigation/native';
import { Avatar, Row } from '@/components/kit';
import type { Approval } from '@/hooks/approvals';
import { useLanguage } from '@/locales';
import { rupiahText } from '@domain/amounts';
import { APPROVAL_KINDS } from '@domain/approvals/decision';

export function ApprovalRow({ approval }: { approval: Approval }) {
  const language = useLanguage();
  const linkTo = useLinkTo();
  const { id, name, amount, facts } = approval;
  const kind = APPROVAL_KINDS[approval.kind];
  const { subject, summary } = kind.describe(facts);

  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      detail={[
        subject[language],
        amount === null ? summary[language] : `${rupiahText(amount)}\n${summary[language]}`,
      ]}
      onPress={() => linkTo(kind.link(id))}
    />
  );
}

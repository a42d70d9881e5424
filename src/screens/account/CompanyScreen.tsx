import {
  Card,
  ChoiceField,
  Columns,
  FormScreen,
  Prefilled,
  MoneyField,
  TextField,
  useForm,
} from '@/components/kit';
import { useSaveAndLeave } from '@/components/save-and-leave';
import { type CompanySettings, useCompanySettings, useUpdateCompany } from '@/hooks/account';
import { useT } from '@/locales';
import { companySettingsForm } from '@domain/account';
import { grouped } from '@domain/amounts';
import { timezoneChoices } from './timezone-choices';
import { WeekdaysField } from './WeekdaysField';

function CompanyForm({ company }: { company: CompanySettings }) {
  const t = useT();
  const form = useForm(
    companySettingsForm,
    {
      ...company,
      npwp: company.npwp ?? '',
      unpaidBreakMinutes: String(company.unpaidBreakMinutes ?? ''),
      approvalThreshold: grouped(company.approvalThreshold),
      pingRetentionDays: String(company.pingRetentionDays),
    },
    useSaveAndLeave(useUpdateCompany()),
  );

  return (
    <FormScreen title={t('account.companySettings')} width="columns" form={form}>
      <Columns
        side={
          <>
            <Card>
              <WeekdaysField
                form={form}
                name="workingDays"
                label={t('account.workingDays')}
                hint={t('account.workingDaysHint')}
              />
              <TextField
                form={form}
                name="unpaidBreakMinutes"
                kind="digits"
                label={t('account.break.minutes')}
                hint={t('account.break.example')}
              />
            </Card>
            <Card>
              <MoneyField
                form={form}
                name="approvalThreshold"
                label={t('account.threshold')}
                hint={t('account.thresholdHint')}
              />
              <TextField
                form={form}
                name="pingRetentionDays"
                kind="digits"
                label={t('account.retention')}
                hint={t('account.retentionHint')}
              />
            </Card>
          </>
        }
      >
        <Card>
          <TextField form={form} name="name" kind="name" label={t('account.companyName')} />
          <TextField form={form} name="npwp" kind="digits" label={t('account.npwp')} />
          <ChoiceField
            form={form}
            name="timezone"
            label={t('account.timezone')}
            hint={t('account.timezoneHint')}
            choices={timezoneChoices(t)}
          />
        </Card>
      </Columns>
    </FormScreen>
  );
}

export function CompanyScreen() {
  const t = useT();
  return (
    <Prefilled title={t('account.companySettings')} query={useCompanySettings()}>
      {(company) => <CompanyForm company={company} />}
    </Prefilled>
  );
}

import { useEffect, useEffectEvent } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { Loaded, SelectField } from '@/components/kit';
import type { FieldProps } from '@/components/kit/form';
import { useFinanceDefaults } from '@/hooks/invoices';
import { useT } from '@/locales';

type Props<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'> & {
  /** Told whom the chosen project is for. */
  onClient?: (client: string) => void;
};

export function FinanceProjectField<Values extends FieldValues>({
  form,
  name,
  onClient,
}: Props<Values>) {
  const t = useT();
  const query = useFinanceDefaults();
  const chosenId = useWatch({ control: form.control, name });
  const client = query.data?.projects.find(({ id }) => id === chosenId)?.client;
  const tell = useEffectEvent((known: string) => onClient?.(known));
  useEffect(() => {
    if (client) tell(client);
  }, [client]);

  return (
    <Loaded query={query}>
      {({ projects }) =>
        projects.length > 0 && (
          <SelectField
            form={form}
            name={name}
            label={t('cash.optionalProject')}
            choices={[
              { value: '', label: t('cash.noProject') },
              ...projects.map((project) => ({
                value: project.id,
                label: project.name,
                detail: project.client ?? undefined,
              })),
            ]}
          />
        )
      }
    </Loaded>
  );
}

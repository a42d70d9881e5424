import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, Fill, IconButton, Inline } from '@/components/kit';
import { type FieldProps, Labelled, useField } from '@/components/kit/form';
import { useT } from '@/locales';
import type { Site } from '@domain/geo';
import { SitePicker } from './SitePicker';
import { SitePreview } from './SitePreview';

export function SiteField<Values extends FieldValues>({
  label,
  hint,
  ...field
}: FieldProps<Values>) {
  const t = useT();
  const { value, onChange, problem } = useField(field);
  const [isPicking, setPicking] = useState(false);
  const site: Site | null = value;

  function accept(picked: Site) {
    setPicking(false);
    onChange(picked);
  }

  return (
    <Labelled label={label} hint={hint} problem={problem}>
      {site && <SitePreview site={site} />}
      <Inline gap={1}>
        <Fill>
          <Button
            compact
            look="outline"
            icon="location-outline"
            label={t(site ? 'projects.site.change' : 'projects.site.set')}
            onPress={() => setPicking(true)}
          />
        </Fill>
        {site && (
          <IconButton
            icon="trash-outline"
            label={t('projects.site.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Inline>
      {isPicking && <SitePicker start={site} onChange={accept} onClose={() => setPicking(false)} />}
    </Labelled>
  );
}

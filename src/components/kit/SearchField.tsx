import { useT } from '@/locales';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';

/** Every word that was typed occurs in one of the texts, in any letter case. */
export function matchesSearch(search: string, ...texts: (string | null | undefined)[]) {
  const haystack = texts.join(' ').toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onFocus?: () => void;
}

export function SearchField({ label, value, onChange, onFocus }: Props) {
  const t = useT();
  return (
    <Input
      round
      aria-label={label}
      placeholder={label}
      inputMode="search"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      onFocus={onFocus}
      leading={<Icon name="search-outline" size={20} />}
      trailing={
        value !== '' && (
          <IconButton
            look="plain"
            icon="close"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

import { useState } from 'react';
import { useT } from '@/locales';
import { Button } from './Button';
import type { Choice } from './Choices';
import { ListScreen } from './ListScreen';
import { Row } from './Row';
import { matchesSearch, SearchField } from './SearchField';
import { Cover } from './Sheet';

interface Props {
  label: string;
  choices: Choice[];
  chosen: string[];
  several?: boolean;
  onChange: (chosen: string[]) => void;
  onClose: () => void;
}

/** Picks one or several from a list that may be long. */
export function ChoiceCover({ label, choices, chosen, several, onChange, onClose }: Props) {
  const t = useT();
  const [search, setSearch] = useState('');
  const shown = choices
    .filter((choice) => matchesSearch(search, choice.label, choice.detail))
    .map((choice) => ({ ...choice, id: choice.value }));
  const unchosen = shown.map(({ value }) => value).filter((value) => !chosen.includes(value));

  function toggle(value: string) {
    if (!several) onClose();
    onChange(
      !several
        ? [value]
        : chosen.includes(value)
          ? chosen.filter((each) => each !== value)
          : [...chosen, value],
    );
  }

  return (
    <Cover title={label} onClose={onClose}>
      <ListScreen
        title={label}
        width="form"
        actions={
          several && (
            <Button
              compact
              look="plain"
              label={t(unchosen.length > 0 ? 'common.chooseAll' : 'common.clear')}
              onPress={() => onChange(unchosen.length > 0 ? [...chosen, ...unchosen] : [])}
            />
          )
        }
        toolbar={<SearchField label={t('common.search')} value={search} onChange={setSearch} />}
        items={shown}
        row={(choice) => (
          <Row
            title={choice.label}
            detail={choice.detail}
            several={several}
            chosen={chosen.includes(choice.value)}
            onPress={() => toggle(choice.value)}
          />
        )}
        empty={{
          icon: 'search-outline',
          title: t('common.noMatch'),
          text: t('common.noMatchHelp'),
        }}
        footer={
          several && (
            <Button label={t('common.doneChoosing', { number: chosen.length })} onPress={onClose} />
          )
        }
      />
    </Cover>
  );
}

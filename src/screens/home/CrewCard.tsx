import { View } from 'react-native';
import { CrewRow } from '@/components/CrewRow';
import { Figures, List, Loaded } from '@/components/kit';
import { useLiveMap } from '@/hooks/map';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { theme } from '@/theme';
import { needsChecking } from '@domain/tracking/crew-state';

const MOST_ROWS = 3;

export function CrewCard() {
  const t = useT();
  const open = useOpen();
  const { query, crew } = useLiveMap();
  const toCheck = crew.filter(needsChecking);

  return (
    <List title={t('map.crewNow')} link={{ label: t('map.open'), onPress: () => open('map') }}>
      <View style={{ paddingVertical: theme.space(1.5) }}>
        <Loaded query={query}>
          {() => (
            <Figures
              figures={[
                { label: t('map.onShift'), value: crew.length },
                {
                  label: t('map.states.onSite'),
                  value: crew.filter(({ state }) => state === 'onSite').length,
                },
                { label: t('map.toCheck'), value: toCheck.length },
              ]}
            />
          )}
        </Loaded>
      </View>
      {toCheck.slice(0, MOST_ROWS).map((worker) => (
        <CrewRow key={worker.shiftId} worker={worker} />
      ))}
    </List>
  );
}

import { useState } from 'react';
import { Button, Chip, Chips, Cover, Fill, Notice, Screen } from '@/components/kit';
import { Labelled } from '@/components/kit/form';
import { Input } from '@/components/kit/Input';
import { columnStyle } from '@/components/kit/Screen';
import { SiteMap } from '@/components/map/SiteMap';
import { useCurrentFix } from '@/hooks/position';
import { useLocationAccess } from '@/hooks/tracking';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { useLocationObstacle } from '@/screens/clock/location-obstacle';
import type { Point, Site } from '@domain/geo';
import { coordinatesText, readCoordinates } from '@domain/projects';
import { isPrecise } from '@domain/tracking/fix';
import { siteStyles, useSiteScene } from './SitePreview';

const RADII_M = [50, 100, 150, 250, 500, 1000, 2000, 5000];
const USUAL_RADIUS_M = 150;

interface Props {
  start: Site | null;
  onChange: (site: Site) => void;
  onClose: () => void;
}

export function SitePicker({ start, onChange, onClose }: Props) {
  const t = useT();
  const format = useFormat();
  const access = useLocationAccess();
  const obstacle = useLocationObstacle(access);
  const fix = useCurrentFix(access !== undefined && !obstacle);
  const [radiusM, setRadius] = useState(start?.radiusM ?? USUAL_RADIUS_M);
  const [typed, setTyped] = useState(start ? coordinatesText(start) : '');
  // The map follows a point that was typed or found, and stays still under a finger.
  const [jumps, setJumps] = useState(0);
  const [wantsFix, setWantsFix] = useState(false);

  const point = readCoordinates(typed);
  const site = point && { ...point, radiusM };
  const focus = site ?? fix;

  function jumpTo(coordinates: string) {
    setWantsFix(false);
    setTyped(coordinates);
    setJumps(jumps + 1);
  }
  if (wantsFix && fix && isPrecise(fix)) jumpTo(coordinatesText(fix));

  function pick(tapped: Point) {
    setWantsFix(false);
    setTyped(coordinatesText(tapped));
  }

  function findMe() {
    setWantsFix(true);
    return obstacle?.remedy?.onPress();
  }

  return (
    <Cover title={t('projects.site.title')} onClose={onClose}>
      <Screen
        fill
        title={t('projects.site.title')}
        subtitle={t('projects.site.howTo')}
        toolbar={
          <Labelled
            label={t('projects.site.coordinates')}
            problem={typed && !point ? t('projects.site.badCoordinates') : undefined}
          >
            <Input
              aria-label={t('projects.site.coordinates')}
              placeholder={t('projects.site.paste')}
              autoCorrect={false}
              selectTextOnFocus
              value={typed}
              onChangeText={jumpTo}
            />
          </Labelled>
        }
        footer={
          <>
            <Labelled label={t('projects.site.radius')}>
              <Chips>
                {RADII_M.map((metres) => (
                  <Chip
                    key={metres}
                    label={format.distance(metres)}
                    chosen={metres === radiusM}
                    onPress={() => setRadius(metres)}
                  />
                ))}
              </Chips>
            </Labelled>
            {wantsFix && (
              <Notice
                tone="warning"
                text={t(obstacle ? 'projects.site.noLocation' : 'projects.site.finding')}
              />
            )}
            <Button
              compact
              look="outline"
              icon="locate-outline"
              label={t('projects.site.useMine')}
              onPress={findMe}
            />
            <Button
              label={t('projects.site.use')}
              disabled={!site}
              onPress={() => site && onChange(site)}
            />
          </>
        }
      >
        <Fill style={columnStyle()}>
          <Fill style={siteStyles.frame}>
            <SiteMap
              frame={focus ? [{ ...focus, radiusM }] : []}
              frameKey={[jumps, radiusM, fix !== null].join()}
              onPick={pick}
              {...useSiteScene(site)}
            />
          </Fill>
        </Fill>
      </Screen>
    </Cover>
  );
}

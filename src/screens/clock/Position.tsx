import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Empty, Fill, Icon, Inline, Text } from '@/components/kit';
import { SiteMap } from '@/components/map/SiteMap';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { isOnSite, metresBetween, type ProjectPlace, type Site } from '@domain/geo';
import { type Fix, isPrecise, PRECISE_M } from '@domain/tracking/fix';
import type { Obstacle } from './location-obstacle';

function Verdict({ fix, site }: { fix: Fix | null; site?: Site | null }) {
  const t = useT();
  const format = useFormat();

  if (!fix || !isPrecise(fix)) {
    const progress = {
      accuracy: format.distance(fix?.acc ?? 0),
      needed: format.distance(PRECISE_M),
    };
    return (
      <Inline aria-live="polite">
        <ActivityIndicator aria-hidden color={theme.colors.primary} />
        <Fill>
          <Text kind="label">{fix ? t('clock.sharpening', progress) : t('clock.searching')}</Text>
          <Text kind="caption">{t('clock.searchingHelp')}</Text>
        </Fill>
      </Inline>
    );
  }

  const isAway = site && !isOnSite(fix, site);
  const color = isAway ? 'warning' : 'good';
  const place = isAway
    ? t('clock.awayFromSite', {
        distance: format.distance(metresBetween(fix, site) - site.radiusM),
      })
    : t(site ? 'clock.onSite' : 'clock.found');
  return (
    <Inline gap={1}>
      <Icon
        name={isAway ? 'warning-outline' : 'checkmark-circle-outline'}
        size={20}
        color={theme.colors[color]}
      />
      <Fill>
        <Text kind="label" color={color}>
          {fix.acc && !isAway
            ? t('clock.withAccuracy', { place, accuracy: format.distance(fix.acc) })
            : place}
        </Text>
        {isAway && <Text kind="caption">{t('clock.awayHelp')}</Text>}
      </Fill>
    </Inline>
  );
}

interface Props {
  fix: Fix | null;
  project: ProjectPlace | null;
  obstacle: Obstacle | null;
}

export function Position({ fix, project, obstacle }: Props) {
  const t = useT();
  const projects = useMemo(() => (project ? [project] : []), [project]);

  if (obstacle) {
    return (
      <View style={styles.frame}>
        <Empty
          icon="location-outline"
          title={t(`clock.obstacles.${obstacle.reason}.title`)}
          text={t(`clock.obstacles.${obstacle.reason}.text`)}
        />
      </View>
    );
  }

  const here = fix ? [{ ...fix, radiusM: fix.acc ?? 0 }] : [];
  return (
    <>
      <View style={styles.frame}>
        <SiteMap
          preview
          frame={project?.site ? [...here, project.site] : here}
          frameKey={[
            project?.id,
            fix?.lat.toFixed(3),
            fix?.lng.toFixed(3),
            fix && isPrecise(fix),
          ].join()}
          projects={projects}
          uncertain={fix}
          pins={() =>
            here.map((place) => ({
              ...place,
              id: 'me',
              look: { kind: 'me' },
              label: t('clock.yourPosition'),
            }))
          }
        />
      </View>
      <Verdict fix={fix} site={project?.site} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 220,
    overflow: 'hidden',
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.map.ground,
  },
});

import { StyleSheet, View } from 'react-native';
import { SiteMap } from '@/components/map/SiteMap';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import type { Site } from '@domain/geo';

/** A site as the map draws it: a dot in a circle that is labelled with its radius. */
export function useSiteScene(site: Site | null) {
  const t = useT();
  const format = useFormat();
  const name = site ? t('projects.site.radiusOf', { distance: format.distance(site.radiusM) }) : '';
  return {
    projects: [{ id: 'site', name, site }],
    pins: () => (site ? [{ ...site, id: 'centre', look: { kind: 'me' as const } }] : []),
  };
}

export function SitePreview({ site }: { site: Site }) {
  return (
    <View style={[siteStyles.frame, siteStyles.preview]}>
      <SiteMap preview frame={[site]} frameKey={JSON.stringify(site)} {...useSiteScene(site)} />
    </View>
  );
}

export const siteStyles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
  preview: { height: 180 },
});

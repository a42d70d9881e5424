import { View } from 'react-native';
import { Touch } from '@/components/kit';
import { Pin } from './Pin';
import type { MapPin } from './scene';

/** A pin for the maps that have no markers of their own to tap. */
export function PressablePin({ pin: { look, label, onPress } }: { pin: MapPin }) {
  const Wrapper = onPress ? Touch : View;
  return (
    <Wrapper {...(onPress ? { onPress } : label ? { role: 'img' } : {})} aria-label={label}>
      <Pin look={look} />
    </Wrapper>
  );
}

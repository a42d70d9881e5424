import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Card, Fill, IconDisc, Inline, Row, Text } from '@/components/kit';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme, type Tone } from '@/theme';
import type { ProjectPlace } from '@domain/geo';
import type { Day } from '@domain/time';

/** What each state of the clock hands to Home, which decides where the parts go. */
export interface ClockParts {
  card: ReactNode;
  action?: ReactNode;
  children?: ReactNode;
}

export interface ClockProps {
  Layout: ComponentType<ClockParts>;
}

interface Props {
  day: Day;
  status: { label: string; tone?: Tone };
  project: ProjectPlace | null;
  hours?: { startsAt: number; endsAt: number };
  onPickProject?: () => void;
  children: ReactNode;
}

export function DayCard({ day, status, project, hours, onPickProject, children }: Props) {
  const t = useT();
  const format = useFormat();
  return (
    <Card feature gap={1.5}>
      <View style={{ marginBottom: -theme.space(1.5) }}>
        <Inline gap={1}>
          <Fill>
            <Text kind="heading" role="heading">
              {format.longDay(day)}
            </Text>
          </Fill>
          <Badge {...status} />
        </Inline>
        <Row
          leading={<IconDisc name="business-outline" />}
          title={project?.name ?? t(onPickProject ? 'clock.pickProject' : 'clock.noProject')}
          detail={
            hours
              ? `${format.span(hours.startsAt, hours.endsAt)} ${format.zone}`
              : t('clock.unscheduled')
          }
          onPress={onPickProject}
        />
      </View>
      {children}
    </Card>
  );
}

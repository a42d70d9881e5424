import { type ComponentProps, createContext, use } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Columns,
  IconButton,
  Loaded,
  PlacementContext,
  Screen,
  useIsDesk,
  usePullToRefresh,
} from '@/components/kit';
import type { Reading } from '@/components/kit/Loaded';
import { columnStyle } from '@/components/kit/Screen';
import { PayDays } from '@/components/pay';
import { useMay, useMember } from '@/context/MemberProvider';
import type { Pay } from '@/hooks/payroll';
import { useT } from '@/locales';
import { theme } from '@/theme';
import { Refusal } from '@domain/refusal';

/** Set where the screen stands beside a period's lines. */
export const BesideContext = createContext<{ close: () => void } | null>(null);

type Props = Pick<ComponentProps<typeof Screen>, 'title' | 'subtitle' | 'footer' | 'children'> & {
  query: Reading;
  pay: Pay | undefined;
};

/** One person's pay for a period: the sum, which is the children, and then the days. */
export function StatementScreen({ pay, footer, children, ...screen }: Props) {
  const t = useT();
  const me = useMember();
  const placement = use(PlacementContext);
  const beside = use(BesideContext);
  const hasColumns = useIsDesk() && !beside && pay?.days.length !== 0;
  const seesShifts = useMay('attendance', 'map') || pay?.memberId === me.id;
  const refreshControl = usePullToRefresh(screen.query);
  const width = hasColumns ? 'columns' : 'page';
  const days = pay && <PayDays days={pay.days} opensShifts={seesShifts} />;

  return (
    <PlacementContext value={beside ? {} : placement}>
      <Screen
        {...screen}
        fill
        width={width}
        actions={
          beside && <IconButton icon="close" label={t('common.close')} onPress={beside.close} />
        }
        footer={!(screen.query.error instanceof Refusal) && footer}
      >
        <Loaded query={screen.query}>
          {() => (
            <ScrollView
              tabIndex={0}
              refreshControl={refreshControl}
              contentContainerStyle={[columnStyle(width), styles.content]}
            >
              {hasColumns ? (
                <Columns side={days}>{children}</Columns>
              ) : (
                <>
                  {children}
                  {days}
                </>
              )}
            </ScrollView>
          )}
        </Loaded>
      </Screen>
    </PlacementContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: theme.space(1.5), paddingBottom: theme.space(2) },
});

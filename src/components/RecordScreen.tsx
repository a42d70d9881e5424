import type { ReactNode } from 'react';
import { Columns, Loaded, Screen, useIsDesk } from '@/components/kit';
import type { Reading } from '@/components/kit/Loaded';
import type { ScreenProps } from '@/components/kit/Screen';

interface Parts {
  summary: ReactNode;
  /** What is to be done next, if anything. */
  next: ReactNode;
  /** What that is judged on, such as a receipt. */
  evidence: ReactNode;
  rest: ReactNode;
}

interface Props<T> extends Pick<ScreenProps, 'title' | 'subtitle' | 'actions'> {
  query: Reading<T>;
  /** It stands beside a list, where two columns would not fit. */
  isBeside?: boolean;
  parts: (record: T) => Parts;
}

/** One record, laid out so that its evidence and its next step are in view together. */
export function RecordScreen<T>({ isBeside, parts, ...screen }: Props<T>) {
  const isDesk = useIsDesk();
  const { data } = screen.query;
  const { summary, next, evidence, rest }: Partial<Parts> = data === undefined ? {} : parts(data);

  return (
    <Screen width="columns" {...screen} footer={!isDesk && next}>
      <Loaded query={screen.query}>
        {() =>
          isDesk && !isBeside ? (
            <Columns side={evidence}>
              {summary}
              {next}
              {rest}
            </Columns>
          ) : (
            <>
              {summary}
              {isDesk && next}
              {evidence}
              {rest}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

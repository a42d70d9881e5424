import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { theme } from '@/theme';
import { Inline, Stack } from './layout';
import { Divider } from './Row';
import { Text } from './Text';
import { Touch } from './Touch';

export function Card({
  feature,
  dark,
  style,
  ...props
}: ViewProps & { feature?: boolean; dark?: boolean; gap?: number }) {
  return (
    <Stack
      {...props}
      style={[cardStyles.card, feature && cardStyles.feature, dark && cardStyles.dark, style]}
    />
  );
}

interface ListProps {
  title?: string;
  link?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** Rows in one card, with a line between them. */
export function List({ title, link, children }: ListProps) {
  return (
    <Card gap={0} style={cardStyles.list}>
      {title && (
        <Inline style={cardStyles.listHeader}>
          <Text kind="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          {link && (
            <Touch role="link" onPress={link.onPress} style={cardStyles.link}>
              <Text kind="hint">{link.label}</Text>
            </Touch>
          )}
        </Inline>
      )}
      <View>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

export const cardStyles = StyleSheet.create({
  card: {
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.border,
    borderWidth: 1,
    borderRadius: theme.radius.card,
    paddingHorizontal: theme.space(2),
    paddingVertical: theme.space(2),
  },
  feature: {
    borderRadius: theme.radius.feature,
    paddingHorizontal: theme.space(2.5),
    paddingVertical: theme.space(2.5),
  },
  dark: { backgroundColor: theme.colors.primary, borderColor: theme.colors.primary },
  list: { paddingVertical: theme.space(0.5) },
  listHeader: {
    minHeight: theme.target,
    justifyContent: 'space-between',
    marginBottom: -theme.space(1),
  },
  link: {
    minHeight: theme.target,
    minWidth: theme.target,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
});

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeferredItems } from './Deferred';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { SPACING } from './theme/tokens';

interface SectionProps {
  title?: string;
  footnote?: string;
  /** The rows after this many are below the initial viewport, and mount after the first paint. */
  initialRowCount?: number;
  children: ReactNode;
}

/** An edge-to-edge surface with a divider between its children. Empty, it renders nothing. */
export function Section({
  title,
  footnote,
  initialRowCount = Infinity,
  children,
}: SectionProps): ReactNode {
  const { background } = useTheme();
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row) => (
      <Fragment key={row.key}>
        {row}
        <Divider />
      </Fragment>
    ));
  const mountedRows = useDeferredItems(rows, initialRowCount);
  if (rows.length === 0) return null;
  return (
    <View>
      {title !== undefined && (
        <>
          <SectionTitle>{title}</SectionTitle>
          <Divider />
        </>
      )}
      <View style={background.surface}>{mountedRows}</View>
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { SPACING } from './theme/tokens';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** An edge-to-edge surface with a divider between its children. Empty, it renders nothing. */
export function Section({ title, footnote, children }: SectionProps): ReactNode {
  const { background } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {title !== undefined && (
        <>
          <SectionTitle>{title}</SectionTitle>
          <Divider />
        </>
      )}
      <View style={background.surface}>
        {rows.map((row) => (
          <Fragment key={row.key}>
            {row}
            <Divider />
          </Fragment>
        ))}
      </View>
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

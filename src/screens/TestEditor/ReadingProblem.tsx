import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Field';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import type { MeasuredParameter } from '../../services/chemistry/parameters';

interface ReadingProblemProps {
  parameter: MeasuredParameter;
  message: string;
  isError: boolean;
  likelyValue: number | undefined;
  onAccept: (likelyValue: number) => void;
}

/** A row's error or warning, with the likely value one tap away. */
export function ReadingProblem({
  parameter,
  message,
  isError,
  likelyValue,
  onAccept,
}: ReadingProblemProps): ReactNode {
  const { t, formatReadingWithUnit } = useFormat();
  return (
    <Row wrap justify="flex-end" style={styles.problem}>
      <View style={styles.message}>
        {isError ? (
          <FieldError>{message}</FieldError>
        ) : (
          <Text variant="captionBold" color="high">
            {message}
          </Text>
        )}
      </View>
      {likelyValue !== undefined && (
        <Button
          isCompact
          variant="primary"
          label={t('common.useValue', {
            value: formatReadingWithUnit(parameter, likelyValue),
          })}
          onPress={() => onAccept(likelyValue)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  problem: { paddingVertical: SPACING.xs },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  button: { minWidth: 96 },
});

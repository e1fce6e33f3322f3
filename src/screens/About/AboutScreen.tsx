import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { version } from '../../../package.json';
import { StackScreen } from '../../components/StackScreen';
import type { StackScreenProps } from '../navigation/routes';

const TOPICS = ['privacy', 'doses', 'targets', 'fonts'] as const;

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('about.title')} layout="flush" onBack={navigation.goBack}>
      <Section footnote={t('about.version', { version })}>
        {TOPICS.map((topic) => (
          <Stack key={topic} gap="sm" padding="lg">
            <Text role="heading" variant="title">
              {t(`about.topic.${topic}.title`)}
            </Text>
            <Text>{t(`about.topic.${topic}.body`)}</Text>
          </Stack>
        ))}
      </Section>
    </StackScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleParagraph } from '../../../components/ArticleParagraph';
import { Section } from '../../../components/Section';
import { version } from '../../../package.json';
import { StackScreen } from '../../components/StackScreen';
import type { StackScreenProps } from '../navigation/routes';

const TOPICS = ['privacy', 'doses', 'targets', 'fonts'] as const;

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('more.link.About')} layout="flush" onBack={navigation.goBack}>
      <Section footnote={t('about.version', { version })}>
        {TOPICS.map((topic) => (
          <ArticleParagraph
            key={topic}
            title={t(`about.topic.${topic}.title`)}
            body={t(`about.topic.${topic}.body`)}
          />
        ))}
      </Section>
    </StackScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleParagraph } from '../../../components/ArticleParagraph';
import { Section } from '../../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { usePool } from '../../hooks/usePools';
import type { StackScreenProps } from '../navigation/routes';
import { ParameterArticle } from './ParameterArticle';

const SAFETY_SECTIONS = [
  'preparation',
  'mixing',
  'waiting',
  'draining',
  'storage',
  'accident',
] as const;

export function GuideArticleScreen({
  navigation,
  route,
}: StackScreenProps<'GuideArticle'>): ReactNode {
  const { poolId, topic } = route.params;
  const { t } = useTranslation();
  const pool = usePool(poolId);

  if (topic !== 'safety') {
    return (
      <ParameterArticle
        pool={pool}
        parameter={topic}
        onCalculate={(parameter) =>
          navigation.navigate('Calculator', { poolId, parameter }, { pop: true })
        }
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <StackScreen title={t('guide.safety.title')} layout="flush" onBack={navigation.goBack}>
      <Section>
        {SAFETY_SECTIONS.map((section) => (
          <ArticleParagraph
            key={section}
            title={t(`guide.safety.section.${section}.title`)}
            body={t(`guide.safety.section.${section}.body`)}
          />
        ))}
      </Section>
    </StackScreen>
  );
}

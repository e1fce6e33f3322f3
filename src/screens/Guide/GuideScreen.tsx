import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeferredMount } from '../../../components/Deferred';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { usePool } from '../../hooks/usePools';
import { type Parameter, PARAMETERS } from '../../services/chemistry/parameters';
import { resolveTargets } from '../../services/chemistry/targets/resolveTargets';
import type { StackScreenProps } from '../navigation/routes';

export function GuideScreen({ navigation, route }: StackScreenProps<'Guide'>): ReactNode {
  const { poolId } = route.params;
  const { t } = useTranslation();
  const pool = usePool(poolId);
  const targets = resolveTargets(pool, undefined);

  function renderRow(parameter: Parameter): ReactNode {
    return (
      <ListRow
        key={parameter}
        title={t(`parameters.name.${parameter}`)}
        description={t(`guide.article.${parameter}.summary`)}
        onPress={() => navigation.navigate('GuideArticle', { poolId, topic: parameter })}
      />
    );
  }

  return (
    <StackScreen title={t('more.link.Guide')} pool={pool} layout="flush" onBack={navigation.goBack}>
      <Section>
        <ListRow
          icon={ShieldAlert}
          title={t('guide.safety.title')}
          description={t('guide.safety.summary')}
          onPress={() => navigation.navigate('GuideArticle', { poolId, topic: 'safety' })}
        />
      </Section>
      <Section title={t('guide.tracked')} initialRowCount={8}>
        {PARAMETERS.filter((parameter) => targets[parameter].enabled).map(renderRow)}
      </Section>
      <DeferredMount>
        <Section title={t('guide.untracked')}>
          {PARAMETERS.filter((parameter) => !targets[parameter].enabled).map(renderRow)}
        </Section>
      </DeferredMount>
    </StackScreen>
  );
}

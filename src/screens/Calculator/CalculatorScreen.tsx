import BookOpen from 'lucide-react-native/icons/book-open';
import Droplets from 'lucide-react-native/icons/droplets';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeferredMount } from '../../../components/Deferred';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SectionTitle } from '../../../components/SectionTitle';
import { TabStrip } from '../../../components/TabStrip';
import { SPACING } from '../../../components/theme/tokens';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { usePool } from '../../hooks/usePools';
import { useProductCatalog } from '../../hooks/useProductCatalog';
import { useShallowValue } from '../../hooks/useShallowValue';
import { needsReplacement } from '../../services/chemistry/dosing/adjustments';
import { getInitialAdjustment } from '../../services/logbook/calculator/calculatorAdjustments';
import { listWaterInputs } from '../../services/logbook/calculator/calculatorWater';
import type { StackScreenProps } from '../navigation/routes';
import { DoseMode } from './DoseMode';
import { type DoseChoices, resolveDoseState } from './doseState';
import { IndexCard } from './IndexCard';
import { LogAdditionButton, LogDoseButton } from './LogButton';
import { useWaterInputs } from './useWaterInputs';
import { useWhatIf } from './useWhatIf';
import { WaterFields } from './WaterFields';
import { WhatIfMode } from './WhatIfMode';

const MODES = ['dose', 'whatIf', 'indices'] as const;
type Mode = (typeof MODES)[number];

export function CalculatorScreen({ navigation, route }: StackScreenProps<'Calculator'>): ReactNode {
  const { poolId } = route.params;
  const format = useFormat();
  const { t } = format;
  const pool = usePool(poolId);
  const catalog = useProductCatalog(pool);
  const water = useWaterInputs(pool);
  const [mode, setMode] = useState<Mode>('dose');
  const [choices, setChoices] = useState<DoseChoices>(() =>
    getInitialAdjustment(catalog, water.assessment, route.params),
  );
  const dose = resolveDoseState(choices, water, catalog, format);
  const whatIf = useWhatIf(catalog, water, dose.catalogProduct);

  const shownInputs = mode === 'dose' ? [dose.parameter, ...dose.requestedInputs] : [];
  // An unchanged list keeps its identity, so that a new dose does not re-render its fields.
  const otherInputs = useShallowValue(
    listWaterInputs(pool).filter((parameter) => !shownInputs.includes(parameter)),
  );
  const topic = ({ dose: dose.parameter, whatIf: 'safety', indices: 'csi' } as const)[mode];
  const footers = {
    dose: <LogDoseButton poolId={poolId} dose={dose} />,
    whatIf: <LogAdditionButton poolId={poolId} addition={whatIf.result?.addition} />,
    indices: null,
  };

  return (
    <StackScreen
      avoidsKeyboard
      title={t('calculator.title')}
      pool={pool}
      onBack={navigation.goBack}
      layout="flush"
      footer={footers[mode]}
    >
      <TabStrip
        label={t('calculator.modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`calculator.mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'indices' && <IndexCard water={water} />}
      {mode === 'dose' && (
        <DoseMode
          catalog={catalog}
          water={water}
          choices={choices}
          dose={dose}
          onChange={setChoices}
        />
      )}
      {mode === 'whatIf' && <WhatIfMode catalog={catalog} water={water} whatIf={whatIf} />}

      <DeferredMount>
        <SectionTitle>
          {t(mode === 'dose' ? 'calculator.restOfWater' : 'calculator.water')}
        </SectionTitle>
        <View style={styles.water}>
          <WaterFields water={water} parameters={otherInputs} />
        </View>
        <Divider />
        <Section>
          {mode === 'dose' && needsReplacement(dose) && (
            <ListRow
              icon={Droplets}
              title={t('calculator.fillWater')}
              onPress={() => navigation.navigate('FillWater', { poolId })}
            />
          )}
          <ListRow
            icon={BookOpen}
            title={
              topic === 'safety'
                ? t('calculator.safetyGuide')
                : t('calculator.guide', { name: t(`parameters.inSentence.${topic}`) })
            }
            onPress={() => navigation.navigate('GuideArticle', { poolId, topic })}
          />
        </Section>
      </DeferredMount>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  water: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl, gap: SPACING.md },
});

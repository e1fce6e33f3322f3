import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Coins from 'lucide-react-native/icons/coins';
import Contrast from 'lucide-react-native/icons/contrast';
import FileInput from 'lucide-react-native/icons/file-input';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeferredMount } from '../../../components/Deferred';
import { Hero } from '../../../components/Hero';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { PoolBar } from '../../components/PoolBar';
import { useActivePool } from '../../hooks/usePools';
import { useSettings } from '../../hooks/useSettings';
import type { TabScreenProps } from '../navigation/routes';

const POOL_ROUTE_ICONS = {
  Calculator,
  VolumeCalculator: Ruler,
  Cleanup: Sprout,
  Guide: BookOpen,
  Report: FileText,
  Usage: Coins,
  PoolEditor: Pencil,
  Targets: Target,
  Chemicals: FlaskConical,
  MaintenanceItems: ListChecks,
  SaltCell: Zap,
  Reminders: Bell,
  Export: Share,
  Import: FileInput,
};

const APP_ROUTE_ICONS = { Settings, Backup: CloudUpload, About: Info };

export function MoreScreen({ navigation }: TabScreenProps<'More'>): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const pool = useActivePool();

  function renderPoolLink(name: keyof typeof POOL_ROUTE_ICONS): ReactNode {
    const openScreen = (): void => navigation.navigate(name, { poolId: pool.id });
    return (
      <ListRow icon={POOL_ROUTE_ICONS[name]} title={t(`more.link.${name}`)} onPress={openScreen} />
    );
  }

  function renderAppLink(name: keyof typeof APP_ROUTE_ICONS): ReactNode {
    return (
      <ListRow
        icon={APP_ROUTE_ICONS[name]}
        title={t(`more.link.${name}`)}
        onPress={() => navigation.navigate(name)}
      />
    );
  }

  const header = (
    <Hero>
      <PoolBar pool={pool} onPress={() => navigation.navigate('PoolSwitcher')} />
    </Hero>
  );
  return (
    <Screen layout="flush" header={header}>
      <Section>
        <SwitchRow
          icon={Contrast}
          title={t('settings.highContrast')}
          description={t('settings.highContrastHint')}
          isOn={settings.highContrast}
          onChange={(highContrast) => updateSettings({ highContrast })}
        />
      </Section>
      <Section title={t('more.section.tools')}>
        {renderPoolLink('Calculator')}
        {renderPoolLink('VolumeCalculator')}
        {renderPoolLink('Cleanup')}
        {renderPoolLink('Guide')}
        {renderPoolLink('Report')}
        {renderPoolLink('Usage')}
      </Section>
      <Section title={t(`more.section.${pool.kind}`)}>
        {renderPoolLink('PoolEditor')}
        {renderPoolLink('Targets')}
        {renderPoolLink('Chemicals')}
        {renderPoolLink('MaintenanceItems')}
        {pool.sanitizer === 'salt' && renderPoolLink('SaltCell')}
        {renderPoolLink('Reminders')}
      </Section>
      <DeferredMount>
        <Section title={t('more.section.app')}>
          {renderAppLink('Settings')}
          {renderAppLink('Backup')}
          {renderPoolLink('Export')}
          {renderPoolLink('Import')}
          {renderAppLink('About')}
        </Section>
      </DeferredMount>
    </Screen>
  );
}

import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';

import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import type { Formatter } from '../../services/i18n/formatter';
import { LANGUAGE_NAMES } from '../../services/i18n/translations';
import { OptionsSheet } from './OptionsSheet';
import { type ReportOptions, resolvePaperSize } from './reportOptions';

interface OptionsRowProps {
  options: ReportOptions;
  customerFormat: Formatter;
  onChange: (options: ReportOptions) => void;
}

export function OptionsRow({ options, customerFormat, onChange }: OptionsRowProps): ReactNode {
  const { t, formatUnit } = useFormat();
  const { locale } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { language, units } = customerFormat;
  const summaryParts = [
    t(`report.output.${options.output}`),
    options.output === 'pdf' && t(`report.paperSize.${resolvePaperSize(options, locale)}`),
    LANGUAGE_NAMES[language],
    `${formatUnit(units.volume)}, ${formatUnit(units.temperature)}`,
  ];

  function closeSheet(newOptions: ReportOptions): void {
    setIsOpen(false);
    onChange(newOptions);
  }

  return (
    <>
      <ListRow
        icon={SlidersHorizontal}
        title={t('report.options.title')}
        description={summaryParts.filter(Boolean).join(' · ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionsSheet initialOptions={options} onClose={closeSheet} />}
    </>
  );
}

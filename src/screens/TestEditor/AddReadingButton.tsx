import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { MEASURED_PARAMETERS } from '../../services/chemistry/parameters';
import type { ReadingEditor } from './readingEditor';

export function AddReadingButton({ editor }: { editor: ReadingEditor }): ReactNode {
  const shownParameters = useStore(editor.store, (state) => state.parameters);
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const parameters = MEASURED_PARAMETERS.filter(
    (parameter) => !shownParameters.includes(parameter),
  );
  if (parameters.length === 0) return null;
  return (
    <>
      <Button icon={Plus} label={t('testEditor.addReading')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={t('testEditor.addReading')}
          closeLabel={t('common.close')}
          onClose={() => setIsOpen(false)}
        >
          <Section footnote={t('testEditor.addReadingHint')}>
            {parameters.map((parameter) => (
              <ListRow
                key={parameter}
                title={t(`parameters.name.${parameter}`)}
                trailing={<Icon source={Plus} color="primary" />}
                onPress={() => {
                  setIsOpen(false);
                  editor.addRow(parameter);
                }}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}

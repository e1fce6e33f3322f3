import type { Amount } from '../services/chemistry/units';
import { formatDoseAmount, formatProductName } from '../services/i18n/productText';
import { createAddition } from '../services/logbook/products/additions';
import type { CatalogProduct } from '../services/logbook/products/productCatalog';
import { createEntry } from '../services/logbook/records/entries';
import { useFormat } from './useFormat';
import { useServices } from './useServices';
import { useStepWrite } from './useStepWrite';
import { useUndoToast } from './useUndoToast';

interface DoseLogger {
  logDose: (product: CatalogProduct, amount: Amount) => Promise<boolean>;
  isLogging: boolean;
}

/** Logs a rounded dose as an addition in one tap, with an undo toast. */
export function useLogDose(poolId: string): DoseLogger {
  const { actions, clock } = useServices();
  const format = useFormat();
  const showUndoToast = useUndoToast();
  const { runWrite, isWriting } = useStepWrite();

  async function saveDose(product: CatalogProduct, amount: Amount): Promise<void> {
    const name = formatProductName(product, format);
    const addition = createAddition(createEntry(poolId, clock.getTime()), product, amount, name);
    await actions.saveRecords({ additions: [addition] });
    showUndoToast(
      format.t('cleanup.doseLogged', { name, amount: formatDoseAmount(amount, format) }),
      () => actions.deleteRecords({ additions: [addition.id] }),
    );
  }

  return {
    logDose: (product, amount) => runWrite(() => saveDose(product, amount)),
    isLogging: isWriting,
  };
}

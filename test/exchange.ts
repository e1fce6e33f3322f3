import { createServices } from '../src/services/createServices';
import type { ExportRequest } from '../src/services/exchange/exchangeService';
import type { ImportChoices } from '../src/services/exchange/import/previewImport';
import type { UserData } from '../src/services/storage/actions';
import { buildFormatter } from './builders';
import { createPickedFile } from './doubles/fakeFiles';
import { createTestPlatform } from './testPlatform';

/** The exchange service on real SQLite, with the first pool of `data` as the current one. */
export async function setUpExchange(data: UserData) {
  const platform = await createTestPlatform(data);
  const { exchange, actions } = await createServices(platform);
  const format = buildFormatter(data.settings);
  const currentPoolId = data.records.pools[0].id;

  async function exportFile(overrides: Partial<ExportRequest> = {}) {
    const { decimalMark } = format;
    await exchange.exportLog(
      { fileType: 'csv', poolId: currentPoolId, format, decimalMark, ...overrides },
      {},
    );
    return platform.files.sharedFiles.at(-1);
  }

  async function previewFile(content: string | Uint8Array, choices: ImportChoices = {}) {
    const request = { currentPoolId, format };
    platform.files.pickedFile = createPickedFile('log', content);
    const draft = await exchange.pickImport(request, {});
    return (await exchange.previewDraft({ ...draft, choices }, request, {})).preview;
  }

  async function importFile(content: string, choices?: ImportChoices) {
    const preview = await previewFile(content, choices);
    await actions.saveRecords(preview.records);
    return preview;
  }

  return { platform, exchange, actions, exportFile, previewFile, importFile };
}

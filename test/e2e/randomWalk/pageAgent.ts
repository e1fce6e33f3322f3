import type { Page } from '@playwright/test';

export interface Control {
  kind: 'button' | 'tab' | 'toast' | 'number' | 'text' | 'date' | 'file';
  /** The accessible name. A toast's button has the toast's whole text. */
  label: string;
  value?: string;
}

export interface StoredRecord {
  table: string;
  id: string;
  poolId?: string;
  /** Set on the deviceState row while the last backup attempt has failed. */
  backupFailure?: string | null;
}

export interface Snapshot {
  routeName?: string;
  isDialogOpen: boolean;
  controls: Control[];
  /** Every text, label and input value, including those of the screens under the current one. */
  text: string;
  records: StoredRecord[];
}

export interface ControlInput {
  controlIndex: number;
  /** A field's new value, or a picked file's content. */
  text?: string;
  isDoubleTap?: boolean;
}

// The functions in PAGE_FUNCTIONS run in the page, so they can refer only to each other.

function findControlElements() {
  const fileInput = document.querySelector<HTMLElement>('input[type=file]');
  if (fileInput) return [fileInput];
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
  const selector =
    'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  return [...root.querySelectorAll<HTMLElement>(selector)].filter(
    (element) => !element.closest('[aria-hidden=true], [aria-disabled=true]'),
  );
}

function describeControl(element: HTMLElement): Control {
  const toast = element.closest('[role=status]');
  if (toast) return { kind: 'toast', label: toast.textContent };
  const label = element.ariaLabel ?? element.textContent;
  if (!element.matches('input, textarea')) {
    return { kind: element.closest('[data-testid=tab-bar]') ? 'tab' : 'button', label };
  }
  const { type, inputMode, value } = element as HTMLInputElement;
  if (type === 'file') return { kind: 'file', label };
  if (/date|time/.test(type)) return { kind: 'date', label, value };
  return { kind: /decimal|numeric/.test(inputMode) ? 'number' : 'text', label, value };
}

/** The app has no URLs, so the route comes from the props of the enclosing screen component. */
function findRouteName(element: HTMLElement): string | undefined {
  let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
  while (fiber && !fiber.memoizedProps?.route?.name) fiber = fiber.return;
  return fiber?.memoizedProps.route.name;
}

function readText() {
  const texts: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) texts.push(walker.currentNode.nodeValue);
  for (const element of document.querySelectorAll<HTMLInputElement>('[aria-label]')) {
    texts.push(element.ariaLabel, element.value ?? '');
  }
  return texts.join('\n');
}

function waitForRequest<Result>(request: IDBRequest<Result>) {
  return new Promise<Result>((resolve, reject) => {
    request.addEventListener('success', () => resolve(request.result));
    request.addEventListener('error', () => reject(request.error));
  });
}

/** Reads what LokiJS has written to IndexedDB, not the app's own state. */
async function readStoredRecords(): Promise<StoredRecord[]> {
  const database = await waitForRequest(indexedDB.open('limpid-0'));
  const [storeName] = database.objectStoreNames;
  const request = database.transaction(storeName).objectStore(storeName).getAll();
  const chunks = await waitForRequest(request);
  database.close();
  return chunks.flatMap(({ key, value }) => {
    const [table, chunkType] = key.split('.');
    if (chunkType !== 'chunk' || table === 'local_storage') return [];
    return JSON.parse(value).map((row) => ({
      table,
      id: row.id,
      poolId: row.pool_id,
      backupFailure: row.id === 'deviceState' ? JSON.parse(row.json).backup.lastFailure : null,
    }));
  });
}

function applyInput({ controlIndex, text, isDoubleTap }: ControlInput) {
  const element = window['walkControlElements'][controlIndex];
  if (text === undefined) {
    element.click();
    if (isDoubleTap) setTimeout(() => element.closest('[aria-hidden=true]') ?? element.click());
  } else if (element.type === 'file') {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], 'picked-file'));
    element.files = transfer.files;
    element.dispatchEvent(new Event('change'));
  } else {
    element.focus();
    // React ignores an input event if the value was set through its own setter on the element.
    const { set } = Object.getOwnPropertyDescriptor(Object.getPrototypeOf(element), 'value');
    set.call(element, element.maxLength > 0 ? text.slice(0, element.maxLength) : text);
    element.dispatchEvent(new Event('input', { bubbles: true }));
  }
}

/** Waits until the page stops changing. A database read is queued behind pending writes. */
async function takeSnapshot(): Promise<Snapshot> {
  // Nothing reads the pixels, and a transparent page is laid out but not painted.
  document.body.style.opacity = '0';
  let hasChanged: boolean;
  let records: StoredRecord[];
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document.body, { subtree: true, childList: true, characterData: true });
  do {
    await new Promise((resolve) => setTimeout(resolve));
    hasChanged = false;
    records = await readStoredRecords();
  } while (hasChanged);
  observer.disconnect();

  const elements = findControlElements();
  window['walkControlElements'] = elements;
  return {
    routeName: elements[0] && findRouteName(elements[0]),
    isDialogOpen: document.querySelector('[aria-modal=true]') !== null,
    controls: elements.map(describeControl),
    text: readText(),
    records,
  };
}

const PAGE_FUNCTIONS = [
  findControlElements,
  describeControl,
  findRouteName,
  readText,
  waitForRequest,
  readStoredRecords,
  applyInput,
  takeSnapshot,
];

export function installPageAgent(page: Page) {
  return page.addInitScript(
    PAGE_FUNCTIONS.map((code) => `window.${code.name} = ${code};`).join('\n'),
  );
}

/** One round trip to the page for each step: a locator would need several. */
export async function runPageStep(page: Page, input?: ControlInput): Promise<Snapshot> {
  const inputCall = input ? `applyInput(${JSON.stringify(input)});` : '';
  return JSON.parse(await page.evaluate(`${inputCall} takeSnapshot().then(JSON.stringify)`));
}

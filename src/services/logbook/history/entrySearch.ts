import type { MeasuredParameter } from '../../chemistry/parameters';
import type { Addition, MaintenanceEvent } from '../records/entries';
import type { LogEntry } from './historyItems';

/** The names that the user sees, in the current language. */
interface EntryNames {
  getParameterName: (parameter: MeasuredParameter) => string;
  getAdditionName: (addition: Addition) => string;
  getMaintenanceName: (item: MaintenanceEvent['items'][number]) => string;
}

type EntryFilter = (entry: LogEntry) => boolean;

const NON_ASCII = /[^ -~\s]/;

/** Lower case without accents, and with the apostrophe and ligature that keyboards vary on. */
function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  // On Android each `normalize` is a call into Java.
  if (!NON_ASCII.test(lowerCase)) return lowerCase;
  return lowerCase
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'")
    .replaceAll('œ', 'oe');
}

/**
 * Returns a function that turns a query into a filter. An entry matches when each word of the
 * query occurs in its note or in the name of a reading, chemical or task. Each entry's text is
 * built on its first search and kept.
 */
export function createEntrySearch(names: EntryNames): (query: string) => EntryFilter {
  const textsByEntry = new WeakMap<LogEntry, string>();
  // Translation is slow, and a log repeats a few names.
  const namesByKey = new Map<string, string>();

  function getFoldedName<T>(key: string, subject: T, getName: (subject: T) => string): string {
    let name = namesByKey.get(key);
    if (name === undefined) {
      name = foldText(getName(subject));
      namesByKey.set(key, name);
    }
    return name;
  }

  function listNames(entry: LogEntry): string[] {
    if ('chemicalId' in entry) {
      return [getFoldedName(`${entry.chemicalId} ${entry.name}`, entry, names.getAdditionName)];
    }
    if ('items' in entry) {
      return entry.items.map((item) =>
        getFoldedName(`${item.itemId} ${item.name}`, item, names.getMaintenanceName),
      );
    }
    return (Object.keys(entry.values) as MeasuredParameter[]).map((parameter) =>
      getFoldedName(parameter, parameter, names.getParameterName),
    );
  }

  function getEntryText(entry: LogEntry): string {
    let text = textsByEntry.get(entry);
    if (text === undefined) {
      text = `${foldText(entry.note)} ${listNames(entry).join(' ')}`;
      textsByEntry.set(entry, text);
    }
    return text;
  }

  return (query) => {
    const words = foldText(query).match(/\S+/g) ?? [];
    return (entry) => words.every((word) => getEntryText(entry).includes(word));
  };
}

import { MEASURED_PARAMETERS, type MeasuredParameter } from '../../chemistry/parameters';
import type { Addition, MaintenanceEvent } from '../records/entries';
import type { LogEntry } from './historyItems';

/** The names that the user sees, in the current language. */
interface EntryNames {
  getParameterName: (parameter: MeasuredParameter) => string;
  getAdditionName: (addition: Addition) => string;
  getItemName: (item: MaintenanceEvent['items'][number]) => string;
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
 * query occurs in its note or in the name of a reading, chemical or task.
 */
export function createEntrySearch(names: EntryNames): (query: string) => EntryFilter {
  const notesByEntry = new WeakMap<LogEntry, string>();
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

  function getFoldedNote(entry: LogEntry): string {
    if (entry.note === '') return '';
    let note = notesByEntry.get(entry);
    if (note === undefined) {
      note = foldText(entry.note);
      notesByEntry.set(entry, note);
    }
    return note;
  }

  function createWordFilter(word: string): EntryFilter {
    const matchingParameters = MEASURED_PARAMETERS.filter((parameter) =>
      getFoldedName(parameter, parameter, names.getParameterName).includes(word),
    );
    return (entry) => {
      if (getFoldedNote(entry).includes(word)) return true;
      if ('values' in entry) {
        return matchingParameters.some((parameter) => entry.values[parameter] !== undefined);
      }
      if ('items' in entry) {
        return entry.items.some((item) =>
          getFoldedName(`${item.itemId} ${item.name}`, item, names.getItemName).includes(word),
        );
      }
      const key = `${entry.chemicalId} ${entry.name}`;
      return getFoldedName(key, entry, names.getAdditionName).includes(word);
    };
  }

  return (query) => {
    const wordFilters = (foldText(query).match(/\S+/g) ?? []).map(createWordFilter);
    return (entry) => wordFilters.every((isMatch) => isMatch(entry));
  };
}

import {pinyin} from 'pinyin-pro';
import {normalizeName} from '../ledger/names';
import {sleep} from './timers';

/** The spellings of one character: itself, then each of its pinyin readings. */
type Spellings = string[];

interface IndexedName {
  characters: Spellings[];
  /** The first letter of every spelling. A name cannot match a query that starts with another. */
  initials: string;
}

const INDEX_BATCH_SIZE = 250;
const HAN_CHARACTER = /[\u3400-\u9fff]/;

const spellingsByCharacter = new Map<string, Spellings>();
const indexedNames = new Map<string, IndexedName>();

function getCharacterSpellings(character: string): Spellings {
  let spellings = spellingsByCharacter.get(character);
  if (!spellings) {
    // Every reading is kept, because names use rare ones: 单 is both dan and shan.
    const readings = HAN_CHARACTER.test(character)
      ? pinyin(character, {
          toneType: 'none',
          type: 'array',
          multiple: true,
          v: true,
        })
      : [];
    spellings = [character, ...readings];
    spellingsByCharacter.set(character, spellings);
  }
  return spellings;
}

function indexName(name: string): IndexedName {
  let indexedName = indexedNames.get(name);
  if (!indexedName) {
    const characters = [...normalizeQuery(name)].map(getCharacterSpellings);
    const initials = characters
      .flat()
      .map(spelling => spelling[0])
      .join('');
    indexedName = {characters, initials};
    indexedNames.set(name, indexedName);
  }
  return indexedName;
}

/** Indexes `names` ahead of the first search, in batches that let input through. */
export async function prepareSearch(
  names: readonly string[],
  signal: AbortSignal,
): Promise<void> {
  for (let offset = 0; offset < names.length; offset += INDEX_BATCH_SIZE) {
    await sleep(0, signal);
    if (signal.aborted) {
      return;
    }
    names.slice(offset, offset + INDEX_BATCH_SIZE).forEach(indexName);
  }
}

/** Pinyin keyboards separate uncommitted syllables with spaces or apostrophes. */
function normalizeQuery(text: string): string {
  return normalizeName(text).replace(/[ '’]/g, '');
}

/** True if `query` is a run of spelling prefixes of the characters from `index` on. */
function matchesFrom(
  characters: Spellings[],
  index: number,
  query: string,
): boolean {
  if (query === '') {
    return true;
  }
  for (const spelling of characters[index] ?? []) {
    for (let length = 1; length <= spelling.length; length += 1) {
      if (spelling[length - 1] !== query[length - 1]) {
        break;
      }
      if (matchesFrom(characters, index + 1, query.slice(length))) {
        return true;
      }
    }
  }
  return false;
}

function findMatchIndex(name: string, query: string): number {
  const {characters, initials} = indexName(name);
  return initials.includes(query.charAt(0))
    ? characters.findIndex((_, index) => matchesFrom(characters, index, query))
    : -1;
}

/**
 * Filters by characters, pinyin, pinyin initials or phone digits.
 * Names that start with the query come first; otherwise `items` keep their order.
 */
export function searchByName<Item>(
  items: readonly Item[],
  queryText: string,
  getName: (item: Item) => string,
  getPhone?: (item: Item) => string | null,
): readonly Item[] {
  const query = normalizeQuery(queryText);
  if (query === '') {
    return items;
  }
  const isNumeric = /^\d+$/.test(query);
  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const item of items) {
    const matchIndex = findMatchIndex(getName(item), query);
    if (matchIndex === 0) {
      prefixMatches.push(item);
    } else if (
      matchIndex > 0 ||
      (isNumeric && getPhone?.(item)?.replace(/\D/g, '').includes(query))
    ) {
      otherMatches.push(item);
    }
  }
  return prefixMatches.concat(otherMatches);
}

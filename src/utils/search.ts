import {pinyin} from 'pinyin-pro';
import {MAX_NAME_LENGTH} from '../constants/limits';
import {normalizeName} from '../ledger/names';
import {sleep} from './timers';

const INDEX_BATCH_SIZE = 250;
const HAN_CHARACTER = /[\u3400-\u9fff]/;
/** The longest pinyin syllable, zhuang, has six letters. */
const MAX_QUERY_LENGTH = 6 * MAX_NAME_LENGTH;
/** In an indexed name, skips the rest of one line and goes to any spelling on the next. */
const NEXT_CHARACTER_PATTERN = '(?:.*\\n.* )';

const spellingsByCharacter = new Map<string, string>();
const indexedNames = new Map<string, string>();

/** Pinyin keyboards separate uncommitted syllables with spaces or apostrophes. */
function normalizeQuery(text: string): string {
  return normalizeName(text).replace(/[ '’]/g, '');
}

/** Returns the character and each of its pinyin readings, each after a space. */
function getSpellings(character: string): string {
  let spellings = spellingsByCharacter.get(character);
  if (spellings === undefined) {
    // Every reading is kept, because names use rare ones: 单 is both dan and shan.
    const readings = HAN_CHARACTER.test(character)
      ? pinyin(character, {
          toneType: 'none',
          type: 'array',
          multiple: true,
          v: true,
        })
      : [];
    // A query for na also matches nan, and keeping both multiplies the pattern's backtracking.
    const longestReadings = readings.filter(
      reading =>
        !readings.some(other => other !== reading && other.startsWith(reading)),
    );
    spellings = ` ${[character, ...new Set(longestReadings)].join(' ')}`;
    spellingsByCharacter.set(character, spellings);
  }
  return spellings;
}

/** Returns one line of spellings per character: 老单 is " 老 lao\n 单 dan shan chan". */
function indexName(name: string): string {
  let indexedName = indexedNames.get(name);
  if (indexedName === undefined) {
    indexedName = Array.from(normalizeQuery(name), getSpellings).join('\n');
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

/**
 * Matches an indexed name in which `query` starts a spelling, and each further letter either
 * continues that spelling or starts one of the next character. Hermes runs such a pattern several
 * times faster than the same loops in JavaScript.
 */
function buildNamePattern(query: string): string {
  const escapedLetters = Array.from(query, letter =>
    letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'),
  );
  return ` ${escapedLetters.join(`${NEXT_CHARACTER_PATTERN}?`)}`;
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
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const namePattern = new RegExp(buildNamePattern(query));
  const prefixPattern = new RegExp(`^.*${namePattern.source}`);
  const phonePattern = /^\d+$/.test(query)
    ? new RegExp([...query].join('\\D*'))
    : null;
  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const item of items) {
    const indexedName = indexName(getName(item));
    if (namePattern.test(indexedName)) {
      const isPrefix = prefixPattern.test(indexedName);
      (isPrefix ? prefixMatches : otherMatches).push(item);
    } else if (phonePattern?.test(getPhone?.(item) ?? '')) {
      otherMatches.push(item);
    }
  }
  return prefixMatches.concat(otherMatches);
}

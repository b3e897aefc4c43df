import {pinyin} from 'pinyin-pro';
import {normalizeName} from '../ledger/names';

/** The spellings of one character: itself, then each of its pinyin readings. */
type Spellings = string[];

const HAN_CHARACTER = /[\u3400-\u9fff]/;

const spellingsByCharacter = new Map<string, Spellings>();
const spellingsByName = new Map<string, Spellings[]>();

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

function getNameSpellings(name: string): Spellings[] {
  let spellings = spellingsByName.get(name);
  if (!spellings) {
    spellings = [...normalizeQuery(name)].map(getCharacterSpellings);
    spellingsByName.set(name, spellings);
  }
  return spellings;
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
    const characters = getNameSpellings(getName(item));
    const matchIndex = characters.findIndex((_, index) =>
      matchesFrom(characters, index, query),
    );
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

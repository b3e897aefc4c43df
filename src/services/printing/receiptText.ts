import iconv from 'iconv-lite';

/** Characters that GBK lacks, and their closest equivalents. */
const SUBSTITUTIONS: Record<string, string> = {
  '\u00a5': '\uffe5',
  '\u2212': '-',
  '\u00a0': ' ',
  '\u202f': ' ',
  '\t': ' ',
};

const LAST_ASCII_CHARACTER = '~';
const LAST_CONTROL_CHARACTER = '\u009f';
/** Joiners, direction marks and the emoji variation selector, which have no glyph. */
const INVISIBLE_CHARACTER = /[\u200b-\u200f]|\ufe0f/;
/** A run of spaces, or a word, amount or Chinese character with the punctuation that follows it. */
const WRAP_TOKEN = / +|(?:[!-~￥]+|.)[，。、；：！？）]*/g;

/** iconv-lite loads its tables on the first call, so they cost nothing at start-up. */
export function encodeGbk(text: string): Uint8Array {
  return iconv.encode(text, 'gbk');
}

function convertCharacter(character: string): string {
  if (character >= ' ' && character <= LAST_ASCII_CHARACTER) {
    return character;
  }
  if (
    character <= LAST_CONTROL_CHARACTER ||
    INVISIBLE_CHARACTER.test(character)
  ) {
    return '';
  }
  return encodeGbk(character).length === 2 ? character : '?';
}

/** Keeps only printable ASCII and two-byte GBK, so that user text cannot issue a printer command. */
function convertToPrintableText(text: string): string {
  return [...text]
    .map(character => convertCharacter(SUBSTITUTIONS[character] ?? character))
    .join('');
}

/** Returns the width of printable text, which equals its length in GBK bytes. */
export function countColumns(printableText: string): number {
  let columnCount = 0;
  for (const character of printableText) {
    columnCount += character > LAST_ASCII_CHARACTER ? 2 : 1;
  }
  return columnCount;
}

/** Converts `text` to printable lines. Only a word wider than `columnCount` is split. */
export function wrapText(text: string, columnCount: number): string[] {
  return text
    .split('\n')
    .flatMap(paragraph =>
      wrapParagraph(convertToPrintableText(paragraph), columnCount),
    );
}

function wrapParagraph(paragraph: string, columnCount: number): string[] {
  const tokens = (paragraph.match(WRAP_TOKEN) ?? []).flatMap(token =>
    countColumns(token) > columnCount ? [...token] : token,
  );
  const lines: string[] = [];
  let line = '';
  for (const token of tokens) {
    if (!token.startsWith(' ') && countColumns(line + token) > columnCount) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += token;
  }
  return [...lines, line.trimEnd()];
}

import {memo, useState, type JSX} from 'react';
import {Platform, StyleSheet, Text, View} from 'react-native';
import {colors} from '../../constants/colors';
import {countColumns} from '../../services/printing/receiptText';
import type {ReceiptLine} from '../../types/receipt';

const MAX_CELL_WIDTH = 9;
// The next four are in cell widths. A printer's cell is 12 dots wide, on a line of 30 dots.
const MARGIN = 2;
const LINE_HEIGHT = 2.5;
const LATIN_FONT_SIZE = 1.65;
const CHINESE_FONT_SIZE = 1.9;

interface ReceiptPaperProps {
  lines: readonly ReceiptLine[];
  columnCount: number;
}

/** Draws lines as a printer would, scaled down if the paper is wider than its container. */
export function ReceiptPaper({
  lines,
  columnCount,
}: ReceiptPaperProps): JSX.Element {
  const [containerWidth, setContainerWidth] = useState(0);
  const cellWidth = Math.min(
    MAX_CELL_WIDTH,
    containerWidth / (columnCount + 2 * MARGIN),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={lines.map(line => line.text).join('\n')}
      onLayout={event => setContainerWidth(event.nativeEvent.layout.width)}>
      {cellWidth > 0 && (
        <View aria-hidden style={[styles.paper, {padding: MARGIN * cellWidth}]}>
          {lines.map((line, index) => (
            <MemoizedPaperLine
              key={index}
              {...line}
              cellWidth={cellWidth}
              width={columnCount * cellWidth}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface PaperLineProps extends ReceiptLine {
  cellWidth: number;
  width: number;
}

/** Positions each character, because no system font makes Chinese exactly twice as wide as Latin. */
function PaperLine({
  text,
  align,
  emphasis,
  cellWidth,
  width,
}: PaperLineProps): JSX.Element {
  const columnWidth = emphasis === 'large' ? 2 * cellWidth : cellWidth;
  const lineHeight = LINE_HEIGHT * columnWidth;
  const cells: JSX.Element[] = [];
  let offset =
    align === 'center' ? (width - countColumns(text) * columnWidth) / 2 : 0;
  for (const character of text) {
    const span = countColumns(character);
    if (character !== ' ') {
      // The box is a column wider than its cell, so that a wide glyph is not clipped.
      const geometry = {
        left: offset - columnWidth / 2,
        width: (span + 1) * columnWidth,
        fontSize:
          (span > 1 ? CHINESE_FONT_SIZE : LATIN_FONT_SIZE) * columnWidth,
        lineHeight,
      };
      cells.push(
        <Text
          key={cells.length}
          allowFontScaling={false}
          testID="unscaled-text"
          style={[styles.cell, emphasis !== 'normal' && styles.bold, geometry]}>
          {character}
        </Text>,
      );
    }
    offset += span * columnWidth;
  }
  const tallStyle = [styles.tall, {marginVertical: cellWidth}];
  return (
    <View
      style={[{width, height: lineHeight}, emphasis === 'tall' && tallStyle]}>
      {cells}
    </View>
  );
}

const MemoizedPaperLine = memo(PaperLine);

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  cell: {
    position: 'absolute',
    color: colors.text,
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
    textAlign: 'center',
  },
  bold: {fontWeight: '700'},
  tall: {transform: [{scaleY: 2}]},
});

import {useEffect, useRef, type JSX} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors} from '../../constants/colors';
import {radii, sizes} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import type {PrintJob} from '../../types/printing';
import {PrintJobRow} from './PrintJobRow';

/** A dialog's framed list of jobs, which scrolls to follow the printing. */
export function PrintJobList({jobs}: {jobs: readonly PrintJob[]}): JSX.Element {
  const scrollRef = useRef<ScrollView>(null);
  const meanRowHeightRef = useRef<number>(sizes.row);
  // The half row shows that the list scrolls.
  const visibleRowCount = useLayout().isShort ? 2.5 : 4.5;
  const currentIndex = jobs.findIndex(job => job.state !== 'done');

  useEffect(() => {
    if (currentIndex > 0) {
      scrollRef.current?.scrollTo({
        y: (currentIndex - 1) * meanRowHeightRef.current,
      });
    }
  }, [currentIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      onContentSizeChange={(_width, height) => {
        meanRowHeightRef.current = height / jobs.length;
      }}
      style={[styles.frame, {maxHeight: visibleRowCount * sizes.row}]}>
      <View role="list" style={styles.rows}>
        {jobs.map(job => (
          <PrintJobRow key={job.id} job={job} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
  },
  // Hides the last row's divider under the frame's border.
  rows: {marginBottom: -1},
});

import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {JSX} from 'react';
import type {Statement} from '../../api/generated';
import {useLayout} from '../../hooks/useLayout';
import type {SectionNavigation} from '../../navigation/types';
import {usePaperPadding} from '../documents/usePaperPadding';
import {MovementRow, StatementClosing, StatementOpening} from './StatementRows';

/** The statement as a virtualized list, whose movements open Record Detail. */
export function StatementList({
  statement,
}: {
  statement: Statement;
}): JSX.Element {
  const navigation = useNavigation<SectionNavigation>();
  const {isPhone} = useLayout();
  const paperPadding = usePaperPadding();
  return (
    <FlashList
      data={statement.movements}
      keyExtractor={({record}) => record.id}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={paperPadding}
      ListHeaderComponent={
        <StatementOpening statement={statement} isNarrow={isPhone} />
      }
      ListFooterComponent={<StatementClosing statement={statement} />}
      renderItem={({item}) => (
        <MovementRow
          movement={item}
          isNarrow={isPhone}
          onPress={() =>
            navigation.push('RecordDetail', {recordId: item.record.id})
          }
        />
      )}
    />
  );
}

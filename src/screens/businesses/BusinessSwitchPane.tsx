import {useIsFocused} from '@react-navigation/native';
import type {JSX} from 'react';
import {ScrollColumn} from '../../components/ScrollColumn';
import {useBusinessServices} from '../../hooks/useServices';
import {BusinessList} from './BusinessList';

export function BusinessSwitchPane({
  onCurrentPress,
}: {
  onCurrentPress?(): void;
}): JSX.Element {
  const {userId} = useBusinessServices().scope;
  const isFocused = useIsFocused();
  return (
    <ScrollColumn>
      <BusinessList
        userId={userId}
        isVisible={isFocused}
        onCurrentPress={onCurrentPress}
      />
    </ScrollColumn>
  );
}

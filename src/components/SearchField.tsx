import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from './Button';
import {TextInput, type TextInputProps} from './TextInput';

interface SearchFieldProps extends TextInputProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): JSX.Element {
  const {t} = useTranslation();
  return (
    <TextInput
      role="searchbox"
      aria-label={props.placeholder}
      icon="magnify"
      autoCapitalize="none"
      returnKeyType="search"
      accessory={
        props.value !== '' && (
          <Button
            label={t('common.clearSearch')}
            icon="close"
            isIconOnly
            variant="muted"
            onPress={() => props.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Overlaps the frame's border, so that the field keeps its height.
  clearButton: {marginVertical: -1},
});

import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {TextField} from '../../components/TextField';
import type {TextFieldState} from '../../hooks/useTextField';

interface ReasonFieldProps {
  field: TextFieldState;
  /** Common reasons that fill the field in one tap. */
  suggestions: string[];
  isLocked: boolean;
}

export function ReasonField({
  field,
  suggestions,
  isLocked,
}: ReasonFieldProps): JSX.Element {
  const {t} = useTranslation();
  return (
    <View style={styles.field}>
      <TextField
        label={t('terms.reason')}
        editable={!isLocked}
        {...field.inputProps}
      />
      <View style={styles.suggestions}>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={field.value === suggestion}
            disabled={isLocked}
            onPress={() => field.inputProps.onChangeText(suggestion)}
            style={styles.suggestion}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  suggestion: {flexGrow: 1, paddingHorizontal: 6},
});

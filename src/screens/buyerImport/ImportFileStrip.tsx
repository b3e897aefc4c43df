import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Strip} from '../../components/Strip';
import {Text} from '../../components/Text';

interface ImportFileStripProps {
  fileName: string;
  caption: string;
  onChangePress(): void;
}

export function ImportFileStrip({
  fileName,
  caption,
  onChangePress,
}: ImportFileStripProps): JSX.Element {
  const {t} = useTranslation();
  return (
    <Strip>
      <Icon name="file-table-outline" size={28} color="brand" />
      <View style={styles.lines}>
        <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
      <Button label={t('buyerImport.changeFile')} onPress={onChangePress} />
    </Strip>
  );
}

const styles = StyleSheet.create({
  lines: {flex: 1},
});

import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {ScrollColumn} from '../../components/ScrollColumn';
import {SplitView} from '../../components/SplitView';
import {Strip} from '../../components/Strip';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {sizes} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import {useBusinessServices} from '../../hooks/useServices';
import type {SectionScreenProps} from '../../navigation/types';
import {BusinessScreen} from '../common/BusinessScreen';
import {AccountSection} from './AccountSection';
import {SettingsMenu} from './SettingsMenu';
import {SETTINGS_PANES, type SettingsPaneName} from './settingsPanes';

export function SettingsScreen({
  navigation,
}: SectionScreenProps<'Settings'>): JSX.Element {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const {userId} = useBusinessServices().scope;
  const [paneName, setPaneName] = useState<SettingsPaneName>('PrinterSettings');
  const {titleKey, Pane} = SETTINGS_PANES[paneName];
  const sideList = (
    <ScrollView contentContainerStyle={styles.sideList}>
      <View>
        <SettingsMenu selectedName={paneName} onSelect={setPaneName} />
      </View>
      <View>
        <AccountSection userId={userId} />
      </View>
    </ScrollView>
  );
  const fullList = (
    <View style={styles.fullList}>
      <ScrollColumn>
        <Card>
          <SettingsMenu onSelect={name => navigation.navigate(name)} />
        </Card>
        <Card>
          <AccountSection userId={userId} />
        </Card>
      </ScrollColumn>
    </View>
  );
  return (
    <BusinessScreen title={t('common.sections.settings')}>
      <SplitView
        list={isLandscape ? sideList : fullList}
        detail={
          <>
            <Strip style={styles.paneHeader}>
              <Text role="heading" variant="title">
                {t(titleKey)}
              </Text>
            </Strip>
            <Pane />
          </>
        }
      />
    </BusinessScreen>
  );
}

const styles = StyleSheet.create({
  sideList: {flexGrow: 1, justifyContent: 'space-between'},
  fullList: {flex: 1, backgroundColor: colors.background},
  paneHeader: {minHeight: sizes.row},
});

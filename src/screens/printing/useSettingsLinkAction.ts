import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../components/Button';
import {useAppServices} from '../../hooks/useServices';
import type {SectionNavigation} from '../../navigation/types';
import type {PrintErrorCode} from '../../types/printing';
import type {DisplayStatus} from './statusAppearances';

type Cause = PrintErrorCode | DisplayStatus | null | undefined;

const PERMISSION_CAUSES: Cause[] = ['bluetooth_denied', 'local_network_denied'];
const SETUP_CAUSES: Cause[] = ['no_printer', 'unreachable', 'unsupported'];

/** Returns the link to the system settings if `cause` is a denied permission. */
export function useSystemSettingsAction(cause: Cause): ButtonProps | undefined {
  const {t} = useTranslation();
  const {device} = useAppServices().dependencies;
  if (!PERMISSION_CAUSES.includes(cause)) {
    return undefined;
  }
  return {
    label: t('printing.openSystemSettings'),
    onPress: () => device.openSystemSettings(),
  };
}

/** Returns the link to the settings in which the user can remove `cause`, if there are any. */
export function useSettingsLinkAction(
  cause: Cause,
  onBeforeNavigate?: () => void,
): ButtonProps | undefined {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const systemSettingsAction = useSystemSettingsAction(cause);
  if (!SETUP_CAUSES.includes(cause)) {
    return systemSettingsAction;
  }
  return {
    label: t('printing.title'),
    onPress() {
      onBeforeNavigate?.();
      navigation.navigate('PrinterSettings');
    },
  };
}

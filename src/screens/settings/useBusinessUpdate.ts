import {useTranslation} from 'react-i18next';
import type {BusinessUpdate} from '../../api/generated';
import {showToast} from '../../components/Toast';
import {useOnlineWrite, type OnlineWrite} from '../../hooks/useOnlineWrite';
import {useBusinessServices} from '../../hooks/useServices';

export function useBusinessUpdate(
  onSaved: () => void,
): OnlineWrite<BusinessUpdate> {
  const {t} = useTranslation();
  const {businessId} = useBusinessServices().scope;
  return useOnlineWrite({
    send: (api, body: BusinessUpdate) =>
      api.updateBusiness({path: {businessId}, body}),
    onSuccess() {
      showToast(t('settings.business.saved'));
      onSaved();
    },
  });
}

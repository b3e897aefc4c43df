import type {BusinessUpdate} from '../../api/generated';
import {showToast} from '../../components/Toast';
import {useOnlineWrite, type OnlineWrite} from '../../hooks/useOnlineWrite';
import {useBusinessServices} from '../../hooks/useServices';

export function useBusinessUpdate(
  savedMessage: string,
  onSaved: () => void,
): OnlineWrite<BusinessUpdate> {
  const {businessId} = useBusinessServices().scope;
  return useOnlineWrite({
    send: (api, body: BusinessUpdate) =>
      api.updateBusiness({path: {businessId}, body}),
    onSuccess() {
      showToast(savedMessage);
      onSaved();
    },
  });
}

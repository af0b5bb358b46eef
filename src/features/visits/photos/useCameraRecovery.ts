import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToast } from '@/components';
import { i18n } from '@/i18n';
import { useMemberContext } from '@/session/hooks';

import { recoverPendingPhotos } from './cameraRecovery';

/** At launch, reopens the Visit Form whose camera outlived the app, with the photo in it. */
export function useCameraRecovery(): void {
  const context = useMemberContext();
  const navigation = useNavigation();
  const showToast = useToast();

  useEffect(() => {
    recoverPendingPhotos(context).then(
      (params) => params && navigation.navigate('VisitForm', params),
      (error: unknown) => {
        console.error('recoverPendingPhotos failed', error);
        showToast(i18n.t('visits.photos.addFailed'), 'danger');
      },
    );
  }, [context, navigation, showToast]);
}

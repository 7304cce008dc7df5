import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { hasLocation } from '../database/locationRepository';
import { parseLocationLink } from '../domain/locationLink';
import { showToast } from '../store/toastStore';
import { useAppContext } from './useAppContext';
import { useAsyncAction } from './useAsyncAction';

/** Returns a function that opens the location of a label, given the ID from `parseLocationLink`. */
export function useOpenLocationLink(): (locationId: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lookup = useAsyncAction(({ database }, locationId: string) => hasLocation(database, locationId));
  return (locationId) =>
    lookup.run(locationId, (isKnown) => {
      if (isKnown) navigation.navigate('LocationDetail', { locationId });
      else showToast({ message: t('locations.unknownLabel'), tone: 'error' });
    });
}

/** Handles the link that launched the app, and each link that arrives while it runs. Mount it once. */
export function useLocationDeepLinks(): void {
  const { links, telemetry } = useAppContext();
  const openLocationLink = useOpenLocationLink();
  const handleUrl = useEffectEvent((url: string | null) => {
    const locationId = parseLocationLink(url ?? '');
    if (locationId) openLocationLink(locationId);
  });

  useEffect(() => {
    links.getInitialUrl().then(
      (url) => handleUrl(url),
      (error) => telemetry.captureError(error),
    );
    return links.subscribeToUrls((url) => handleUrl(url));
  }, [links, telemetry]);
}

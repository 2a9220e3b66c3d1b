import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { setPageTitle } from '../services/device/page';

/** Names the browser's tab. A screen's `title` option would too, but draws the navigator again. */
export function usePageTitle(title: string): void {
  const appName = useTranslation().t('common.appName');
  useFocusEffect(
    useCallback(
      () => setPageTitle(title === appName ? title : `${title} · ${appName}`),
      [title, appName],
    ),
  );
}

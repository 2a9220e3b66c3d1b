import { Alert } from 'react-native';
import { i18n } from '../../services/i18n';
import type { Question } from './question';

/** Asks a yes-or-no question in the system's own dialog. */
export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        {
          text: cancelLabel ?? i18n.t('common.cancel'),
          style: 'cancel',
          onPress: () => resolve(false),
        },
        {
          text: confirmLabel,
          style: destructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function ConfirmHost(): null {
  return null;
}

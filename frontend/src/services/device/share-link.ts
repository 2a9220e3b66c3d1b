import { Platform, Share } from 'react-native';

export type Shared = 'shared' | 'copied' | 'refused';

export async function shareLink(title: string, url: string): Promise<Shared> {
  // Android's share sheet takes no address apart from the message.
  await Share.share(
    Platform.OS === 'ios' ? { url } : { title, message: `${title}\n${url}` },
    { subject: title },
  );
  return 'shared';
}

import { copyText } from './clipboard';
import type { Shared } from './share-link';

/** Many desktop browsers have no share sheet, and all have a clipboard. */
export async function shareLink(_title: string, url: string): Promise<Shared> {
  return (await copyText(url)) ? 'copied' : 'refused';
}

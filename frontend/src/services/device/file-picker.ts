import { getDocumentAsync } from 'expo-document-picker';
import type { PickedPhoto } from './photo-library';

export interface NamedFile extends PickedPhoto {
  name: string;
}

/** Any type is offered: mail apps save Wallet files under several, and the server goes by content. */
export async function pickDocuments(multiple = true): Promise<NamedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size, file }) => {
    const described = {
      uri,
      name,
      type: mimeType ?? 'application/octet-stream',
    };
    return {
      file: file ?? (described as unknown as Blob),
      bytes: size ?? 0,
      name,
    };
  });
}

/** Null when the person closes the picker. */
export async function pickDocument(): Promise<NamedFile | null> {
  return (await pickDocuments(false))[0] ?? null;
}

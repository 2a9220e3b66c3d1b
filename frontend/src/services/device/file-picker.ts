import { getDocumentAsync } from 'expo-document-picker';
import type { PickedPhoto } from './photo-library';

/** A PDF or a picture from the device's files; null when the person closes the picker. */
export async function pickDocument(): Promise<PickedPhoto | null> {
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', 'image/*'],
    base64: false,
  });
  if (!assets) return null;
  const [{ uri, name, mimeType, size, file }] = assets;
  const described = { uri, name, type: mimeType ?? 'application/octet-stream' };
  return { file: file ?? (described as unknown as Blob), bytes: size ?? 0 };
}

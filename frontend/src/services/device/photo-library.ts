import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

export interface PickedPhoto {
  /** Ready to append to a `FormData`. */
  file: Blob;
  bytes: number;
}

/** Null when the person closes the picker. The system picker needs no permission. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // These two make the picker hand over a HEIC photo as JPEG.
    quality: 0.9,
    preferredAssetRepresentationMode:
      UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  if (!assets) return null;
  const [{ uri, fileName, mimeType, fileSize, file }] = assets;
  // A browser gives a File; React Native's FormData streams from a description of one.
  const described = {
    uri,
    name: fileName ?? 'photo.jpg',
    type: mimeType ?? 'image/jpeg',
  };
  return { file: file ?? (described as unknown as Blob), bytes: fileSize ?? 0 };
}

import type * as ExpoDocumentPicker from 'expo-document-picker';
import type * as ExpoFileSystem from 'expo-file-system';
import type * as ExpoSharing from 'expo-sharing';
import type { PlatformOSType } from 'react-native';

export interface TextFile {
  name: string;
  text: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy, if there is one. The user's own file stays. */
  deleteCopy(): void;
}

/** A file that is written in parts, so that its text is never in memory at once. */
export interface OutgoingFile {
  appendText(text: string): void;
  /** Opens the share sheet. The file stays in the cache, because the receiver may read it later. */
  openShareSheet(): Promise<void>;
}

export interface Files {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Creates an empty file in the cache, replacing one of that name. */
  createCsvFile(name: string): OutgoingFile;
  deleteSharedFiles(): void;
}

const SHARED_DIRECTORY_NAME = 'shared-files';

export function createFiles(
  documentPicker: typeof ExpoDocumentPicker,
  { Directory, File, Paths }: typeof ExpoFileSystem,
  sharing: typeof ExpoSharing,
  os: PlatformOSType,
): Files {
  const sharedDirectory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);

  function deleteSharedFiles(): void {
    if (sharedDirectory.exists) sharedDirectory.delete();
  }

  // The previous run may have ended while a shared file was in the cache.
  deleteSharedFiles();

  return {
    async pickFile() {
      // Every type is offered, because Android's providers disagree on the MIME type of a CSV file.
      const { assets } = await documentPicker.getDocumentAsync({ copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        sizeBytes: asset.size ?? file.size,
        readText: () => file.text(),
        readBytes: () => file.bytes(),
        deleteCopy() {
          // iOS always hands over a copy, and Android the original.
          if (os === 'ios' && file.exists) file.delete();
        },
      };
    },
    createCsvFile(name) {
      const file = new File(sharedDirectory, name);
      file.create({ intermediates: true, overwrite: true });
      return {
        appendText: (text) => file.write(text, { append: true }),
        openShareSheet: () =>
          sharing.shareAsync(file.uri, {
            mimeType: 'text/csv',
            UTI: 'public.comma-separated-values-text',
          }),
      };
    },
    deleteSharedFiles,
  };
}

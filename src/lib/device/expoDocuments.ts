import {getDocumentAsync} from 'expo-document-picker';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';
import type {Documents} from './documents';

export const expoDocuments: Documents = {
  async pickDocument() {
    // There is no type filter, because Android's providers disagree on the type of ZIP and JSON.
    const {assets} = await getDocumentAsync({
      // Android's picker would copy on the main thread, which freezes the app for a large archive.
      copyToCacheDirectory: Platform.OS === 'ios',
      base64: false,
    });
    const asset = assets?.[0];
    return asset ? {uri: asset.uri, name: asset.name, byteCount: asset.size ?? 0} : null;
  },
  shareDocument: ({uri, name, mimeType}) => shareAsync(uri, {mimeType, dialogTitle: name}),
};

import type { StudentDocument } from '@kursiva/core/contract/documents';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Image, Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

const PDF = 'application/pdf';
const GRANT_READ_URI_PERMISSION = 1;

/** Android's web view draws no PDF, and neither do some phones' browsers. */
export function canFrame(type: StudentDocument['type']): boolean {
  if (type !== PDF) return true;
  return Platform.OS === 'web' ? navigator.pdfViewerEnabled : Platform.OS === 'ios';
}

/** Opens a temporary copy in a browser tab, or lends a PDF to Android's reader. False if it has none. */
export async function openOutside(uri: string): Promise<boolean> {
  if (Platform.OS === 'web') {
    window.open(uri);
    return true;
  }
  const intent = { data: new File(uri).contentUri, type: PDF, flags: GRANT_READ_URI_PERMISSION };
  return startActivityAsync('android.intent.action.VIEW', intent).then(
    () => true,
    () => false,
  );
}

interface DocumentFrameProps extends Pick<StudentDocument, 'name' | 'type'> {
  uri: string;
}

export function DocumentFrame({ uri, name, type }: DocumentFrameProps) {
  if (Platform.OS === 'web') {
    return type === PDF ? (
      <iframe title={name} src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
    ) : (
      <Image aria-label={name} source={{ uri }} resizeMode="contain" style={styles.fill} />
    );
  }
  // A web view zooms under two fingers and, unlike an image view, keeps nothing in a cache.
  return (
    <WebView
      aria-label={name}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowingReadAccessToURL={uri}
      javaScriptEnabled={false}
      cacheEnabled={false}
      incognito
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

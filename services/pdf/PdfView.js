import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { useViewerUri } from './useViewerUri';

// iOS's normal rate. The native default is 0, and Android rejects the string 'normal'.
const DECELERATION_RATE = 0.998;

const drawScript = (base64) => `
  showPdf(${JSON.stringify(base64)})
    .then(() => 'drawn', () => 'failed')
    .then((outcome) => window.ReactNativeWebView.postMessage(outcome));
  true;`;

/** Fills its parent with one PDF. Android's WebView can't show one, so pdf.js draws it. */
export default function PdfView({ base64, label, onDrawn, onError }) {
  const webView = useRef(null);
  const uri = useViewerUri(onError);
  if (!uri) return null;
  return (
    <WebView
      ref={webView}
      accessibilityLabel={label}
      source={{ uri }}
      originWhitelist={['file://']}
      allowFileAccess
      decelerationRate={DECELERATION_RATE}
      onLoad={() => webView.current.injectJavaScript(drawScript(base64))}
      onMessage={({ nativeEvent }) => (nativeEvent.data === 'drawn' ? onDrawn() : onError())}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({
  clear: { backgroundColor: 'transparent' },
});

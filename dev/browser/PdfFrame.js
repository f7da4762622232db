import { useViewerUri } from '../../services/pdf/useViewerUri';

/** The same page that the phone's WebView loads, in a frame. */
export default function PdfFrame({ base64, label, onDrawn, onError }) {
  const uri = useViewerUri(onError);
  const draw = async (frame) => frame.contentWindow.showPdf(base64);
  if (!uri) return null;
  return (
    <iframe
      title={label}
      src={uri}
      onLoad={({ target }) => draw(target).then(onDrawn, onError)}
      style={{ flex: 1, minHeight: 0, border: 0, colorScheme: 'light' }}
    />
  );
}

import { fireEventAsync, screen } from '@testing-library/react-native';
import { useAssets } from 'expo-asset';
import PdfPages from '../../components/PdfPages';
import PdfView from '../../services/pdf/PdfView';
import { renderWithFakes } from './support/renderWithFakes';

const VIEWER = 'file:///cache/viewer.html';
const PDF = 'JVBERi0=';
const mockInject = jest.fn();

// Metro writes this page, so a fresh clone doesn't have it yet.
jest.mock('../../services/pdf/viewer.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({ ...jest.requireActual('expo-asset'), useAssets: jest.fn() }));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInject }));
    return <View testID="web-view" {...props} />;
  }
  return { WebView };
});

const webView = () => screen.getByTestId('web-view');
const open = () =>
  renderWithFakes(<PdfPages base64={PDF} label="Invoice" />, { services: { PdfView } });

/** Runs the injected script as a page with this `showPdf` would, and delivers what it posts. */
async function loadPageWith(showPdf) {
  await fireEventAsync(webView(), 'load');
  const script = new Function('showPdf', 'window', mockInject.mock.lastCall[0]);
  const data = await new Promise((postMessage) =>
    script(showPdf, { ReactNativeWebView: { postMessage } }),
  );
  await fireEventAsync(webView(), 'message', { nativeEvent: { data } });
}

beforeEach(() => useAssets.mockReturnValue([[{ localUri: VIEWER }]]));

test('the bundled page is given the PDF, under a skeleton until it has drawn', async () => {
  const showPdf = jest.fn(async () => {});
  await open();
  expect(webView().props).toMatchObject({ source: { uri: VIEWER }, allowFileAccess: true });
  expect(screen.getByLabelText('Loading')).toBeTruthy();

  await loadPageWith(showPdf);
  expect(showPdf).toHaveBeenCalledWith(PDF);
  expect(screen.getByText('Tap the page to zoom')).toBeTruthy();
});

test('a PDF that will not draw says so, and can be tried again', async () => {
  await open();
  await loadPageWith(() => Promise.reject(new Error('Invalid PDF structure')));
  expect(screen.getByText("We couldn't show it here")).toBeTruthy();

  await fireEventAsync.press(screen.getByText('Try again'));
  await loadPageWith(async () => {});
  expect(screen.getByText('Tap the page to zoom')).toBeTruthy();
});

test('a page that could not be unpacked says so too', async () => {
  useAssets.mockReturnValue([undefined, new Error('No space left on device')]);
  await open();
  expect(screen.getByText("We couldn't show it here")).toBeTruthy();
});

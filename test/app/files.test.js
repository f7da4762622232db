import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import FileButtons from '../../components/FileButtons';
import { files } from '../../services/files';
import { renderWithFakes } from './support/renderWithFakes';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { name: 'invoice.pdf', mimeType: 'application/pdf', base64: btoa('%PDF-1.5') };
const CSV = { name: 'sales.csv', mimeType: 'text/csv', text: 'હેતલ,₹995' };

const pick = jest.spyOn(Directory, 'pickDirectoryAsync');

function pickedFolder(name) {
  const folder = new Directory(Paths.document, name);
  folder.create({ intermediates: true });
  pick.mockResolvedValue(folder);
  return folder;
}

async function press(label, file) {
  await renderWithFakes(<FileButtons getFile={async () => file} />, { services: { files } });
  await fireEventAsync.press(screen.getByText(label));
}

test('Download writes the decoded bytes into the picked folder', async () => {
  const folder = pickedFolder('Claims');
  await press('Download', PDF);
  expect(await screen.findByText('Saved invoice.pdf')).toBeTruthy();
  expect(await new File(folder, 'invoice.pdf').text()).toBe('%PDF-1.5');
});

if (Platform.OS === 'ios') {
  test('a second copy in one folder is numbered', async () => {
    const folder = pickedFolder('Twice');
    await files.download(PDF);
    await files.download(PDF);
    expect(await new File(folder, 'invoice (1).pdf').text()).toBe('%PDF-1.5');
  });
}

test('closing the picker is not a failure', async () => {
  const code = Platform.select({
    ios: 'ERR_FILE_PICKING_CANCELLED',
    android: 'ERR_PICKER_CANCELLED',
  });
  pick.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));
  expect(await files.download(PDF)).toBe(false);
});

test('a folder that refuses the file is named as the cause', async () => {
  jest.spyOn(pickedFolder('Locked'), 'createFile').mockImplementation(() => {
    throw new Error('Missing permission');
  });
  await press('Download', PDF);
  expect(await screen.findByText(/Try another folder/)).toBeTruthy();
});

test('Share hands the system a local copy under its own name', async () => {
  await press('Share', CSV);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri, mimeType]).toEqual([new File(Paths.cache, 'sales.csv').uri, 'text/csv']);
  expect(await new File(uri).text()).toBe(CSV.text);
});

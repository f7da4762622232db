import { limit, orderBy, where } from 'firebase/firestore';
import { ownedBy } from './client';

export const privacyApi = ({ call, readOne, watchAll }) => ({
  watchLatestExport: (uid) =>
    watchAll(
      'dataRequests',
      ownedBy(uid),
      where('kind', '==', 'export'),
      orderBy('createdAt', 'desc'),
      limit(1),
    ),
  requestExport: ({ requestId }) => call('requestExport', { requestId }),
  /** The file is a chain of documents, each naming the next. */
  async readExport(fileUrl) {
    let text = '';
    for (let url = fileUrl; url;) {
      const part = await readOne(...url.split('/'));
      text += part.text;
      url = part.nextUrl;
    }
    return text;
  },
  previewDeletion: () => call('previewDeletion'),
  requestDeletion: () => call('requestDeletion'),
  keepAccount: () => call('keepAccount'),
});

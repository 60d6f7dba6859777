import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../sharing';

export const phoneSharing: SharingService = {
  async shareLink({ title, message, url }) {
    // Android ignores the `url` field, so the URL is part of `message`.
    await Share.share({ title, message: `${message}\n${url}` }, { subject: title });
  },
  async sharePdf({ fileName, bytes }) {
    // The receiving app may read the file after the sheet closes, so the system evicts it, not us.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};

import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { describe, expect, it, vi } from 'vitest';

import { phoneSharing } from './phoneSharing';

const bytesByUri = vi.hoisted(() => new Map<string, Uint8Array>());

vi.mock('react-native', () => ({ Share: { share: vi.fn() } }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    create({ overwrite = false }) {
      if (bytesByUri.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
    }
    write(bytes: Uint8Array) {
      bytesByUri.set(this.uri, bytes);
    }
  },
}));

describe('phoneSharing', () => {
  it('puts a link in the message, which both platforms send', async () => {
    await phoneSharing.shareLink({
      title: 'Tiles',
      message: 'Listen',
      url: 'https://example.com/e/1',
    });
    expect(vi.mocked(Share.share).mock.lastCall?.[0]).toEqual({
      title: 'Tiles',
      message: 'Listen\nhttps://example.com/e/1',
    });
  });

  it('shares a PDF as a local file with its type', async () => {
    await phoneSharing.sharePdf({ fileName: 'poster.pdf', bytes: Uint8Array.of(1) });
    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/poster.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('replaces an earlier PDF of the same name', async () => {
    await phoneSharing.sharePdf({ fileName: 'labels.pdf', bytes: Uint8Array.of(1) });
    await phoneSharing.sharePdf({ fileName: 'labels.pdf', bytes: Uint8Array.of(2) });
    expect(bytesByUri.get('file:///cache/labels.pdf')).toEqual(Uint8Array.of(2));
  });
});

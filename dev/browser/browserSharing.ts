import { showToast } from '@/design-system';
import type { SharingService } from '@/services/sharing';

/** A desktop browser has no share sheet, so a link is copied and a PDF is downloaded. */
export const browserSharing: SharingService = {
  async shareLink({ url }) {
    await navigator.clipboard.writeText(url);
    showToast('Link copied');
  },
  async sharePdf({ fileName, bytes }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
    anchor.download = fileName;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  },
};

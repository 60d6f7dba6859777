export type SharedLink = { title: string; message: string; url: string };
export type SharedPdf = { fileName: string; bytes: Uint8Array<ArrayBuffer> };

/** The system's share sheet. Both methods also resolve when the user dismisses it. */
export type SharingService = {
  shareLink: (link: SharedLink) => Promise<void>;
  sharePdf: (pdf: SharedPdf) => Promise<void>;
};

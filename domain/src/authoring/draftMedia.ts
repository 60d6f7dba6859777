import type { DraftContent, DraftStopContent } from '../api/drafts';

export type CaptionedPhoto = { reference: string; caption: string };
type PhotoFields = Pick<DraftStopContent, 'photoUrls' | 'photoCaptions'>;

export function listCaptionedPhotos({ photoUrls, photoCaptions }: PhotoFields): CaptionedPhoto[] {
  return photoUrls.map((reference, index) => ({ reference, caption: photoCaptions[index] ?? '' }));
}

export function toPhotoFields(photos: readonly CaptionedPhoto[]): PhotoFields {
  return {
    photoUrls: photos.map((photo) => photo.reference),
    photoCaptions: photos.map((photo) => photo.caption),
  };
}

/** The values of the cover, audio and photo fields of `content`, in editor order. */
export function listDraftMedia({ coverUrl, stops }: DraftContent): string[] {
  const references = [coverUrl, ...stops.flatMap((stop) => [stop.audioUrl, ...stop.photoUrls])];
  return references.filter((reference) => reference !== null);
}

/** Replaces each media reference. A photo that maps to null is removed with its caption. */
export function mapDraftMedia(
  content: DraftContent,
  mapReference: (reference: string) => string | null,
): DraftContent {
  function mapStop(stop: DraftStopContent): DraftStopContent {
    const photos = listCaptionedPhotos(stop).flatMap((photo) => {
      const reference = mapReference(photo.reference);
      return reference === null ? [] : [{ ...photo, reference }];
    });
    return {
      ...stop,
      ...toPhotoFields(photos),
      audioUrl: stop.audioUrl && mapReference(stop.audioUrl),
    };
  }
  return {
    ...content,
    coverUrl: content.coverUrl && mapReference(content.coverUrl),
    stops: content.stops.map(mapStop),
  };
}

import { strFromU8 } from 'fflate';

import type { IdCard } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import type { PhotoService } from '../../services/interfaces';
import { useSharePdf } from '../../shared/documents/useSharePdf';
import { buildIdCardsHtml } from './idCardPdf';

/** The print view on iOS loads no local file, so a document carries its photos in base64. */
async function readCardPhotos(photos: PhotoService, cards: readonly IdCard[]) {
  const photosByStudentId = new Map<string, string>();
  for (const { student } of cards) {
    const jpegBytes = student.photoPath && (await photos.readPhoto(student.photoPath));
    if (jpegBytes) photosByStudentId.set(student.id, btoa(strFromU8(jpegBytes, true)));
  }
  return photosByStudentId;
}

export function useShareIdCards() {
  const { photos } = useServices();
  const { view } = useLibrary();
  const { sharePdf, error } = useSharePdf();

  function shareIdCards(cards: readonly IdCard[], fileName: string) {
    return sharePdf(async () => ({
      fileName,
      html: buildIdCardsHtml(view, cards, await readCardPhotos(photos, cards)),
    }));
  }

  return { shareIdCards, error };
}

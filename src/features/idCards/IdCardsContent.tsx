import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';

import { Banner, Button, SheetContent, Text } from '../../components';
import { listIdCards, type StudentSummary } from '../../domain';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { CARDS_PER_PAGE } from './idCardPdf';
import { useShareIdCards } from './useShareIdCards';

/** A PDF holds its photos in memory several times over, about 70 KB each. */
const CARDS_PER_FILE = 15 * CARDS_PER_PAGE;

interface IdCardsContentProps {
  summaries: readonly StudentSummary[];
  /** The choice of students. */
  children?: ReactNode;
}

/** The content of the ID card sheet, for one student or for many. */
export function IdCardsContent({ summaries, children }: IdCardsContentProps) {
  const { photos } = useServices();
  const { library } = useLibrary();
  const cards = useLibraryQuery(listIdCards, summaries);
  const { shareIdCards, error } = useShareIdCards();
  const onlyStudent = cards.length === 1 ? cards[0]?.student : undefined;
  const missingPhotoCount = cards.filter(
    ({ student: { photoPath } }) => !photoPath || !photos.getPhotoUri(photoPath),
  ).length;
  const fileName = onlyStudent
    ? t('studentDetails:card.fileName', { name: onlyStudent.name })
    : t('studentDetails:card.listFileName', { name: library.name });
  const fileCount = Math.ceil(cards.length / CARDS_PER_FILE);

  function renderPartButton(_value: unknown, fileIndex: number) {
    const offset = fileIndex * CARDS_PER_FILE;
    const partCards = cards.slice(offset, offset + CARDS_PER_FILE);
    return (
      <Button
        key={fileIndex}
        variant="outline"
        icon={Share2}
        label={t('studentDetails:card.sharePart', {
          first: offset + 1,
          last: offset + partCards.length,
        })}
        onPress={() => shareIdCards(partCards, `${fileIndex + 1} ${fileName}`)}
      />
    );
  }

  return (
    <SheetContent
      title={t(onlyStudent ? 'studentDetails:card.title' : 'studentDetails:menu.idCards')}
      subtitle={onlyStudent?.name ?? t('common:studentCount', { count: cards.length })}
      error={error}
      footer={
        fileCount === 1 && (
          <Button
            variant="accent"
            icon={Share2}
            label={t('studentDetails:card.share')}
            onPress={() => shareIdCards(cards, fileName)}
          />
        )
      }
    >
      {children}
      <Text tone="secondary">
        {cards.length === 0
          ? t('studentDetails:card.nobody')
          : t('studentDetails:card.pages', { count: Math.ceil(cards.length / CARDS_PER_PAGE) })}
      </Text>
      {missingPhotoCount > 0 && (
        <Banner message={t('studentDetails:card.noPhoto', { count: missingPhotoCount })} />
      )}
      {fileCount > 1 && Array.from({ length: fileCount }, renderPartButton)}
    </SheetContent>
  );
}

import { useDeferredValue } from 'react';

import { Screen } from '@/components/shared';
import { useStoredRows } from '@/hooks/useStoredRows';
import { listAttempts } from '@/services/database/attempts';
import { listNotePreviews } from '@/services/database/notes';

import { AppearanceSection } from './me/AppearanceSection';
import { ProSection } from './me/ProSection';
import { FavouritesSection, HistorySection, NotesSection } from './me/SavedSections';

export function MeScreen() {
  const notes = useStoredRows(listNotePreviews);
  const attempts = useStoredRows(listAttempts);
  // What lies below the lists waits for them, so it neither delays them nor jumps under a thumb.
  const listsShown = useDeferredValue(notes.isSettled && attempts.isSettled);
  return (
    <Screen tab title="Me">
      <FavouritesSection />
      <NotesSection {...notes} />
      <HistorySection {...attempts} />
      {listsShown && <ProSection />}
      {listsShown && <AppearanceSection />}
    </Screen>
  );
}

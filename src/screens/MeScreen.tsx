import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue } from 'react';

import { Awaited, Screen } from '@/components/shared';
import { useStore } from '@/store';

import { AppearanceSection } from './me/AppearanceSection';
import { ProSection } from './me/ProSection';
import { FavouritesSection, HistorySection, NotesSection } from './me/SavedSections';

function NotesAndHistory() {
  const value = useStore((state) => state.savedRows);
  const failed = useStore((state) => state.savedRowsFailed);
  const reload = useStore((state) => state.readSavedRows);
  useFocusEffect(useCallback(() => void reload(), [reload]));
  return (
    <Awaited loading={{ value, failed, reload }}>
      {({ notes, attempts }) => (
        <>
          <NotesSection notes={notes} />
          <HistorySection attempts={attempts} />
        </>
      )}
    </Awaited>
  );
}

export function MeScreen() {
  const isRead = useStore((state) => state.savedRows !== undefined || state.savedRowsFailed);
  // What lies below the lists follows them, so it neither delays them nor jumps under a thumb.
  const listsShown = useDeferredValue(isRead, false);
  return (
    <Screen tab title="Me">
      <FavouritesSection />
      <NotesAndHistory />
      {listsShown && <ProSection />}
      {listsShown && <AppearanceSection />}
    </Screen>
  );
}

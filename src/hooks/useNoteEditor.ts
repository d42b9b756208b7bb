import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { saveNote } from '@/services/database/notes';
import { countCharacters } from '@/services/text/countCharacters';
import { NOTE_LIMIT } from '@/types/saved';

type NoteStatus = 'unchanged' | 'saving' | 'saved' | 'too long' | 'failed';

/** Writes every change at once, so leaving, backgrounding or being killed has nothing to lose. */
export function useNoteEditor(topicId: string, topicTitle: string, initialText: string) {
  const [text, setText] = useState(initialText);
  const [status, setStatus] = useState<NoteStatus>('unchanged');
  const lastChange = useRef(0);

  const store = async (next: string): Promise<boolean> => {
    const turn = ++lastChange.current;
    const saved = await saveNote(topicId, topicTitle, next).then(
      () => true,
      () => false
    );
    if (turn === lastChange.current) setStatus(saved ? 'saved' : 'failed');
    return saved;
  };

  const change = (next: string) => {
    setText(next);
    if (countCharacters(next) > NOTE_LIMIT) {
      lastChange.current++;
      setStatus('too long');
    } else {
      setStatus((before) => (before === 'failed' ? before : 'saving'));
      void store(next);
    }
  };

  const retry = () => change(text);
  useEffect(() => {
    if (status !== 'failed') return;
    const subscription = AppState.addEventListener('change', retry);
    return () => subscription.remove();
  });

  return { text, length: countCharacters(text), status, change, retry, remove: () => store('') };
}

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Awaited,
  Button,
  Dialog,
  Field,
  IconButton,
  Screen,
  useColumnStyle,
} from '@/components/shared';
import { useLoaded } from '@/hooks/useLoaded';
import { useNoteEditor } from '@/hooks/useNoteEditor';
import { findListing } from '@/services/content';
import { readNote } from '@/services/database/notes';
import { formatCount } from '@/services/text/formatCount';
import { SPACE } from '@/theme';
import type { RouteProps } from '@/types/routes';
import { NOTE_LIMIT } from '@/types/saved';

import { NotFoundScreen } from './NotFoundScreen';

function Editor({
  topicId,
  title,
  initialText,
}: {
  topicId: string;
  title: string;
  initialText: string;
}) {
  const navigation = useNavigation();
  const column = useColumnStyle();
  const note = useNoteEditor(topicId, title, initialText);
  const [deleting, setDeleting] = useState(false);
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const { status, length } = note;

  // Leaving waits for the last write, and asks if the text on screen could not be stored.
  const unsaved = status === 'saving' || status === 'too long' || status === 'failed';
  usePreventRemove(unsaved, ({ data }) => {
    setExit(data.action);
    if (status === 'failed') note.retry();
  });
  useEffect(() => {
    if (exit && !unsaved) navigation.dispatch(exit);
  }, [exit, unsaved, navigation]);

  const remove = async () => {
    setDeleting(false);
    if (await note.remove()) setExit({ type: 'GO_BACK' });
  };
  const error =
    status === 'too long'
      ? `Not saved: a note holds ${formatCount(NOTE_LIMIT)} characters. Cut ${formatCount(length - NOTE_LIMIT)} to save it.`
      : status === 'failed'
        ? 'Not saved: your device refused the change. Free some space and try again.'
        : null;
  const saved = status === 'saved' && note.text.trim() ? 'Saved' : 'Saves as you type';
  return (
    <Screen
      title={title}
      scroll={false}
      actions={
        !!note.text && (
          <IconButton label="Delete" shape={Trash} tone="wrong" onPress={() => setDeleting(true)} />
        )
      }
      footer={status === 'failed' && <Button label="Try again" onPress={note.retry} />}
    >
      <View style={[column, styles.page]}>
        <Field
          fill
          multiline
          label="Note"
          placeholder="What do you want to remember about this topic?"
          autoFocus={!initialText}
          value={note.text}
          onChangeText={note.change}
          error={error}
          hint={`${formatCount(length)} / ${formatCount(NOTE_LIMIT)}${error ? '' : ` · ${saved}`}`}
        />
      </View>
      <Dialog
        visible={deleting}
        title="Delete this note?"
        message="You cannot get it back."
        onDismiss={() => setDeleting(false)}
        actions={[
          { label: 'Keep note', onPress: () => setDeleting(false) },
          { label: 'Delete note', kind: 'danger', onPress: remove },
        ]}
      />
      <Dialog
        visible={!!exit && !!error}
        title="Leave without saving?"
        message="Your latest changes are not saved, and will be lost."
        onDismiss={() => setExit(null)}
        actions={[
          { label: 'Keep editing', onPress: () => setExit(null) },
          { label: 'Leave', kind: 'danger', onPress: () => exit && navigation.dispatch(exit) },
        ]}
      />
    </Screen>
  );
}

/** Not behind the Pro gate: a note stays the student's after Pro ends or its topic is withdrawn. */
export function NotesScreen({ route: { params } }: RouteProps<'Notes'>) {
  const loading = useLoaded(readNote, params.id);
  if (loading.value === undefined) {
    return (
      <Screen title="Notes">
        <Awaited loading={loading}>{() => null}</Awaited>
      </Screen>
    );
  }
  const title = findListing(params.id)?.title ?? loading.value?.topicTitle;
  if (!title) return <NotFoundScreen />;
  return (
    <Editor
      key={params.id}
      topicId={params.id}
      title={title}
      initialText={loading.value?.text ?? ''}
    />
  );
}

const styles = StyleSheet.create({ page: { flex: 1, paddingVertical: SPACE.sm } });

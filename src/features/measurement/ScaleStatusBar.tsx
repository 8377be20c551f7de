import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import type { Reading } from '@/domain/readings/reading';
import { NoteDialog } from '@/features/notes';
import { useSelectedMember } from '@/hooks/useMembers';
import { getResultReading } from '@/services/scale/frameRecorder';
import { SCREEN_MARGIN } from '@/theme/layout';

import { useStoredReading } from './queries';
import { ReassignDialog } from './ReassignDialog';
import { useRecorder } from './useRecorder';
import { useResultAnnouncement } from './useResultAnnouncement';
import { useScaleNotice } from './useScaleNotice';

/** The state of the scale, or the result of the latest weigh-in with what can be done about it. */
export function ScaleStatusBar(): ReactElement {
  const resultReading = useResultReading();
  const savedReading = resultReading?.needsConfirmation ? null : resultReading;
  const [readingToMove, setReadingToMove] = useState<Reading | null>(null);
  const [readingToAnnotate, setReadingToAnnotate] = useState<Reading | null>(null);
  const notice = useScaleNotice(resultReading, () => setReadingToMove(savedReading));
  useResultAnnouncement();

  return (
    <Row gap={4} style={styles.container}>
      <Column fills>
        <Notice {...notice} />
      </Column>
      {savedReading && (
        <IconButton
          icon={savedReading.note ? 'document-text' : 'create-outline'}
          label={savedReading.note ? 'Edit the note' : 'Add a note'}
          onPress={() => setReadingToAnnotate(savedReading)}
          style={styles.noteButton}
        />
      )}
      {readingToMove && (
        <ReassignDialog
          reading={readingToMove}
          onResolve={() => setReadingToMove(null)}
          onClose={() => setReadingToMove(null)}
        />
      )}
      {readingToAnnotate && (
        <NoteDialog reading={readingToAnnotate} onClose={() => setReadingToAnnotate(null)} />
      )}
    </Row>
  );
}

/** Returns the reading of the latest weigh-in while it exists and is the selected member's. */
function useResultReading(): Reading | null {
  const member = useSelectedMember();
  const reading = useStoredReading(useRecorder(getResultReading));
  return reading?.memberId === member.id ? reading : null;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 6 },
  // The touch target is taller than the notice and must not move the tiles.
  noteButton: { marginVertical: -2 },
});

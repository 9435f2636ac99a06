import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation, type ReaderParams } from '../../../runtime/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useWakeLock } from '../../../runtime/useWakeLock';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import type { DocumentPool } from '../DocumentPool';
import type { ReadingPlan } from '../readingItem';
import { ReaderOverlay } from './ReaderOverlay';
import { useReadingEnvironment } from './useReadingEnvironment';
import { planReading, useReadingSession } from './useReadingSession';

interface ReaderProps {
  documents: DocumentPool;
  isFocused: boolean;
}

function PlanReader({ plan, documents, isFocused }: ReaderProps & { plan: ReadingPlan }) {
  const [isRecordingOrder, setIsRecordingOrder] = useState(false);
  const session = useReadingSession(plan, documents, useReadingEnvironment(isRecordingOrder));
  useWakeLock(true);
  if (!session) return null;
  return (
    <ReaderOverlay
      session={session}
      isFocused={isFocused}
      isRecordingOrder={isRecordingOrder}
      onRecordingChange={setIsRecordingOrder}
    />
  );
}

/** Everything that the Reader draws on top of the viewer. */
export function ReaderScreen({ params, ...props }: ReaderProps & { params: ReaderParams }) {
  const { database } = useRuntime();
  const navigation = useAppNavigation();
  const plan = useMemo(() => planReading(database, params), [database, params]);
  if (plan) return <PlanReader plan={plan} {...props} />;
  return (
    <View style={StyleSheet.absoluteFill}>
      <EmptyState
        icon={FileX}
        title="There is nothing to show"
        description="It may have been deleted."
      >
        <Button label="Back" variant="primary" onPress={() => navigation.goBack()} />
      </EmptyState>
    </View>
  );
}

import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactNode } from 'react';
import { describeError } from '../../../core/errors';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { LoadingState } from '../../../ui/Progress';
import type { AsyncResult } from './useAsyncResult';

interface PendingPageProps {
  failure: AsyncResult<unknown>['failure'];
  /** Further buttons for the failure state. */
  children?: ReactNode;
}

/** The placeholder for a page that is loading, or that failed to load. */
export function PendingPage({ failure, children }: PendingPageProps) {
  if (!failure) return <LoadingState label="Opening the page" />;
  return (
    <EmptyState
      icon={PencilOff}
      title="This page could not be opened for marking"
      description={describeError(failure.error)}
    >
      {children}
      <Button label="Try again" variant="primary" onPress={failure.retry} />
    </EmptyState>
  );
}

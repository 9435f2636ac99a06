import AppWindow from 'lucide-react-native/icons/app-window';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/Progress';
import type { StartupState } from './startRuntime';

interface StartupScreenProps {
  status: Exclude<StartupState['status'], 'ready'>;
  onRetry: () => void;
}

export function StartupScreen({ status, onRetry }: StartupScreenProps) {
  switch (status) {
    case 'loading':
      return <LoadingState label="Opening your library" />;
    case 'openElsewhere':
      return (
        <EmptyState
          isWholeScreen
          icon={AppWindow}
          title="Your library is open in another tab"
          description="One tab at a time keeps your markings safe. Close the other tab and this one will continue."
        />
      );
    case 'failed':
      return (
        <EmptyState
          isWholeScreen
          icon={HardDrive}
          title="Your library could not be opened"
          description="Nothing has been changed. Check that this device has free space. A browser also needs an https address and permission to store site data."
        >
          <Button label="Try again" variant="primary" onPress={onRetry} />
        </EmptyState>
      );
  }
}

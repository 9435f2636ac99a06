import CloudOff from 'lucide-react-native/icons/cloud-off';
import GlobeX from 'lucide-react-native/icons/globe-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Linking } from 'react-native';
import { httpUrlSchema } from '../../../../protocol/web/pageFetcher';
import type { PageFailure } from '../../../ports/WebPageHost';
import { useAppNavigation } from '../../../runtime/routes';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { EmptyState } from '../../../ui/EmptyState';
import { describeFailure } from '../failureMessages';
import type { WebPageClient } from '../WebPageClient';

function CloudButton() {
  const navigation = useAppNavigation();
  return (
    <Button label="Set up cloud" variant="primary" onPress={() => navigation.navigate('Cloud')} />
  );
}

export function OfflineCard() {
  return (
    <EmptyState
      icon={WifiOff}
      title="Offline – webpage unavailable"
      description="It will open as soon as you are connected again. Your PDFs and ebooks work offline."
    />
  );
}

export function BackendRequiredCard() {
  return (
    <EmptyState
      icon={CloudOff}
      title="Connect your server to read webpages"
      description="A browser cannot scroll other sites, so your server fetches them. That needs its address and your library key."
    >
      <CloudButton />
    </EmptyState>
  );
}

interface PageFailureCardProps {
  client: WebPageClient;
  url: string;
  failure: PageFailure;
}

export function PageFailureCard({ client, url, failure }: PageFailureCardProps) {
  const dialogs = useDialogs();
  const reloadPage = () => client.transport?.reloadPage();
  if (failure.code === 'keyRefused') {
    return (
      <EmptyState icon={CloudOff} {...describeFailure(failure)}>
        <CloudButton />
        <Button label="Try again" onPress={reloadPage} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={GlobeX} {...describeFailure(failure)}>
      <Button label="Try again" variant="primary" onPress={reloadPage} />
      {failure.hasErrorPage && (
        <Button label="Show the site’s page" onPress={() => client.dismissFailure()} />
      )}
      {httpUrlSchema.safeParse(url).success && (
        <Button
          label="Open in browser"
          onPress={() =>
            dialogs.reportFailure('The address could not be opened.', Linking.openURL(url))
          }
        />
      )}
    </EmptyState>
  );
}

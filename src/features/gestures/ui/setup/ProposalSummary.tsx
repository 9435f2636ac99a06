import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { directionSchema } from '../../../../../protocol/viewer/views';
import { AppText } from '../../../../ui/AppText';
import { Button } from '../../../../ui/Button';
import { EmptyState } from '../../../../ui/EmptyState';
import { Icon } from '../../../../ui/Icon';
import { ListRow } from '../../../../ui/ListRow';
import { Notice } from '../../../../ui/Notice';
import { Column } from '../../../../ui/Stack';
import type { Proposal } from '../../setup/proposeSettings';
import { DIRECTION_LABELS, GESTURE_LABELS } from '../gestureLabels';

const DIRECTION_ICONS = { forward: ArrowRight, back: ArrowLeft };

interface ProposalSummaryProps {
  proposal: Proposal | null;
  onAccept: (proposal: Proposal) => void;
  onRestart: () => void;
}

export function ProposalSummary({ proposal, onAccept, onRestart }: ProposalSummaryProps) {
  if (!proposal) {
    return (
      <EmptyState
        icon={ScanFace}
        title="No gesture stood out from your playing"
        description="Your settings are unchanged. Move closer, face the camera, add some light, and make each gesture a little larger."
      >
        <Button variant="primary" label="Start again" onPress={onRestart} />
      </EmptyState>
    );
  }
  return (
    <Column gap="lg">
      <AppText role="heading" aria-level={2} variant="title">
        What stands out best from your playing
      </AppText>
      <Column>
        {directionSchema.options.map((direction) => {
          const gesture = proposal[`${direction}Gesture`];
          return (
            <ListRow
              key={direction}
              leading={<Icon icon={DIRECTION_ICONS[direction]} color="accent" />}
              title={`${DIRECTION_LABELS[direction]}: ${GESTURE_LABELS[gesture]}`}
              titleVariant="itemTitle"
              subtitle={
                gesture === 'none'
                  ? 'No second gesture was clear enough'
                  : `Sensitivity ${proposal.sensitivity[gesture]}, held for ${proposal.holdMs} ms`
              }
            />
          );
        })}
      </Column>
      {proposal.swapSides && (
        <Notice
          severity="info"
          title="Your camera mirrors its picture"
          description="Left and right will be swapped to match your own."
        />
      )}
      <Button variant="primary" label="Use these gestures" onPress={() => onAccept(proposal)} />
      <Button label="Start again" onPress={onRestart} />
    </Column>
  );
}

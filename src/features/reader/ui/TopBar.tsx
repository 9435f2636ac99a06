import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useAppNavigation, type AnnotateParams } from '../../../runtime/routes';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Stack';
import { useSizeClass } from '../../../ui/theme';
import { ToggleButton } from '../../../ui/ToggleButton';
import { GestureSwitch } from '../../gestures/ui/GestureSwitch';
import type { ReadingPlan } from '../readingItem';
import { formatPageLabel, type ReadingState } from '../readingState';
import { BookmarkToggle } from './BookmarkToggle';
import { ReaderBar } from './ReaderBar';
import { useDisplaySettings } from './useDisplaySettings';

interface TopBarProps {
  plan: ReadingPlan;
  state: ReadingState;
  /** `null` if the content cannot be annotated. */
  annotateParams: AnnotateParams | null;
}

export function TopBar({ plan, state, annotateParams }: TopBarProps) {
  const navigation = useAppNavigation();
  const isWide = useSizeClass() !== 'compact';
  const { item, itemIndex, content, position } = state;
  const [{ isReadingView }, changeSettings] = useDisplaySettings(item.documentId);
  const pageLabel = formatPageLabel(state);
  const passIndex = position?.kind === 'page' ? position.passIndex : 0;
  return (
    <ReaderBar edge="top">
      <Row gap="xs">
        <IconButton icon={ChevronLeft} label="Close reader" onPress={() => navigation.goBack()} />
        <Column fill>
          <AppText role="heading" aria-level={1} variant="itemTitle" numberOfLines={1}>
            {item.title}
          </AppText>
          {pageLabel !== null && (
            <Row gap="xs" wrap>
              <AppText variant="caption" color="textMuted">
                {pageLabel}
              </AppText>
              {isWide && plan.setListId !== null && (
                <AppText
                  variant="caption"
                  color="textMuted"
                >{`· Item ${itemIndex + 1} of ${plan.items.length}`}</AppText>
              )}
              {passIndex > 0 && (
                <AppText variant="captionStrong" color="accent">{`Pass ${passIndex + 1}`}</AppText>
              )}
            </Row>
          )}
        </Column>
        {position && content.kind !== 'failure' && (
          <BookmarkToggle documentId={item.documentId} position={position} />
        )}
        {annotateParams && (
          <IconButton
            icon={PencilLine}
            label="Annotate"
            onPress={() => navigation.navigate('Annotate', annotateParams)}
          />
        )}
        {content.kind === 'web' && (
          <ToggleButton
            icon={Newspaper}
            label="Reading view"
            showsLabel={isWide}
            isOn={isReadingView}
            onPress={() => changeSettings({ isReadingView: !isReadingView })}
          />
        )}
        <GestureSwitch showsLabel={isWide} />
      </Row>
    </ReaderBar>
  );
}

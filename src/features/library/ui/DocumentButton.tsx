import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { DocumentRecord } from '../../../storage/schemas/document';
import { AppText } from '../../../ui/AppText';
import { Column } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { CloudMark } from './CloudMark';
import { DOCUMENT_ICONS } from './documentIcons';
import { IconCaption } from './IconCaption';
import { Thumbnail } from './Thumbnail';

interface DocumentButtonProps {
  /** `undefined` for a set item whose document is unreadable. */
  document: DocumentRecord | undefined;
  title: string;
  details: string;
  /** Replaces the icon of the document's type. */
  icon?: LucideIcon;
  /** 0 omits the thumbnail. */
  thumbnailWidth?: number;
  onPress?: () => void;
}

/** The part of a row that opens a document, or a position in it. */
export function DocumentButton({
  document,
  title,
  details,
  icon,
  thumbnailWidth = 34,
  onPress,
}: DocumentButtonProps) {
  return (
    <Touchable style={styles.button} onPress={onPress}>
      {document && thumbnailWidth > 0 && <Thumbnail document={document} width={thumbnailWidth} />}
      <Column fill style={styles.text}>
        <AppText variant="itemTitle" numberOfLines={2}>
          {title}
        </AppText>
        <IconCaption icon={icon ?? DOCUMENT_ICONS[document?.type ?? 'pdf']} text={details} />
        {document && <CloudMark document={document} />}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    // Leaves room for the thumbnail's shadow, which a swipe container would clip.
    paddingLeft: 2,
  },
  text: { gap: 2 },
});

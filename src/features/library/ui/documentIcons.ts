import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileMusic from 'lucide-react-native/icons/file-music';
import Globe from 'lucide-react-native/icons/globe';
import type { DocumentRecord } from '../../../storage/schemas/document';

export const DOCUMENT_ICONS: Record<DocumentRecord['type'], LucideIcon> = {
  pdf: FileMusic,
  epub: BookOpen,
  web: Globe,
};

import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { View } from '../../protocol/viewer/views';
import type { ReadingPosition } from '../storage/schemas/readingPosition';

export type ReaderParams =
  /** Without a `position`, the document opens where it was left. */
  | { documentId: string; position?: ReadingPosition }
  /** Without an `itemId`, the set starts at its first item. */
  | { setListId: string; itemId?: string; position?: ReadingPosition };

/** The Reader stays mounted below Annotate, so the document remains open in the viewer. */
export interface AnnotateParams {
  /** What the Reader was showing. */
  view: View;
  position: ReadingPosition;
  /** Opens this annotation instead of the current page's. */
  annotationId?: string;
}

export type TabParams = Record<'Library' | 'SetLists' | 'Web' | 'Settings', undefined>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Reader: ReaderParams;
  Annotate: AnnotateParams;
  SetListDetail: { setListId: string };
  Tunes: { documentId: string };
  GestureSetup: undefined;
  Cloud: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

/** Outside a screen (in a dialog, the Reader or Annotate), use only `navigate` and `goBack`. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

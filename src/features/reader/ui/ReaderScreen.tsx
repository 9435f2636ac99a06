import type { ReactNode } from 'react';
import type { ReaderParams } from '../../../runtime/routes';

export const ReaderScreen: (props: {
  params: ReaderParams;
  isFocused: boolean;
}) => ReactNode = () => null;

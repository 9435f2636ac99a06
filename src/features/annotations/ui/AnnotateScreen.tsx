import type { ReactNode } from 'react';
import type { AnnotateParams } from '../../../runtime/routes';

export const AnnotateScreen: (props: { params: AnnotateParams }) => ReactNode = () => null;

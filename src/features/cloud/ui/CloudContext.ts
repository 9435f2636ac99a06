import { createRequiredContext } from '../../../ui/createRequiredContext';
import type { CloudConnector } from '../CloudConnector';

export const [CloudContext, useCloudConnector] =
  createRequiredContext<CloudConnector>('CloudContext');

import type { ReactNode } from 'react';
import type { Tune } from '../../../storage/schemas/tuneList';
import { AppText } from '../../../ui/AppText';
import { ListRow } from '../../../ui/ListRow';
import { formatPageRange } from '../pageRange';

interface TuneRowProps {
  tune: Tune;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function TuneRow({ tune, ...props }: TuneRowProps) {
  const pages = (
    <AppText variant="caption" color="textMuted">
      {formatPageRange(tune)}
    </AppText>
  );
  return <ListRow {...props} title={tune.title} titleVariant="itemTitle" accessory={pages} />;
}

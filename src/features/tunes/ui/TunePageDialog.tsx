import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Tune } from '../../../storage/schemas/tuneList';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/dialogs/Sheet';
import { IconButton } from '../../../ui/IconButton';
import { LoadingState } from '../../../ui/Progress';
import { inspectFile } from '../../library/inspectFile';
import type { ActionContext } from '../../library/ui/ActionContext';
import { usePageImage, usePageImageLoader } from '../../reader/ui/pages/usePageImages';

const PAGE_IMAGE_SIZE_PX = 1200;

interface TunePageDialogProps {
  /** The ID under which the PDF is open in the viewer. */
  viewerId: string;
  pageCount: number;
  tune: Tune;
  onClose: (pageIndex?: number) => void;
}

function TunePageDialog({ viewerId, pageCount, tune, onClose }: TunePageDialogProps) {
  const [pageIndex, setPageIndex] = useState(tune.startPage);
  const image = usePageImage(usePageImageLoader(viewerId, PAGE_IMAGE_SIZE_PX), pageIndex);
  const height = 0.55 * useWindowDimensions().height;
  const footer = (
    <>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        disabled={pageIndex === 0}
        onPress={() => setPageIndex(pageIndex - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next page"
        disabled={pageIndex === pageCount - 1}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
      <Button
        label={`Use page ${pageIndex + 1}`}
        variant="primary"
        onPress={() => onClose(pageIndex)}
      />
    </>
  );
  return (
    <Sheet title={tune.title} onClose={onClose} footer={footer} maxWidth={560}>
      <AppText color="textMuted">
        Turn to the page where this tune starts. All the other tunes move with it.
      </AppText>
      <View style={{ height }}>
        {image ? (
          <Image
            aria-hidden
            source={{ uri: image.dataUri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <LoadingState label="Loading the page" />
        )}
      </View>
    </Sheet>
  );
}

/** Resolves to the index of the page where the user finds `tune`, or to `undefined` on closing. */
export function askForTunePage(
  { services, database, viewer, dialogs }: ActionContext,
  pdfPath: string,
  tune: Tune,
): Promise<number | undefined> {
  const file = { path: pdfPath, type: 'pdf', password: null } as const;
  return inspectFile({ ...services, database, viewer }, file, (viewerId, { pageCount }) =>
    dialogs.showDialog<number>({
      label: tune.title,
      render: (close) => (
        <TunePageDialog viewerId={viewerId} pageCount={pageCount} tune={tune} onClose={close} />
      ),
    }),
  );
}

import { memo } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { getDisplayColor } from '../../../../../ink/inkColor';
import { layOutNote, NOTE_FONT_FAMILY, NOTE_LINE_HEIGHT_EM } from '../../../../../ink/noteLayout';
import type { Note } from '../../../../../ink/pageInk';
import type { InkLayerProps } from './InkSvg';

type NoteTextProps = Omit<InkLayerProps, 'region'> & { note: Note };

/** Not SVG text, which Android draws letter by letter, without joining Arabic or Indic scripts. */
export const NoteText = memo(function NoteText({ note, pageSize, theme }: NoteTextProps) {
  const { bounds, fontSize, lines } = layOutNote(note, pageSize);
  const style = {
    left: bounds.x,
    top: bounds.y,
    // The lines are already broken, and must not break again in a font that is wider than estimated.
    width: 2 * (bounds.width + fontSize),
    fontSize,
    lineHeight: fontSize * NOTE_LINE_HEIGHT_EM,
    color: getDisplayColor(note.color, theme),
  };
  return (
    <Text allowFontScaling={false} style={[styles.note, style]}>
      {lines.map(({ text }) => text).join('\n')}
    </Text>
  );
});

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    textAlign: 'left',
    fontFamily: Platform.select({ ios: 'Arial', android: 'sans-serif', default: NOTE_FONT_FAMILY }),
  },
});

import { FALLBACK_FONT_FILES } from '../fallbackFontFiles';
import { readBlobSync } from './BlobReader';
import type { Pdfium } from './pdfium';

/**
 * Serves as PDFium's system fonts. Its callbacks are synchronous and the fonts are large, so a
 * request for a font that is not installed is only recorded, for the caller to act on.
 */
export class FallbackFonts {
  private readonly fontsByFileName = new Map<string, Blob>();
  private missingFileName: string | null = null;

  constructor(pdfium: Pdfium) {
    const { runtime } = pdfium;
    const getFileName = (charset: number) =>
      FALLBACK_FONT_FILES.find((file) => file.charset === charset)?.fileName;

    // The charset doubles as the font's handle.
    const mapFont = (_info: number, _weight: number, _isItalic: number, charset: number) => {
      const fileName = getFileName(charset);
      if (!fileName) return 0;
      if (this.fontsByFileName.has(fileName)) return charset;
      this.missingFileName = fileName;
      return 0;
    };
    const getFontData = (
      _info: number,
      charset: number,
      table: number,
      pointer: number,
      byteCount: number,
    ) => {
      const font = this.fontsByFileName.get(getFileName(charset) ?? '');
      if (!font || table !== 0) return 0;
      if (pointer !== 0 && byteCount >= font.size) runtime.HEAPU8.set(readBlobSync(font), pointer);
      return font.size;
    };

    const systemFontInfo = pdfium.allocateStruct([
      1, // version
      0, // Release
      0, // EnumFonts
      runtime.addFunction(mapFont, 'iiiiiiii'),
      0, // GetFont
      runtime.addFunction(getFontData, 'iiiiii'),
      0, // GetFaceName
      runtime.addFunction((_info, charset) => charset, 'iii'), // GetFontCharset
      runtime.addFunction(() => undefined, 'vii'), // DeleteFont
    ]);
    pdfium.api.FPDF_SetSystemFontInfo(systemFontInfo);
  }

  installFont(fileName: string, font: Blob): void {
    this.fontsByFileName.set(fileName, font);
  }

  /** Returns a font that PDFium has asked for in vain since the previous call. */
  takeMissingFileName(): string | null {
    const fileName = this.missingFileName;
    this.missingFileName = null;
    return fileName;
  }
}

/** The fonts for Chinese, Japanese and Korean text that a PDF does not embed, by PDFium charset. */
export const FALLBACK_FONT_FILES = [
  { charset: 128, packageName: '@embedpdf/fonts-jp', fileName: 'NotoSansJP-Regular.otf' },
  { charset: 129, packageName: '@embedpdf/fonts-kr', fileName: 'NotoSansKR-Regular.otf' },
  { charset: 134, packageName: '@embedpdf/fonts-sc', fileName: 'NotoSansHans-Regular.otf' },
  { charset: 136, packageName: '@embedpdf/fonts-tc', fileName: 'NotoSansHant-Regular.otf' },
];

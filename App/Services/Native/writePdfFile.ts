import { Platform } from 'react-native';
import { moveFile } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

const A4_WIDTH_PT = 595;
const A4_HEIGHT_PT = 842;
const PAGE_MARGIN_PT = 40;

/** Prints `html` to an A4 PDF at `filePath`, overriding the document's own page margins. */
export async function writePdfFile(filePath: string, html: string): Promise<void> {
  // Android takes margins only from CSS. iOS takes them from `padding`, which CSS would add to.
  const cssMarginPt = Platform.OS === 'android' ? PAGE_MARGIN_PT : 0;
  const pdf = await generatePDF({
    html: `${html}<style>@page { margin: ${cssMarginPt}pt; }</style>`,
    width: A4_WIDTH_PT,
    height: A4_HEIGHT_PT,
    padding: PAGE_MARGIN_PT,
    // The default page color on iOS is beige.
    bgColor: '#FFFFFF',
  });
  // The library writes a temporary file. On Android it would append digits to a `fileName` option.
  await moveFile(pdf.filePath, filePath);
}

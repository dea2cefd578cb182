import {
  AnnotationMode,
  OPS,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { annotationsOn } from './annotations';
import { revealFormValues } from './form-values';

// Beyond this, fetching every pack is the smaller cost.
const MAX_PAGES = 50;

/** A page's fonts and pictures follow its list of operations. Shared ones begin with "g_". */
function arrivalOf(id: string, page: PDFPageProxy): Promise<unknown> {
  const objects = id.startsWith('g_') ? page.commonObjs : page.objs;
  return new Promise(resolve => objects.get(id, resolve));
}

/** Does all but draw, and so asks the app for each pack that reading the document would. */
export async function loadEveryPage(pdf: PDFDocumentProxy): Promise<void> {
  if (pdf.numPages > MAX_PAGES) throw new Error('The document is too long to survey');
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    await revealFormValues(pdf, page, await annotationsOn(page));
    const { fnArray, argsArray } = await page.getOperatorList({
      annotationMode: AnnotationMode.ENABLE_STORAGE,
    });
    const ids = argsArray.filter((_, at) => fnArray[at] === OPS.dependency).flat() as string[];
    await Promise.all(ids.map(id => arrivalOf(id, page)));
    page.cleanup();
  }
}

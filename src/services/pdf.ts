import type { AppFile } from './files';

/** In points. */
interface PageSize {
  width: number;
  height: number;
  margin: number;
}

export interface PdfPrinter {
  /** True where the HTML must set its own `@page` margin, false where the printer adds it. */
  readonly needsCssMargins: boolean;
  /** Prints to `<name>.pdf` in the cache. The name holds only letters, digits, `_` and `-`. */
  print(job: { html: string; name: string; page: PageSize }): Promise<AppFile>;
}

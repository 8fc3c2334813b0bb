import type { ImportOptions, ImportPreview } from '../../data/csv/previewImport';

export interface PreviewProps {
  preview: ImportPreview;
  /** Recomputes the preview with the changed options. */
  onChange: (changes: Partial<ImportOptions>) => void;
}

import { fold } from '../search';

/** Lower-cases `text`, strips accents and converts full-width characters. */
export const normalizeText = (text: string): string => fold(text.normalize('NFKC'));

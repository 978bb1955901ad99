import type { IsoDate } from '@vieiro/common/time/madrid';
import { PALETTES } from '@vieiro/common/tokens';
import { escapeXml } from '@vieiro/common/text/escapeXml';
import { formatCoordinates } from '../formatCoordinates';
import type { DiaryEntry } from './entry';

export interface DiaryHtmlLabels {
  language: string;
  title: string;
  formatDate: (date: IsoDate) => string;
}

export interface ExportedEntry {
  entry: DiaryEntry;
  /** Relative to the document. */
  photoPaths: string[];
}

const { background, text, textMuted, border, accent } = PALETTES.light;
const STYLE = `
body { max-width: 44rem; margin: 0 auto; padding: 1.5rem; font: 1.05rem/1.55 system-ui, sans-serif;
  background: ${background}; color: ${text}; }
h1 { color: ${accent}; }
h2 { margin: .2rem 0; }
article { padding: 1.5rem 0; border-top: 1px solid ${border}; }
time, small { color: ${textMuted}; }
p { white-space: pre-wrap; overflow-wrap: anywhere; }
img { display: block; max-width: 100%; max-height: 90vh; margin-top: .75rem; border-radius: .75rem; }`;

function buildArticle({ entry, photoPaths }: ExportedEntry, labels: DiaryHtmlLabels): string {
  const { stageName, lat, lng } = entry.content;
  return [
    '<article>',
    `<time>${escapeXml(labels.formatDate(entry.localDate))}</time>`,
    stageName ? `<h2>${escapeXml(stageName)}</h2>` : '',
    `<p>${escapeXml(entry.content.text)}</p>`,
    lat !== null && lng !== null ? `<small>${formatCoordinates({ lat, lng })}</small>` : '',
    ...photoPaths.map((path) => `<img src="${encodeURI(path)}" alt="" loading="lazy">`),
    '</article>',
  ].join('\n');
}

/** A document without scripts or outside resources. */
export function buildDiaryHtml(entries: ExportedEntry[], labels: DiaryHtmlLabels): string {
  const title = escapeXml(labels.title);
  return [
    `<!doctype html><html lang="${labels.language}"><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${title}</title><style>${STYLE}</style><h1>${title}</h1>`,
    ...entries.map((entry) => buildArticle(entry, labels)),
    '</html>',
  ].join('\n');
}

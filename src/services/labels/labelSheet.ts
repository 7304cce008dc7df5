import { html, type Html } from '../../domain/html';
import type { LocationLabel } from './locationLabel';

export const LABELS_PER_PAGE = 8;

/** A short name is legible across a room, and a name of the maximum length still fits. */
function getNameFontSize({ length }: string): number {
  if (length <= 7) return 28;
  if (length <= 12) return 19;
  return length <= 36 ? 13 : 9;
}

// Four rows fill only 90% of a Letter page, because iOS prints a CSS point about 7% larger than Android does.
export const LABEL_SHEET_STYLES = html`<style>
  .page {
    display: flex;
    flex-wrap: wrap;
  }
  .page + .page {
    page-break-before: always;
  }
  .label {
    display: flex;
    flex-direction: column;
    width: 50%;
    height: 168pt;
    padding: 11pt 4pt 4pt 13pt;
    overflow: hidden;
    border: 0.5pt dashed #9ca3af;
    page-break-inside: avoid;
  }
  .columns {
    display: flex;
    height: 100%;
  }
  .text {
    flex: 1;
    min-width: 0;
    overflow: hidden;
  }
  .line {
    overflow: hidden;
    font-size: 8pt;
    line-height: 10.5pt;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
  .path {
    max-height: 22pt;
    overflow: hidden;
    color: #4b5563;
    font-size: 9pt;
    line-height: 11pt;
    overflow-wrap: anywhere;
  }
  .name {
    margin: 0 0 5pt;
    font-weight: 800;
    line-height: 1.1;
    overflow-wrap: anywhere;
  }
  .summary {
    margin-bottom: 2pt;
    font-weight: 700;
  }
  .code {
    align-self: center;
    width: 108pt;
    color: #4b5563;
    font-size: 7pt;
    text-align: center;
  }
  svg {
    display: block;
    width: 108pt;
    height: 108pt;
  }
</style>`;

function renderLabel({ name, parentPath, summary, contentLines, qrCode }: LocationLabel, hint: string): Html {
  return html`<div class="label">
    <div class="columns">
      <div class="text">
        <div class="path">${parentPath}</div>
        <h1 class="name" style="font-size: ${getNameFontSize(name)}pt">${name}</h1>
        <div class="line summary">${summary}</div>
        ${contentLines.map((line) => html`<div class="line">${line}</div>`)}
      </div>
      <div class="code">
        <svg viewBox="${qrCode.viewBox}"><path d="${qrCode.pathData}" /></svg>
        ${hint}
      </div>
    </div>
  </div>`;
}

/** `hint` is the caption under each QR code. */
export function renderLabelSheet(labels: readonly LocationLabel[], hint: string): Html {
  const pages = Array.from({ length: Math.ceil(labels.length / LABELS_PER_PAGE) }, (_, pageIndex) =>
    labels.slice(pageIndex * LABELS_PER_PAGE, (pageIndex + 1) * LABELS_PER_PAGE),
  );
  return html`${pages.map((page) => html`<div class="page">${page.map((label) => renderLabel(label, hint))}</div>`)}`;
}

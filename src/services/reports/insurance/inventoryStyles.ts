import { html, type Html } from '../../../domain/html';

export const MARGIN_POINTS = 36;

/** The heights of the parts of a page, for pagination. */
export const HEIGHT_POINTS = { summary: 130, tableHeaderAndFooter: 48, line: 21, lineWithPhoto: 38 };

export function createInventoryStyles(lineHeightPoints: number): Html {
  return html`<style>
    body {
      font-size: 8.5pt;
    }
    section + section {
      break-before: page;
    }
    header {
      display: flex;
      justify-content: space-between;
      align-items: flex-start;
      gap: 24pt;
    }
    h1 {
      margin: 0 0 3pt;
      font-size: 21pt;
      letter-spacing: -0.4pt;
    }
    p {
      margin: 0;
    }
    .brand {
      font-size: 14pt;
      font-weight: 800;
    }
    .brand span {
      color: #a34a06;
    }
    .muted,
    small,
    footer,
    thead {
      color: #565f6d;
    }
    .summary {
      display: flex;
      justify-content: space-between;
      gap: 12pt;
      margin: 12pt 0 7pt;
      padding: 12pt 16pt;
      border-radius: 10pt;
      background: #1a2744;
      color: #c9d3e4;
    }
    .summary strong {
      display: block;
      color: #fff;
      font-size: 14pt;
      white-space: nowrap;
    }
    .legend {
      margin-bottom: 8pt;
      font-size: 7.5pt;
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    tr {
      height: ${lineHeightPoints}pt;
      break-inside: avoid;
    }
    thead tr {
      height: 20pt;
    }
    th,
    td {
      padding: 1pt 6pt;
      text-align: left;
      border-bottom: 0.5pt solid #e5e7eb;
      white-space: nowrap;
    }
    thead th {
      font-size: 7.5pt;
      border-bottom: 1pt solid #111827;
    }
    .text {
      width: 100%;
      white-space: normal;
      overflow-wrap: anywhere;
    }
    .amount {
      text-align: right;
      font-variant-numeric: tabular-nums;
    }
    .heading th {
      background: #fef1dd;
      font-size: 9.5pt;
      white-space: normal;
      overflow-wrap: anywhere;
    }
    .subtotal,
    .total {
      font-weight: 700;
    }
    .total td {
      border-top: 1.5pt solid #111827;
      border-bottom: none;
      font-size: 10pt;
    }
    img {
      width: 32pt;
      height: 32pt;
      margin-right: 6pt;
      border-radius: 4pt;
      object-fit: cover;
      vertical-align: middle;
    }
    footer {
      display: flex;
      justify-content: space-between;
      gap: 24pt;
      margin-top: 8pt;
      font-size: 7.5pt;
    }
  </style>`;
}

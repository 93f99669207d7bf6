import type { Html } from './html';
import { A4_PAGE } from '../../theme/print';
import { PALETTES } from '../../theme/tokens';

// In points.
export const LINE_HEIGHT = 14;
export const CELL_PADDING = 4;

/** TrueType files as base64. */
export interface StatementFonts {
  regular: string;
  semibold: string;
}

const colors = PALETTES.light;

function buildFontFace(base64: string, weight: number) {
  const source = `url(data:font/ttf;base64,${base64})`;
  return `@font-face { font-family: Embedded; font-weight: ${weight}; src: ${source}; }`;
}

export function renderStyles(fonts: StatementFonts): Html {
  const markup = `<style>
    ${buildFontFace(fonts.regular, 400)}
    ${buildFontFace(fonts.semibold, 600)}
    @page { size: A4; margin: ${A4_PAGE.margin}pt; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
    body {
      font: 9.5pt/${LINE_HEIGHT}pt Embedded, sans-serif;
      color: ${colors.primary};
      text-rendering: geometricPrecision;
      word-break: break-word;
    }
    h1, h2, th, dd, strong { font-weight: 600; }
    h1, h2 { font-size: 15pt; line-height: 21pt; }
    h1 { color: ${colors.brand}; }
    dt, footer, .secondary { color: ${colors.secondary}; }
    section + section { page-break-before: always; }

    .columns { display: flex; justify-content: space-between; }
    .columns > .end { flex: none; padding-left: 18pt; text-align: right; }
    header { padding-bottom: 10pt; border-bottom: 2pt solid ${colors.brand}; }
    .customer { margin: 12pt 0; }
    .customer strong { font-size: 12pt; line-height: 18pt; }

    dl { display: flex; margin-bottom: 12pt; border-radius: 8pt; background: ${colors.muted}; }
    dl > div { flex: auto; padding: 9pt 10pt; border-radius: 8pt; }
    dt { font-size: 8.5pt; }
    dd { font-size: 12pt; line-height: 18pt; white-space: nowrap; }
    .closing, .closing dt { background: ${colors.brand}; color: ${colors.inverse}; }
    .instructions { margin-bottom: 12pt; padding-left: 8pt; border-left: 2pt solid ${colors.brand}; }

    table { width: 100%; border-collapse: collapse; }
    tr { page-break-inside: avoid; border-bottom: 0.5pt solid ${colors.border}; }
    th, td { padding: ${CELL_PADDING}pt 6pt; text-align: left; vertical-align: top; white-space: nowrap; }
    th { background: ${colors['brand-tint']}; color: ${colors.brand}; }
    .details { width: 100%; white-space: normal; }
    .amount { min-width: 70pt; text-align: right; font-variant-numeric: tabular-nums; }
    .credit { color: ${colors.positive}; }
    .balance td { background: ${colors.muted}; font-weight: 600; }
    footer { margin-top: 8pt; font-size: 8.5pt; }
  </style>`;
  return { markup };
}

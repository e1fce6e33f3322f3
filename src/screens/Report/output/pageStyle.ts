import { PALETTES } from '../../../../components/theme/palettes';
import type { PaperSize } from '../../../services/logbook/records/reportSettings';
import { createHtml, type Html } from './html';

export const PRINT_COLORS = PALETTES.light;

/** Uses system fonts, because the print view on iOS cannot load a local asset. */
export function renderPageStyle(paperSize: PaperSize): Html {
  const { text, textMuted, hero, onHero, onHeroMuted, sunken, surface } = PRINT_COLORS;
  const { low, ok, high, highTint, danger } = PRINT_COLORS;
  return createHtml`<style>
@page { size: ${paperSize}; margin: 36pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { color: ${text}; background: ${surface}; overflow-wrap: anywhere;
  font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
h1, h2, .business, .value { font-weight: 600; line-height: 1.15;
  font-family: 'Avenir Next Condensed', 'Roboto Condensed', sans-serif-condensed, 'Arial Narrow', Arial, sans-serif; }
h1 { font-size: 24pt; }
h2, .business { font-size: 14pt; }
h3 { font-size: 10pt; }
svg { display: block; }
svg text { font-size: 10px; fill: ${textMuted}; }
header { color: ${onHero}; background: ${hero}; }
header .spread { padding: 14pt 16pt 12pt; align-items: flex-end; }
header p { color: ${onHeroMuted}; }
header .business { margin-bottom: 6pt; }
header .date { flex: none; text-align: right; }
.tiles { display: flex; height: 10pt; }
.tiles i { flex: 1; background: ${onHeroMuted}; }
.tiles i + i { margin-left: 1pt; }
.spread { display: flex; justify-content: space-between; align-items: baseline; }
.spread > * + * { margin-left: 12pt; }
section, .warning { margin-top: 14pt; }
.heading { padding-bottom: 3pt; border-bottom: 1.5pt solid ${hero}; break-inside: avoid; break-after: avoid; }
.caption, th { font-size: 8.5pt; font-weight: normal; color: ${textMuted}; }
.value { font-size: 13pt; white-space: nowrap; }
.warning { padding: 7pt 10pt; break-inside: avoid; }
.doNotSwim { color: ${surface}; background: ${danger}; }
.caution { background: ${highTint}; }
table { width: 100%; border-collapse: collapse; }
th { padding-top: 4pt; text-align: left; vertical-align: bottom; }
td, .line, .note { padding: 3pt 0; border-bottom: 0.75pt solid ${sunken}; }
th + th, td + td { padding-left: 12pt; white-space: nowrap; width: 1%; }
tr, .line, .charts { break-inside: avoid; }
.status { font-weight: bold; }
th.estimate { min-width: 84pt; white-space: normal; line-height: 1.1; }
.status svg, .estimate svg { display: inline-block; margin-right: 4pt; }
.low { color: ${low}; } .ok { color: ${ok}; } .high { color: ${high}; }
.columns, .charts { display: flex; justify-content: space-between; }
.columns > *, .charts > * { width: 48%; }
.columns > :only-child { width: 100%; }
figure { padding-top: 7pt; }
figure svg { width: 100%; height: auto; }
.note { display: flex; align-items: baseline; }
.note .caption { flex: none; width: 96pt; }
.note .text { white-space: pre-wrap; }
footer { margin-top: 10pt; break-before: avoid; }
</style>`;
}

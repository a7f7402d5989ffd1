import { markup } from './markup';

/** Black on white with system fonts and no backgrounds, which phones' print engines may drop. */
export const STYLESHEET = markup`<style>
    * { box-sizing: border-box; }
    body { margin: 0; color: #111; font: 9pt/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
    body, td { overflow-wrap: break-word; }
    header { border-bottom: 2pt solid #16294a; padding-bottom: 5pt; }
    h1 { margin: 0; color: #16294a; font-size: 18pt; }
    h2 { margin: 0 0 3pt; color: #16294a; font-size: 8.5pt; letter-spacing: 0.06em; text-transform: uppercase; break-after: avoid; }
    p { margin: 0; }
    section { margin-top: 7pt; padding: 6pt 8pt; border: 0.75pt solid #888; border-radius: 4pt; break-inside: avoid; }
    section { -webkit-box-decoration-break: clone; box-decoration-break: clone; }
    .flowing section { break-inside: auto; }
    .pair { display: flex; gap: 7pt; break-inside: avoid; }
    .pair > * { flex: 1; min-width: 0; }
    .pair > :nth-child(2) { flex: 1.45; }
    .pair > :nth-child(2) th + th { width: 21%; }
    .brand { float: right; color: #16294a; font-weight: 700; }
    .quiet, footer { color: #444; font-size: 8pt; }
    .free { overflow-wrap: anywhere; white-space: pre-wrap; }
    footer { margin-top: 6pt; }

    table { width: 100%; border-collapse: collapse; }
    th { color: #444; font-size: 7.5pt; font-weight: 600; text-align: left; vertical-align: bottom; }
    th, td { padding: 2pt 6pt 2pt 0; }
    td { border-top: 0.5pt solid #bbb; }
    tr { break-inside: avoid; }

    .sheet { display: flex; width: 270pt; border: 0.5pt solid #444; font-size: 8pt; line-height: 1.25; text-align: center; }
    .sheet > div { flex: 1; height: 22pt; padding-top: 1pt; border-left: 0.5pt solid #444; white-space: nowrap; }
    .sheet > :first-child { border-left: 0; }
    .sheet > :last-child { flex: 1.4; }
    .split { display: inline-block; width: 9pt; border: 0.5pt solid #111; border-radius: 50%; line-height: 8pt; }

    .beside-lane { display: flex; gap: 7pt; align-items: flex-start; }
    .beside-lane > section { flex: none; width: 104pt; }
    .beside-lane > div { flex: 1; min-width: 0; }
    .leave { display: inline-flex; gap: 4pt; align-items: center; width: 25%; padding: 2pt 0; vertical-align: top; }
    .leave svg { flex: none; width: 27pt; }
</style>`;

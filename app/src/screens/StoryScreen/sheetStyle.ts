import { colors, tones } from '../../theme';
import type { Markup } from './markup';

/** In CSS pixels. It fits A4 and US Letter inside 12 mm margins. */
export const SHEET = { width: 700, height: 950 } as const;
export const PAGE_RULE = '@page { size: portrait; margin: 12mm; }';
export const LINE_HEIGHT = 1.35;

export const sheetStyle: Markup = {
  source: `
* { box-sizing: border-box; margin: 0; }
.sheet {
  width: ${SHEET.width}px; height: ${SHEET.height}px; margin: 0 auto; overflow: hidden;
  display: flex; flex-direction: column; gap: 16px; break-inside: avoid;
  font: 14px/${LINE_HEIGHT} system-ui, sans-serif; overflow-wrap: anywhere;
  color: ${colors.text}; background: ${colors.page};
  print-color-adjust: exact; -webkit-print-color-adjust: exact;
}
.clamp { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1; overflow: hidden; }
header { padding: 18px 24px; border-radius: 10px; color: ${colors.onDark}; background: ${colors.indigo}; }
header p { color: ${colors.onDarkMuted}; font-weight: 600; }
header b { flex: none; padding: 0 10px; border-radius: 99px; color: ${tones.success.text}; background: ${tones.success.tint}; }
.dates { display: flex; justify-content: space-between; align-items: center; gap: 12px; }
aside { padding: 10px 16px; border: 2px solid; border-radius: 10px; }
aside p { color: ${colors.text}; }
.concern { color: ${tones.danger.text}; background: ${tones.danger.tint}; }
.slip { color: ${tones.warning.text}; background: ${tones.warning.tint}; }
small { margin-top: 4px; font-size: 13px; color: ${colors.textMuted}; }
h1.clamp { margin-top: 4px; line-height: 1.2; -webkit-line-clamp: 3; }
h2 { margin-bottom: 2px; font-size: 13px; letter-spacing: 0.06em; text-transform: uppercase; color: ${tones.accent.text}; }
.body { flex: 1; min-height: 0; display: flex; flex-direction: column; justify-content: space-evenly; gap: 12px; overflow: hidden; }
.body p { white-space: pre-line; }
.pictures { flex: 1; min-height: 100px; max-height: 320px; display: flex; gap: 16px; }
figure { flex: 1; min-width: 0; display: flex; flex-direction: column; gap: 3px; }
figcaption { font-size: 12px; color: ${colors.textMuted}; }
figure div { flex: 1; position: relative; overflow: hidden; border-radius: 10px; background: ${colors.panel}; }
figure img { position: absolute; width: 100%; height: 100%; object-fit: contain; }
figure b { position: absolute; top: 8px; left: 8px; padding: 2px 12px; border-radius: 99px; font-weight: 700; color: ${colors.onDark}; background: ${colors.indigo}; }
.chart { display: grid; grid-template-columns: auto 1fr auto; align-items: center; gap: 4px 12px; margin-top: 8px; }
.chart b { max-width: 220px; }
.bar { min-width: 3px; height: 14px; border-radius: 7px; }
.before { background: ${colors.outline}; }
.after { background: ${colors.action}; }
.figures { display: flex; gap: 12px; }
.figures div { flex: 1 1 auto; min-width: 156px; padding: 12px; border-radius: 10px; background: ${tones.action.tint}; }
.figures span { width: 0; min-width: 100%; font-size: 12px; }
.figures b { font-size: 22px; color: ${colors.indigo}; }
footer { display: flex; align-items: center; gap: 12px; padding-top: 10px; border-top: 2px solid ${colors.border}; }
footer section { flex: 1; }
footer .clamp { -webkit-line-clamp: 2; }
.scan { width: 110px; text-align: right; color: ${colors.textMuted}; }
svg { flex: none; width: 112px; height: 112px; }
`,
};
